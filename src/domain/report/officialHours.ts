import { getWeekday } from "../dates";
import { isWorkday } from "../schedule";
import { isSameShift } from "../shift";
import type { DayEntry, Schedule, Weekday } from "../types";
import { groupItems } from "./groupItems";
import { formatSessions } from "./reportText";

const REGULAR_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
const SATURDAY = 6;

export interface OfficialHours {
  regularHours: string;
  saturdayHours: string;
}

/**
 * Returns the entries on a workday of `schedule` or of an earlier schedule. A rest day's
 * `scheduledShift` is a copy of the usual shift, so any other shift identifies a former workday.
 */
export function listWorkdayEntries(
  monthEntries: readonly DayEntry[],
  schedule: Schedule,
): DayEntry[] {
  const workdayShifts = monthEntries
    .filter(({ date }) => isWorkday(schedule, date))
    .map(({ scheduledShift }) => scheduledShift);
  // Without a workday to compare with, the month's usual shift is unknown.
  if (workdayShifts.length === 0) return [];

  const usualShifts = [schedule, ...workdayShifts];
  return monthEntries.filter(
    ({ date, scheduledShift }) =>
      isWorkday(schedule, date) || !usualShifts.some((shift) => isSameShift(shift, scheduledShift)),
  );
}

/**
 * Returns the hours for the header of Form 48: the most frequent `scheduledShift` among
 * `workdayEntries`, so that a past month keeps its hours after the schedule changes.
 */
export function getOfficialHours(
  workdayEntries: readonly DayEntry[],
  uses24HourClock: boolean,
): OfficialHours {
  function formatHours(weekdays: Weekday[]): string {
    const entriesByHours = groupItems(
      workdayEntries.filter(({ date }) => weekdays.includes(getWeekday(date))),
      ({ scheduledShift }) => formatSessions(scheduledShift, uses24HourClock),
    );
    const [mostFrequent] = [...entriesByHours].sort(
      ([, left], [, right]) => right.length - left.length,
    );
    return mostFrequent?.[0] ?? "";
  }

  return { regularHours: formatHours(REGULAR_WEEKDAYS), saturdayHours: formatHours([SATURDAY]) };
}
