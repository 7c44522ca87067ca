import { getWeekday } from "./dates";
import { findEntry } from "./entryLookup";
import { extractShift } from "./shift";
import type { DayEntry, LocalDate, Schedule, ScheduleData, Shift } from "./types";

export function isWorkday(schedule: Schedule, date: LocalDate): boolean {
  return schedule.workdays.includes(getWeekday(date));
}

/** Returns that weekday's own shift if it is a workday that has one, otherwise the usual shift. */
export function getScheduledShift(schedule: Schedule, date: LocalDate): Shift {
  const weekdayShift = isWorkday(schedule, date) ? schedule.weekdayShifts[getWeekday(date)] : null;
  return weekdayShift ?? extractShift(schedule);
}

/** Returns the `scheduledShift` that the entry on `date` has, or would get if it were created now. */
export function getEntryScheduledShift(
  { entries, schedule }: ScheduleData,
  date: LocalDate,
): Shift {
  return findEntry(entries, date)?.scheduledShift ?? getScheduledShift(schedule, date);
}

export function applyScheduleToEntries(
  entries: readonly DayEntry[],
  schedule: Schedule,
): DayEntry[] {
  return entries.map((entry) => ({
    ...entry,
    scheduledShift: getScheduledShift(schedule, entry.date),
  }));
}

/** Keeps only the weekday shifts that are set and belong to a workday. */
export function removeRestDayShifts(schedule: Schedule): Schedule {
  const weekdayShifts: Schedule["weekdayShifts"] = {};
  for (const weekday of schedule.workdays) {
    const shift = schedule.weekdayShifts[weekday];
    if (shift) weekdayShifts[weekday] = shift;
  }
  return { ...schedule, weekdayShifts };
}
