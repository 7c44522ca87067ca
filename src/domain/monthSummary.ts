import { getMonth, listDates, listMonthWeeks } from "./dates";
import { findEntry, sliceEntries } from "./entryLookup";
import { isWorkday } from "./schedule";
import { calculateTotals } from "./totals";
import type { DateRange, DayEntry, LocalDate, LocalMonth, Logbook, ScheduleData } from "./types";

interface SummaryDay {
  date: LocalDate;
  entry: DayEntry | undefined;
}

interface WeekSummary {
  range: DateRange;
  days: SummaryDay[];
  creditedMinutes: number;
}

/** Lists every date of the month, grouped Monday to Sunday. */
export function summarizeMonthWeeks(
  { entries, settings }: Pick<Logbook, "entries" | "settings">,
  month: LocalMonth,
): WeekSummary[] {
  return listMonthWeeks(month).map((range) => ({
    range,
    days: listDates(range).map((date) => ({ date, entry: findEntry(entries, date) })),
    creditedMinutes: calculateTotals(sliceEntries(entries, range), settings).creditedMinutes,
  }));
}

/** Groups entries under their months, newest first. `entries` must be in ascending order. */
export function groupEntriesByMonth(
  entries: readonly DayEntry[],
): { month: LocalMonth; entries: DayEntry[] }[] {
  const groups: { month: LocalMonth; entries: DayEntry[] }[] = [];
  for (const entry of [...entries].reverse()) {
    const group = groups.at(-1);
    if (group && entry.date.startsWith(group.month)) group.entries.push(entry);
    else groups.push({ month: getMonth(entry.date), entries: [entry] });
  }
  return groups;
}

/** True for a scheduled workday that is over, has no entry, and follows the first entry. */
export function isUnloggedWorkday(
  { entries, schedule }: ScheduleData,
  date: LocalDate,
  activeDate: LocalDate,
): boolean {
  const firstDate = entries[0]?.date ?? activeDate;
  return (
    date > firstDate && date < activeDate && !findEntry(entries, date) && isWorkday(schedule, date)
  );
}
