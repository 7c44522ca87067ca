import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinutes } from "../times";
import { TIME_FIELDS, type TimeFieldName } from "../types";
import type { ParsedTime } from "./timeCell";

export interface WrittenTime extends ParsedTime {
  field: TimeFieldName;
  /** True in the afternoon's columns, but not in the plain time out of a two-column sheet. */
  isInAfternoonColumn: boolean;
}

export interface ResolvedTime extends WrittenTime {
  /** Minutes since midnight of the row's date. A value of 1,440 or more is on the next day. */
  resolvedMinutes: number;
}

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
/** A day seldom starts earlier, so `1:00` to `5:00` is an afternoon. */
export const EARLIEST_USUAL_START = toMinutes("06:00");
const EARLIEST_AFTERNOON_IN = toMinutes("10:00");
const EARLIEST_NIGHT_START = toMinutes("17:00");
/** A shorter day may be one of over 12 hours whose time out lacks its AM or PM. */
export const MIN_USUAL_DAY_MINUTES = 2 * MINUTES_PER_HOUR;

/** Returns the earliest minute that a time without AM or PM can mean. */
function getLowerBound(time: WrittenTime, previous: ResolvedTime | undefined): number {
  const precedingField = TIME_FIELDS[TIME_FIELDS.indexOf(time.field) - 1];
  const bounds = [previous?.resolvedMinutes ?? time.minutes];
  if (time.isInAfternoonColumn && previous?.field !== precedingField) {
    bounds.push(time.field === "pmIn" ? EARLIEST_AFTERNOON_IN : HALF_DAY_MINUTES);
  }
  // `19:00` to `7:05` is a night shift, not five minutes.
  const isWholeShift = previous?.field === "amIn" && time.field === "pmOut";
  if (isWholeShift && previous.clock !== "unstated" && previous.minutes >= EARLIEST_NIGHT_START) {
    bounds.push(previous.minutes + MIN_USUAL_DAY_MINUTES);
  }
  return Math.max(...bounds);
}

function resolveInOrder(times: WrittenTime[], earliestStart: number): ResolvedTime[] {
  const resolvedTimes: ResolvedTime[] = [];
  for (const time of times) {
    const previous = resolvedTimes.at(-1);
    const continues24HourClock = time.hasLeadingZero && previous?.clock === "24-hour";
    const isUnstated = time.clock === "unstated" && !continues24HourClock;
    const lowerBound = isUnstated
      ? Math.max(earliestStart, getLowerBound(time, previous))
      : (previous?.resolvedMinutes ?? 0);
    const step = isUnstated ? HALF_DAY_MINUTES : MINUTES_PER_DAY;
    let resolvedMinutes = time.minutes;
    while (resolvedMinutes < lowerBound) resolvedMinutes += step;
    resolvedTimes.push({ ...time, resolvedMinutes });
  }
  return resolvedTimes;
}

export function crossesMidnight(times: ResolvedTime[]): boolean {
  return times.some(({ resolvedMinutes }) => resolvedMinutes >= MINUTES_PER_DAY);
}

/**
 * Gives each of a row's times, in field order, its earliest meaning that is not before the previous
 * time. Unless the row uses the 24-hour clock, a start before 6:00 is PM if the day then ends by midnight.
 */
export function resolveTimes(times: WrittenTime[]): ResolvedTime[] {
  const clocks = times.map(({ clock }) => clock);
  const uses24HourClock =
    clocks.includes("24-hour") || (times[0]?.hasLeadingZero && !clocks.includes("12-hour"));
  if (!uses24HourClock && clocks[0] === "unstated") {
    const daytimeReading = resolveInOrder(times, EARLIEST_USUAL_START);
    if (!crossesMidnight(daytimeReading)) return daytimeReading;
  }
  return resolveInOrder(times, 0);
}
