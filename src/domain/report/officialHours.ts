import { getWeekday } from "../dates";
import type { Shift, Weekday } from "../types";
import { groupItems } from "./groupItems";
import type { ReportDay } from "./reportDay";
import type { ReportModel } from "./reportModel";
import { formatSessions } from "./reportText";

const REGULAR_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
const SATURDAY = 6;

/**
 * Returns the hours for the header of Form 48: the most frequent `scheduledShift` among `days`, so
 * that a past month keeps its hours after the schedule changes.
 */
export function getOfficialHours(
  days: readonly ReportDay[],
  { schedule, uses24HourClock }: ReportModel,
): { regularHours: string; saturdayHours: string } {
  function formatHours(weekdays: Weekday[], defaultShift: Shift): string {
    const workdays = weekdays.filter((weekday) => schedule.workdays.includes(weekday));
    if (workdays.length === 0) return "";
    const daysByHours = groupItems(
      days.filter(({ entry }) => workdays.includes(getWeekday(entry.date))),
      ({ entry }) => formatSessions(entry.scheduledShift, uses24HourClock),
    );
    const [mostFrequent] = [...daysByHours].sort(
      ([, left], [, right]) => right.length - left.length,
    );
    return mostFrequent?.[0] ?? formatSessions(defaultShift, uses24HourClock);
  }

  return {
    regularHours: formatHours(REGULAR_WEEKDAYS, schedule),
    saturdayHours: formatHours([SATURDAY], schedule.weekdayShifts[SATURDAY] ?? schedule),
  };
}
