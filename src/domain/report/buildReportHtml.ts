import Mustache from "mustache";

import type { Logbook, ReportStyle } from "../types";
import { createForm48View, type Form48View } from "./form48View";
import { createJournalView, type JournalView } from "./journalView";
import { getContentArea } from "./paper";
import { createReportModel, type ReportModel, type ReportRequest } from "./reportModel";
import { formatPeriod, formatReportDate, formatReportName } from "./reportText";
import { DOCUMENT_TEMPLATE } from "./templates/document";
import { FORM_48_TEMPLATES } from "./templates/form48";
import { JOURNAL_TEMPLATES } from "./templates/journal";
import { SHARED_TEMPLATES } from "./templates/sharedParts";
import { TIME_RECORD_TEMPLATES } from "./templates/timeRecord";
import { createTimeRecordView, type TimeRecordView } from "./timeRecordView";

interface StyleDefinition {
  createView: (model: ReportModel) => TimeRecordView | Form48View | JournalView;
  /** Mustache partials by name. */
  templates: Record<string, string>;
}

const STYLE_DEFINITIONS: Record<ReportStyle, StyleDefinition> = {
  table: { createView: createTimeRecordView, templates: TIME_RECORD_TEMPLATES },
  detailed: { createView: createTimeRecordView, templates: TIME_RECORD_TEMPLATES },
  form48: { createView: createForm48View, templates: FORM_48_TEMPLATES },
  journal: { createView: createJournalView, templates: JOURNAL_TEMPLATES },
};

/** Returns a self-contained, paginated document. Throws if `request.range` contains no entry. */
export function buildReportHtml(logbook: Logbook, request: ReportRequest): string {
  const model = createReportModel(logbook, request);
  const { range, paper, profile, today } = model;
  if (model.days.length === 0) {
    throw new RangeError(`range ${range.from} to ${range.to} contains no entry.`);
  }

  const { createView, templates } = STYLE_DEFINITIONS[model.settings.reportStyle];
  const view = {
    ...createView(model),
    paper,
    contentHeight: getContentArea(paper).height,
    documentName: formatReportName(profile.name, range),
    traineeName: profile.name,
    period: formatPeriod(range),
    preparedDate: formatReportDate(today, "longWithYear"),
  };
  const pages = view.pages.map((page, index) => ({ ...page, pageNumber: index + 1 }));
  return Mustache.render(
    DOCUMENT_TEMPLATE,
    { ...view, pages },
    { ...SHARED_TEMPLATES, ...templates },
  );
}
