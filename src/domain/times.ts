import type { ClockTime } from "./types";

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_TENTH_HOUR = MINUTES_PER_HOUR / 10;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns the minutes since midnight. */
export function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** The inverse of `toMinutes`. A value of a day or more wraps past midnight. */
export function toClockTime(minutes: number): ClockTime {
  const hour = Math.floor((minutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minute = minutes % MINUTES_PER_HOUR;
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}

export function convertHoursToMinutes(hours: number): number {
  return Math.round(hours * MINUTES_PER_HOUR);
}

/** Returns the minutes between two times of day, the shorter way around the 24-hour clock. */
export function getClockDistance(left: ClockTime, right: ClockTime): number {
  const difference = Math.abs(toMinutes(left) - toMinutes(right));
  return Math.min(difference, MINUTES_PER_DAY - difference);
}

/** Returns `time` in AM or in PM, whichever is nearer to `reference`. A tie keeps `time`. */
export function toNearestHalfOfDay(time: ClockTime, reference: ClockTime): ClockTime {
  const oppositeTime = toClockTime(toMinutes(time) + MINUTES_PER_DAY / 2);
  return getClockDistance(oppositeTime, reference) < getClockDistance(time, reference)
    ? oppositeTime
    : time;
}
