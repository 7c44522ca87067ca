import { sliceEntries } from "../entryLookup";
import { calculateProgress, calculateTotals, type EntryTotals, type Progress } from "../totals";
import type { DateRange, DayEntry, LocalDate, Logbook, Note } from "../types";
import { PAPER_DIMENSIONS, type PaperDimensions } from "./paper";
import { createReportDay, type ReportDay } from "./reportDay";

/** The style, the paper size and the signature lines come from the logbook's settings. */
export interface ReportRequest {
  range: DateRange;
  today: LocalDate;
  uses24HourClock: boolean;
}

/** What every style prints from. */
export interface ReportModel
  extends ReportRequest, Pick<Logbook, "profile" | "schedule" | "settings"> {
  paper: PaperDimensions;
  /** Includes the entries outside the range. */
  allEntries: Logbook["entries"];
  /** The entries in the range, oldest first. */
  days: ReportDay[];
  /** The printable notes in the range, oldest first. */
  notes: Note[];
  /** Prior hours, and the credited minutes of the entries before the range. */
  minutesBeforeRange: number;
  rangeTotals: EntryTotals;
  /** As of the last date of the range. */
  progress: Progress;
}

/** Reminder notes are private. */
export function isPrintableNote({ category }: Note): boolean {
  return category !== "reminder";
}

export function isPlannedDayOff({ type, date }: DayEntry, today: LocalDate): boolean {
  return type !== "work" && date > today;
}

export function createReportModel(logbook: Logbook, request: ReportRequest): ReportModel {
  const { profile, schedule, settings, entries, notes } = logbook;
  const { from, to } = request.range;
  const earlierEntries = entries.filter(({ date }) => date < from);
  const rangeEntries = sliceEntries(entries, request.range);
  return {
    ...request,
    profile,
    schedule,
    settings,
    paper: PAPER_DIMENSIONS[settings.paperSize],
    allEntries: entries,
    days: rangeEntries.map((entry) => createReportDay(entry, settings)),
    notes: notes
      .filter((note) => isPrintableNote(note) && note.date >= from && note.date <= to)
      .reverse(),
    minutesBeforeRange: calculateProgress({ ...logbook, entries: earlierEntries }).loggedMinutes,
    rangeTotals: calculateTotals(rangeEntries, settings),
    progress: calculateProgress({ ...logbook, entries: [...earlierEntries, ...rangeEntries] }),
  };
}

export function sumCreditedMinutes(
  range: DateRange,
  { allEntries, settings }: ReportModel,
): number {
  return calculateTotals(sliceEntries(allEntries, range), settings).creditedMinutes;
}
