import { getMonth, getMonthRange } from "../dates";
import { sliceEntries } from "../entryLookup";
import { formatDuration } from "../formatFigures";
import type { LocalMonth } from "../types";
import { estimateFootnotesHeight, listFootnotes, type Footnote } from "./footnotes";
import {
  createForm48Rows,
  FORM_48_ROW_COUNT,
  splitDuration,
  type DurationParts,
  type Form48Row,
} from "./form48Rows";
import { groupItems } from "./groupItems";
import { getOfficialHours, listWorkdayEntries, type OfficialHours } from "./officialHours";
import { getContentArea } from "./paper";
import { MARKERS, type ReportDay } from "./reportDay";
import { isPlannedDayOff, sumCreditedMinutes, type ReportModel } from "./reportModel";
import type { Signer } from "./reportParts";
import { intersectRanges } from "./reportRange";
import { formatPeriod, formatReportDate } from "./reportText";
import type { DocumentView } from "./templates/document";
import { FORM_48_SIZES } from "./templates/form48";
import { estimateTextHeight, TEXT_STYLES, wrapText } from "./textLayout";

const MAX_NAME_LINE_COUNT = 2;
// WebKit rounds the height of a table row to whole CSS pixels.
const POINTS_PER_PIXEL = 0.75;

/** The texts whose height varies, and the row height that they leave for the table. */
interface FormLayout {
  footnotes: Footnote[];
  trainee: Signer;
  inCharge: Signer;
  affiliation: string;
  hasLongNames: boolean;
  rowHeight: number;
}

/** The view of the `copy` template. */
interface FormView extends FormLayout, OfficialHours {
  monthName: string;
  rows: (Form48Row & { undertime: DurationParts | false })[];
  totalUndertime: DurationParts;
  creditedHours: string;
}

export type Form48View = DocumentView<{ form: FormView }>;

function listBreakFootnotes(days: readonly ReportDay[]): Footnote[] {
  const breaks = days.map(({ entry }) => entry.breakMinutes).filter((minutes) => minutes > 0);
  const [firstBreak] = breaks;
  if (firstBreak === undefined) return [];
  const total = formatDuration(breaks.reduce((sum, minutes) => sum + minutes));
  const text = breaks.every((minutes) => minutes === firstBreak)
    ? `A break of ${formatDuration(firstBreak)} is deducted.`
    : `A break is deducted: ${total} over these ${breaks.length} days.`;
  return [{ marker: MARKERS.deductedBreak, text }];
}

function layOutForm(footnotes: Footnote[], { profile, paper }: ReportModel): FormLayout {
  const area = getContentArea(paper);
  const width = (area.width - FORM_48_SIZES.copyGap) / 2;
  const names = [profile.name, profile.supervisorName];
  const hasLongNames = names.some(
    (name) => wrapText(name, width, TEXT_STYLES.name).length > MAX_NAME_LINE_COUNT,
  );
  const nameStyle = hasLongNames ? TEXT_STYLES.small : TEXT_STYLES.name;
  const caption = ["In-Charge", profile.supervisorPosition].filter(Boolean).join(" · ");
  const affiliation = [profile.school, profile.course, profile.company].filter(Boolean).join(" · ");

  const textHeight = [
    ...names.map((name) => estimateTextHeight(name, width, nameStyle)),
    ...[caption, affiliation].map((text) => estimateTextHeight(text, width, TEXT_STYLES.small)),
    estimateFootnotesHeight(footnotes, width, TEXT_STYLES.small),
  ].reduce((total, height) => total + height);
  const freeHeight = area.height - FORM_48_SIZES.fixedHeight - textHeight;
  const rowPixels = Math.floor(freeHeight / FORM_48_ROW_COUNT / POINTS_PER_PIXEL);

  return {
    footnotes,
    trainee: { name: "", caption: "Signature of trainee" },
    inCharge: { name: profile.supervisorName, caption },
    affiliation,
    hasLongNames,
    rowHeight: Math.min(FORM_48_SIZES.maxRowHeight, rowPixels * POINTS_PER_PIXEL),
  };
}

function createForm(month: LocalMonth, days: ReportDay[], model: ReportModel): FormView {
  const monthRange = getMonthRange(month);
  const monthEntries = sliceEntries(model.allEntries, monthRange);
  const omitsEntries = monthEntries
    .filter((entry) => !isPlannedDayOff(entry, model.today))
    .some(({ date }) => date < model.range.from || date > model.range.to);
  const period = omitsEntries ? intersectRanges(monthRange, model.range) : monthRange;
  const workdayEntries = listWorkdayEntries(monthEntries, model.schedule);
  const rows = createForm48Rows({ month, period, days, workdayEntries }, model.uses24HourClock);
  return {
    ...layOutForm([...listFootnotes(days, model), ...listBreakFootnotes(days)], model),
    ...getOfficialHours(workdayEntries, model.uses24HourClock),
    monthName: omitsEntries ? formatPeriod(period) : formatReportDate(period.from, "month"),
    rows: rows.map((row) => ({
      ...row,
      undertime: row.undertimeMinutes > 0 && splitDuration(row.undertimeMinutes),
    })),
    totalUndertime: splitDuration(rows.reduce((total, row) => total + row.undertimeMinutes, 0)),
    creditedHours: formatDuration(sumCreditedMinutes(period, model)),
  };
}

/** One page for each month that has an entry in the range. */
export function createForm48View(model: ReportModel): Form48View {
  const daysByMonth = groupItems(model.days, ({ entry }) => getMonth(entry.date));
  return {
    title: "Daily Time Record",
    pages: [...daysByMonth].map(([month, days]) => ({ form: createForm(month, days, model) })),
  };
}
