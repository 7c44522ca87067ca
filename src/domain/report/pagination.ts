import { TEXT_STYLES } from "./textLayout";

/** A row of up to this many lines moves to the next page whole. A longer one continues there. */
const MAX_UNSPLIT_LINE_COUNT = 24;
/** The same limit for a section, in points. It keeps a typical week on one page. */
const MAX_UNSPLIT_SECTION_HEIGHT = 240;
const MIN_SPLIT_LINE_COUNT = 3;
const { lineHeight } = TEXT_STYLES.body;

interface Row {
  lines: readonly unknown[];
}

/** In points. */
export interface PaginationHeights {
  /** The space for sections on the first page, and on each later one. */
  firstPage: number;
  laterPage: number;
  /** Repeats on each page that has rows of the section. */
  sectionHeading: number;
  /** Stays on the page of the section's last row. */
  sectionTotal: number;
  /** A row's height without its lines. */
  rowPadding: number;
  /** The grand total and the signatures, which stay on the page of the very last row. */
  lastPageParts: number;
}

/** The rows of one section on one page. */
export interface SectionSlice<Section extends { rows: readonly Row[] }> {
  section: Section;
  rows: (Section["rows"][number] & { isContinuation: boolean })[];
  startsSection: boolean;
  endsSection: boolean;
}

/** Returns how many of a row's lines to print in `height` before a page break. 0 moves the row. */
function countLinesBeforeBreak(lineCount: number, height: number): number {
  if (lineCount <= MAX_UNSPLIT_LINE_COUNT) return 0;
  const count = Math.min(Math.floor(height / lineHeight), lineCount - MIN_SPLIT_LINE_COUNT);
  return count >= MIN_SPLIT_LINE_COUNT ? count : 0;
}

function getRowHeight({ lines }: Row, heights: PaginationHeights): number {
  return heights.rowPadding + Math.max(1, lines.length) * lineHeight;
}

/** Returns the slices of each page. Every line of every row is in exactly one, in order. */
export function paginateSections<Section extends { rows: readonly Row[] }>(
  sections: readonly Section[],
  heights: PaginationHeights,
): SectionSlice<Section>[][] {
  type SliceRow = SectionSlice<Section>["rows"][number];
  let page: SectionSlice<Section>[] = [];
  const pages = [page];
  let freeHeight = heights.firstPage;
  let previousSection: Section | null = null;

  function startPage(): void {
    page = [];
    pages.push(page);
    freeHeight = heights.laterPage;
  }

  function getFooterHeight(section: Section): number {
    return heights.sectionTotal + (section === sections.at(-1) ? heights.lastPageParts : 0);
  }

  function appendRow(section: Section, row: SliceRow, endsSection: boolean): void {
    const slice = page.at(-1);
    if (slice?.section === section) {
      slice.rows.push(row);
      slice.endsSection = endsSection;
    } else {
      page.push({ section, rows: [row], startsSection: previousSection !== section, endsSection });
    }
    previousSection = section;
  }

  function layOutRow(section: Section, row: SliceRow, endsSection: boolean): void {
    const headingHeight = page.at(-1)?.section === section ? 0 : heights.sectionHeading;
    const requiredHeight =
      headingHeight + getRowHeight(row, heights) + (endsSection ? getFooterHeight(section) : 0);
    const freeTextHeight = freeHeight - headingHeight - heights.rowPadding;
    const breakIndex = countLinesBeforeBreak(row.lines.length, freeTextHeight);
    const isEmptyLaterPage = page.length === 0 && pages.length > 1;

    if (requiredHeight <= freeHeight || (isEmptyLaterPage && breakIndex === 0)) {
      appendRow(section, row, endsSection);
      freeHeight -= requiredHeight;
      return;
    }
    if (breakIndex > 0) {
      appendRow(section, { ...row, lines: row.lines.slice(0, breakIndex) }, false);
    }
    startPage();
    const isContinuation = row.isContinuation || breakIndex > 0;
    layOutRow(section, { ...row, lines: row.lines.slice(breakIndex), isContinuation }, endsSection);
  }

  for (const section of sections) {
    const height = section.rows.reduce(
      (total, row) => total + getRowHeight(row, heights),
      heights.sectionHeading,
    );
    const fitsOnPage = height + getFooterHeight(section) <= freeHeight;
    if (!fitsOnPage && height <= MAX_UNSPLIT_SECTION_HEIGHT && page.length > 0) startPage();

    section.rows.forEach((row, index) =>
      layOutRow(section, { ...row, isContinuation: false }, index === section.rows.length - 1),
    );
  }
  return pages;
}
