import { countDaysBetween, DAYS_PER_WEEK, getWeekRange } from "../dates";
import { formatDuration } from "../formatFigures";
import type { LocalDate, Note, NoteCategory } from "../types";
import { groupItems } from "./groupItems";
import { getContentArea } from "./paper";
import { wrapParagraphs, type Paragraph } from "./paragraphs";
import type { ReportDay } from "./reportDay";
import { sumCreditedMinutes, type ReportModel } from "./reportModel";
import { intersectRanges } from "./reportRange";
import { formatPeriod, formatReportDate } from "./reportText";
import {
  createSectionTotal,
  layOutTablePages,
  type TablePage,
  type TableRow,
  type TableSection,
} from "./tablePages";
import type { DocumentView } from "./templates/document";
import { JOURNAL_SIZES } from "./templates/journal";
import { TABLE_SIZES } from "./templates/tablePage";

/** A date that has an entry, notes, or both. */
interface JournalDate {
  date: LocalDate;
  day: ReportDay | null;
  notes: Note[];
}

interface JournalRow extends TableRow {
  label: string;
  isLearning: boolean;
}

export interface JournalView extends DocumentView<TablePage<JournalRow>> {
  columnCount: number;
  totalLabelSpan: number;
}

function listJournalDates({ days, notes }: ReportModel): JournalDate[] {
  const dayByDate = new Map(days.map((day) => [day.entry.date, day]));
  const notesByDate = groupItems(notes, ({ date }) => date);
  return [...new Set([...dayByDate.keys(), ...notesByDate.keys()])].sort().map((date) => ({
    date,
    day: dayByDate.get(date) ?? null,
    notes: notesByDate.get(date) ?? [],
  }));
}

function listNoteParagraphs(notes: readonly Note[], category: NoteCategory): Paragraph[] {
  return notes
    .filter((note) => note.category === category)
    .map(({ body }) => ({ text: body, isListItem: true }));
}

function createWeekRows(dates: readonly JournalDate[], { paper }: ReportModel): JournalRow[] {
  const { dayColumn, hoursColumn, listIndent } = JOURNAL_SIZES;
  const columnWidth = getContentArea(paper).width - dayColumn - hoursColumn;
  const width = columnWidth - listIndent - 2 * TABLE_SIZES.cellPadding;
  const dayRows = dates.map(({ date, day, notes }) => {
    const remark = { text: day?.entry.remark ?? "", isListItem: false };
    return {
      label: formatReportDate(date, "shortWithWeekday"),
      isLearning: false,
      day,
      lines: wrapParagraphs([remark, ...listNoteParagraphs(notes, "task")], width),
    };
  });
  const learnings = dates.flatMap(({ notes }) => listNoteParagraphs(notes, "learning"));
  const learningRow = {
    label: "What I learned",
    isLearning: true,
    day: null,
    lines: wrapParagraphs(learnings, width),
  };
  return [...dayRows, learningRow].filter(({ day, lines }) => day !== null || lines.length > 0);
}

/** Week 1 contains the logbook's first work entry, so a week has the same number in every range. */
function formatWeekName(monday: LocalDate, { allEntries, range }: ReportModel): string {
  const startDate = allEntries.find(({ type }) => type === "work")?.date ?? range.from;
  const weekNumber = countDaysBetween(getWeekRange(startDate).from, monday) / DAYS_PER_WEEK + 1;
  return weekNumber >= 1 ? `Week ${weekNumber}` : "Before week 1";
}

export function createJournalView(model: ReportModel): JournalView {
  const datesByMonday = groupItems(listJournalDates(model), ({ date }) => getWeekRange(date).from);
  const sections: TableSection<JournalRow>[] = [];
  let cumulativeMinutes = model.minutesBeforeRange;

  for (const [monday, dates] of datesByMonday) {
    const week = getWeekRange(monday);
    const printedRange = intersectRanges(week, model.range);
    const heading = formatWeekName(monday, model);
    cumulativeMinutes += sumCreditedMinutes(printedRange, model);
    sections.push({
      heading,
      subheading: formatPeriod(printedRange),
      rows: createWeekRows(dates, model),
      totals: [
        createSectionTotal(heading, week, model),
        { label: "Cumulative total", hours: formatDuration(cumulativeMinutes) },
      ],
    });
  }

  return {
    title: "Weekly Journal",
    pages: layOutTablePages(model, sections, {
      rowPadding: JOURNAL_SIZES.rowPadding,
      sectionTotal: 2 * TABLE_SIZES.total,
    }),
    columnCount: 3,
    totalLabelSpan: 2,
  };
}
