import { getWeekday } from "./dates";
import { extractShift } from "./shift";
import type { LocalDate, Schedule, Shift } from "./types";

export function isWorkday(schedule: Schedule, date: LocalDate): boolean {
  return schedule.workdays.includes(getWeekday(date));
}

/** Returns that weekday's own shift if it is a workday that has one, otherwise the usual shift. */
export function getScheduledShift(schedule: Schedule, date: LocalDate): Shift {
  const weekdayShift = isWorkday(schedule, date) ? schedule.weekdayShifts[getWeekday(date)] : null;
  return weekdayShift ?? extractShift(schedule);
}
