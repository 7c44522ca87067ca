import { listSessionIntervals } from "./shift";
import type { ClockTime, Shift } from "./types";

function calculateSpanMinutes(shift: Shift): number {
  const [interval] = listSessionIntervals(shift);
  return interval ? interval.end - interval.start : 0;
}

/**
 * Sets the time out of an open straight shift. Times that wrap past midnight set `endsNextDay`. A
 * shift with no break of its own takes the scheduled one if it lasted over half its scheduled length.
 */
export function closeStraightShift(shift: Shift, timeOut: ClockTime, scheduledShift: Shift): Shift {
  const endsNextDay = shift.amIn !== null && timeOut <= shift.amIn;
  const closedShift = { ...shift, pmOut: timeOut, endsNextDay };
  const spanMinutes = calculateSpanMinutes(closedShift);
  const isOverHalf = spanMinutes > calculateSpanMinutes(scheduledShift) / 2;
  const breakMinutes = shift.breakMinutes || (isOverHalf ? scheduledShift.breakMinutes : 0);
  return { ...closedShift, breakMinutes: breakMinutes < spanMinutes ? breakMinutes : 0 };
}
