import { calculateWorkedMinutes, listSessionIntervals, type Interval } from "./shift";
import { MINUTES_PER_DAY } from "./times";
import type { CreditRules, DayEntry, WorkEntry } from "./types";

const MAX_EARLY_ARRIVAL_MINUTES = 120;

function moveIntervals(intervals: Interval[], minutes: number): Interval[] {
  return intervals.map(({ start, end }) => ({ start: start + minutes, end: end + minutes }));
}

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
 * One who arrives at 23:55 for a 00:00–08:00 shift has times that are a day earlier.
 */
export function alignSessionsToSchedule(entry: WorkEntry): Interval[] {
  const sameDay = listSessionIntervals(entry);
  const scheduled = listSessionIntervals(entry.scheduledShift);
  if (!entry.scheduledShift.endsNextDay) {
    const minutesBeforeNextStart =
      (scheduled[0]?.start ?? 0) + MINUTES_PER_DAY - (sameDay[0]?.start ?? 0);
    const isEarlyArrival = entry.endsNextDay && minutesBeforeNextStart <= MAX_EARLY_ARRIVAL_MINUTES;
    return isEarlyArrival ? moveIntervals(sameDay, -MINUTES_PER_DAY) : sameDay;
  }

  const nextDay = moveIntervals(sameDay, MINUTES_PER_DAY);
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
