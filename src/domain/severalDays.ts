import { countDaysBetween, listDates } from "./dates";
import { createScheduledDraft, isFutureWork } from "./entry";
import { findEntry } from "./entryLookup";
import { isWorkday } from "./schedule";
import type { DateRange, EntryDraft, EntryType, LocalDate, ScheduleData } from "./types";

const MAX_RANGE_DAY_COUNT = 366;

export function isRangeTooLong({ from, to }: DateRange): boolean {
  return countDaysBetween(from, to) + 1 > MAX_RANGE_DAY_COUNT;
}

/** Returns a draft for each scheduled workday in `range` that has no entry and is not future work. */
export function listSeveralDayDrafts(
  { entries, schedule }: ScheduleData,
  { range, type, today }: { range: DateRange; type: EntryType; today: LocalDate },
): EntryDraft[] {
  if (isRangeTooLong(range)) return [];
  return listDates(range)
    .filter((date) => isWorkday(schedule, date) && !findEntry(entries, date))
    .map((date) => ({ ...createScheduledDraft(schedule, date), type }))
    .filter((draft) => !isFutureWork(draft, today));
}
