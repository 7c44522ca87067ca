import { formatDuration } from "../formatFigures";
import { estimateFootnotesHeight, listFootnotes } from "./footnotes";
import { paginateSections, type PaginationHeights } from "./pagination";
import { getContentArea } from "./paper";
import { joinLines, type TextFragment } from "./paragraphs";
import { hasMarker, type ReportDay } from "./reportDay";
import type { ReportModel } from "./reportModel";
import { createHeaderView, createSignaturesView, createSummaryView } from "./reportParts";
import type { DocumentView } from "./templates/document";
import { PART_SIZES } from "./templates/sharedParts";
import { TABLE_SIZES } from "./templates/tablePage";
import { TEXT_STYLES } from "./textLayout";

/** A style adds the fields that its `row` template reads. */
export interface TableRow {
  /** Null for a row that has only notes. */
  day: ReportDay | null;
  lines: TextFragment[];
}

/** A month or a week. */
export interface TableSection {
  heading: string;
  subheading: string;
  rows: TableRow[];
  totals: { label: string; hours: string }[];
}

/** Distributes `sections` over pages that have the shared header, summary and signatures. */
export function layOutTablePages(
  model: ReportModel,
  sections: TableSection[],
  styleHeights: Pick<PaginationHeights, "rowPadding" | "sectionTotal">,
): DocumentView["pages"] {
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
    closing: (hasGrandTotal ? TABLE_SIZES.grandTotal : 0) + (signatures?.height ?? 0),
  });

  return pages.map((slices, index) => {
    const days = slices.flatMap(({ rows }) => rows.flatMap(({ day }) => day ?? []));
    return {
      opening: index === 0 && { header, summary: createSummaryView(model) },
      closing: index === pages.length - 1 && { hasGrandTotal, rangeHours, signatures },
      slices: slices.map((slice) => ({
        ...slice,
        rows: slice.rows.map((row) => ({ ...row, fragments: joinLines(row.lines) })),
      })),
      footnotes: footnotes.filter(({ marker }) => hasMarker(days, marker)),
    };
  });
}
