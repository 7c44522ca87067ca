import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekday } from "./dates";
import { sliceEntries } from "./entryLookup";
import type { DateRange, LocalDate, ScheduleData } from "./types";

// A free workday is a scheduled workday that has no entry, such as a Holiday. These functions step
// through day offsets and not dates, because a range can be years long.

function listFreeWorkdayOffsets(
  { entries, schedule }: ScheduleData,
  range: DateRange,
  maxCount: number,
): number[] {
  const workdays = new Set<number>(schedule.workdays);
  const loggedOffsets = new Set(
    sliceEntries(entries, range).map(({ date }) => countDaysBetween(range.from, date)),
  );
  const firstWeekday = getWeekday(range.from);
  const lastOffset = countDaysBetween(range.from, range.to);

  const offsets: number[] = [];
  for (let offset = 0; offset <= lastOffset && offsets.length < maxCount; offset += 1) {
    const isWorkday = workdays.has((firstWeekday + offset) % DAYS_PER_WEEK);
    if (isWorkday && !loggedOffsets.has(offset)) offsets.push(offset);
  }
  return offsets;
}

export function countFreeWorkdays(data: ScheduleData, range: DateRange): number {
  return listFreeWorkdayOffsets(data, range, Infinity).length;
}

/** Returns the `ordinal`-th free workday in `range`, counting from 1, or null if there are fewer. */
export function findFreeWorkday(
  data: ScheduleData,
  range: DateRange,
  ordinal: number,
): LocalDate | null {
  const offset = listFreeWorkdayOffsets(data, range, ordinal)[ordinal - 1];
  return offset === undefined ? null : addDays(range.from, offset);
}
