import { calculateWorkedMinutes, listSessionIntervals, type Interval } from "./shift";
import { MINUTES_PER_DAY } from "./times";
import type { CreditRules, DayEntry, WorkEntry } from "./types";

/** The intervals within each list must not overlap each other. */
export function calculateOverlapMinutes(left: Interval[], right: Interval[]): number {
  let overlapMinutes = 0;
  for (const first of left) {
    for (const second of right) {
      const start = Math.max(first.start, second.start);
      overlapMinutes += Math.max(0, Math.min(first.end, second.end) - start);
    }
  }
  return overlapMinutes;
}

/**
 * Returns the entry's sessions on the time axis of its scheduled shift. A trainee who arrives at
 * 00:10 for a 22:00–06:00 shift is logged on the shift's start date, so those times are a day later.
 */
export function alignSessionsToSchedule(entry: WorkEntry): Interval[] {
  const sameDay = listSessionIntervals(entry);
  if (!entry.scheduledShift.endsNextDay) return sameDay;

  const scheduled = listSessionIntervals(entry.scheduledShift);
  const nextDay = sameDay.map(({ start, end }) => ({
    start: start + MINUTES_PER_DAY,
    end: end + MINUTES_PER_DAY,
  }));
  return calculateOverlapMinutes(nextDay, scheduled) > calculateOverlapMinutes(sameDay, scheduled)
    ? nextDay
    : sameDay;
}

function calculateMinutesWithinSchedule(entry: WorkEntry): number {
  const worked = alignSessionsToSchedule(entry);
  const scheduled = listSessionIntervals(entry.scheduledShift);
  const [morning, afternoon] = scheduled;
  const lunch = morning && afternoon ? [{ start: morning.end, end: afternoon.start }] : [];

  const breakBeyondLunch = Math.max(0, entry.breakMinutes - calculateOverlapMinutes(worked, lunch));
  const minutes = Math.max(0, calculateOverlapMinutes(worked, scheduled) - breakBeyondLunch);
  return Math.min(minutes, calculateWorkedMinutes(entry.scheduledShift));
}

/** Returns the minutes that count towards the target: from 0 to `entry.minutes`. */
export function calculateCreditedMinutes(entry: DayEntry, rules: CreditRules): number {
  if (entry.type !== "work" || entry.isOvertimeApproved) return entry.minutes;
  const minutes = rules.countsScheduledHoursOnly
    ? calculateMinutesWithinSchedule(entry)
    : entry.minutes;
  return Math.min(minutes, rules.dailyCapMinutes ?? minutes);
}
