import { addDays, addMonths, DAYS_PER_WEEK, getMonth, getMonthRange, getWeekRange } from "../dates";
import { MAX_DATE, MIN_DATE } from "../limits";
import type { DateRange, LocalDate, Logbook } from "../types";
import { isPlannedDayOff, isPrintableNote } from "./reportModel";

export const RANGE_KINDS = ["all", "month", "week", "custom"] as const;
export type RangeKind = (typeof RANGE_KINDS)[number];
export type PeriodUnit = "month" | "week";

/**
 * Spans the entries and, for a Journal, the printable notes up to `today`. It also spans any later
 * work entry, so that the report's total equals the logbook's.
 */
export function getFullRange({ entries, notes, settings }: Logbook, today: LocalDate): DateRange {
  const printedEntries = entries.filter((entry) => !isPlannedDayOff(entry, today));
  const printedNotes =
    settings.reportStyle === "journal"
      ? notes.filter((note) => isPrintableNote(note) && note.date <= today)
      : [];
  const dates = [printedEntries[0], printedEntries.at(-1), printedNotes[0], printedNotes.at(-1)]
    .flatMap((record) => record?.date ?? [])
    .sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today };
}

/** Returns the month or the week that contains `date`. */
export function getPeriodRange(unit: PeriodUnit, date: LocalDate): DateRange {
  return unit === "month" ? getMonthRange(getMonth(date)) : getWeekRange(date);
}

/** Returns `range` itself if the result would be outside the supported dates. */
export function addPeriods(unit: PeriodUnit, range: DateRange, periodCount: number): DateRange {
  const result =
    unit === "month"
      ? getMonthRange(addMonths(getMonth(range.from), periodCount))
      : getWeekRange(addDays(range.from, periodCount * DAYS_PER_WEEK));
  return result.from >= MIN_DATE && result.to <= MAX_DATE ? result : range;
}

/** The ranges must overlap. */
export function intersectRanges(left: DateRange, right: DateRange): DateRange {
  return {
    from: left.from > right.from ? left.from : right.from,
    to: left.to < right.to ? left.to : right.to,
  };
}
