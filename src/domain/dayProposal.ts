import { BLANK_SHIFT } from "./defaults";
import { getAfternoonMiddle, hasLunch } from "./shift";
import { isValidShift } from "./shiftValidation";
import { toMinutes } from "./times";
import type { ClockTime, RecordedShift, Shift, TimeFieldName } from "./types";

/** A complete day that the user has yet to confirm. */
export interface DayProposal {
  shift: Shift;
  /** The times that come from the schedule, and that the user neither tapped nor typed. */
  suggestedFields: TimeFieldName[];
  /** The alternative to an inserted lunch. */
  shiftWithoutBreak?: Shift;
}

function proposeFromTwoTaps(first: ClockTime, last: ClockTime, scheduled: Shift): DayProposal {
  if (scheduled.amOut === null || first >= scheduled.amOut) {
    return { shift: { ...BLANK_SHIFT, pmIn: first, pmOut: last }, suggestedFields: [] };
  }
  return {
    shift: { ...scheduled, amIn: first, pmOut: last },
    suggestedFields: ["amOut", "pmIn"],
    shiftWithoutBreak: { ...BLANK_SHIFT, mode: "straight", amIn: first, pmOut: last },
  };
}

function proposeFromThreeTaps(
  [first, middle, last]: [ClockTime, ClockTime, ClockTime],
  scheduled: Shift,
): DayProposal | null {
  if (!hasLunch(scheduled)) return null;
  const lunchMiddle = (toMinutes(scheduled.amOut) + toMinutes(scheduled.pmIn)) / 2;
  const isLunchOut = toMinutes(middle) <= lunchMiddle;
  return {
    shift: { ...scheduled, amIn: first, [isLunchOut ? "amOut" : "pmIn"]: middle, pmOut: last },
    suggestedFields: [isLunchOut ? "pmIn" : "amOut"],
  };
}

/**
 * Proposes a complete day for a split entry whose lunch taps were missed: its last time is the
 * first one at or after the middle of the scheduled afternoon, and is not its `pmOut`.
 */
export function proposeCompleteDay(recorded: RecordedShift): DayProposal | null {
  const { amIn, amOut, pmIn, pmOut, scheduledShift } = recorded;
  const afternoonMiddle = getAfternoonMiddle(scheduledShift);
  if (afternoonMiddle === null || amIn === null || amOut === null || pmOut !== null) return null;

  const [previousTap, lastTap] = pmIn === null ? [amIn, amOut] : [amOut, pmIn];
  if (toMinutes(previousTap) >= afternoonMiddle || toMinutes(lastTap) < afternoonMiddle)
    return null;

  const proposal =
    pmIn === null
      ? proposeFromTwoTaps(amIn, amOut, scheduledShift)
      : proposeFromThreeTaps([amIn, amOut, pmIn], scheduledShift);
  return proposal && isValidShift(proposal.shift) ? proposal : null;
}
