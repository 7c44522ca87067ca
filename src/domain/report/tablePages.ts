import { formatDuration } from "../formatFigures";
import type { DateRange } from "../types";
import { estimateFootnotesHeight, listFootnotes, type Footnote } from "./footnotes";
import { paginateSections, type PaginationHeights, type SectionSlice } from "./pagination";
import { getContentArea } from "./paper";
import { joinLines, type TextFragment } from "./paragraphs";
import { hasMarker, type ReportDay } from "./reportDay";
import { sumCreditedMinutes, type ReportModel } from "./reportModel";
import {
  createHeaderView,
  createSignaturesView,
  createSummaryView,
  type HeaderView,
  type SignaturesView,
  type SummaryView,
} from "./reportParts";
import { intersectRanges } from "./reportRange";
import { PART_SIZES } from "./templates/sharedParts";
import { TABLE_SIZES } from "./templates/tablePage";
import { TEXT_STYLES } from "./textLayout";

/** A style adds the fields that its `row` template reads. */
export interface TableRow {
  /** Null for a row that has only notes. */
  day: ReportDay | null;
  lines: TextFragment[];
}

interface SectionTotal {
  label: string;
  hours: string;
}

/** A month or a week. */
export interface TableSection<Row extends TableRow> {
  heading: string;
  subheading: string;
  rows: Row[];
  totals: SectionTotal[];
}

/** The view of `TABLE_PAGE_TEMPLATE`. */
export interface TablePage<Row extends TableRow> {
  firstPageParts: { header: HeaderView; summary: SummaryView } | false;
  lastPageParts:
    { hasGrandTotal: boolean; rangeHours: string; signatures: SignaturesView | null } | false;
  slices: TableSlice<Row>[];
  footnotes: Footnote[];
}

interface TableSlice<Row extends TableRow> extends SectionSlice<TableSection<Row>> {
  rows: (Row & { isContinuation: boolean; fragments: TextFragment[] })[];
}

/** The label says so when `model.range` omits hours of `period`, the section's month or week. */
export function createSectionTotal(
  heading: string,
  period: DateRange,
  model: ReportModel,
): SectionTotal {
  const minutes = sumCreditedMinutes(intersectRanges(period, model.range), model);
  const isPartial = minutes < sumCreditedMinutes(period, model);
  return {
    label: isPartial ? `${heading}, part in this period` : `${heading} total`,
    hours: formatDuration(minutes),
  };
}

/** Distributes `sections` over pages that have the shared header, summary and signatures. */
export function layOutTablePages<Row extends TableRow>(
  model: ReportModel,
  sections: TableSection<Row>[],
  styleHeights: Pick<PaginationHeights, "rowPadding" | "sectionTotal">,
): TablePage<Row>[] {
  const area = getContentArea(model.paper);
  const header = createHeaderView(model);
  const signatures = createSignaturesView(model);
  const footnotes = listFootnotes(model.days, model);
  const hasGrandTotal = sections.length > 1;
  const rangeHours = formatDuration(model.rangeTotals.creditedMinutes);
  const bodyHeight =
    area.height -
    TABLE_SIZES.columnHeaders -
    (footnotes.length > 0 ? TABLE_SIZES.footnoteGap : 0) -
    estimateFootnotesHeight(footnotes, area.width, TEXT_STYLES.caption);

  const pages = paginateSections(sections, {
    ...styleHeights,
    firstPage: bodyHeight - header.height - PART_SIZES.summary,
    laterPage: bodyHeight - header.runningHeight,
    sectionHeading: TABLE_SIZES.sectionHeading,
    lastPageParts: (hasGrandTotal ? TABLE_SIZES.grandTotal : 0) + (signatures?.height ?? 0),
  });

  return pages.map((slices, index) => {
    const days = slices.flatMap(({ rows }) => rows.flatMap(({ day }) => day ?? []));
    return {
      firstPageParts: index === 0 && { header, summary: createSummaryView(model) },
      lastPageParts: index === pages.length - 1 && { hasGrandTotal, rangeHours, signatures },
      slices: slices.map((slice) => ({
        ...slice,
        rows: slice.rows.map((row) => ({ ...row, fragments: joinLines(row.lines) })),
      })),
      footnotes: footnotes.filter(({ marker }) => hasMarker(days, marker)),
    };
  });
}
