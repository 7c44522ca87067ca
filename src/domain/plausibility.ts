import { calculateWorkedMinutes, LONG_DAY_MINUTES } from "./shift";
import { getClockDistance, MINUTES_PER_HOUR } from "./times";
import type { Shift } from "./types";

/** A tap within this many minutes of a scheduled time is taken to be about that time. */
export const TAP_TOLERANCE_MINUTES = 2 * MINUTES_PER_HOUR;

/** True for a length that is more likely a missed tap or a wrong AM or PM than real work. */
export function isUnusuallyLong(shift: Shift, scheduledShift: Shift): boolean {
  const usualMinutes = calculateWorkedMinutes(scheduledShift) + TAP_TOLERANCE_MINUTES;
  return calculateWorkedMinutes(shift) > Math.max(LONG_DAY_MINUTES, usualMinutes);
}

/**
 * True for a closed straight shift whose time in was probably the previous shift's time out. One
 * missed tap would otherwise log the hours between shifts, and do so again on every later day.
 */
export function isTimeInDoubtful(shift: Shift, scheduledShift: Shift): boolean {
  const { amIn: timeIn, pmOut: timeOut } = shift;
  const { amIn: scheduledStart, pmOut: scheduledEnd } = scheduledShift;
  if (shift.mode !== "straight" || !timeIn || !timeOut || !scheduledStart || !scheduledEnd)
    return false;

  const timeInToEnd = getClockDistance(timeIn, scheduledEnd);
  if (timeInToEnd >= getClockDistance(timeIn, scheduledStart)) return false;

  const timeOutToStart = getClockDistance(timeOut, scheduledStart);
  const spansOffDutyHours =
    Math.max(timeInToEnd, timeOutToStart) <= TAP_TOLERANCE_MINUTES &&
    timeOutToStart < getClockDistance(timeOut, scheduledEnd);
  return spansOffDutyHours || isUnusuallyLong(shift, scheduledShift);
}
