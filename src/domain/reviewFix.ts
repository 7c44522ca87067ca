import { proposeCompleteDay, type DayProposal } from "./dayProposal";
import { isUnusuallyLong } from "./plausibility";
import { findShiftProblem } from "./review";
import { extractShift, listRecordedTimes, listUnpairedBlankFields } from "./shift";
import { isValidShift } from "./shiftValidation";
import { closeStraightShift } from "./straightShift";
import type { RecordedShift } from "./types";

/** Treats a split day that has only its time in as if it had been tapped at the scheduled end. */
function proposeRestOfDay(recorded: RecordedShift): DayProposal | null {
  if (recorded.mode !== "split" || listRecordedTimes(recorded).length > 1) return null;
  const proposal = proposeCompleteDay({ ...recorded, amOut: recorded.scheduledShift.pmOut });
  if (!proposal) return null;
  return { shift: proposal.shift, suggestedFields: [...proposal.suggestedFields, "pmOut"] };
}

function proposeScheduledTimes(recorded: RecordedShift): DayProposal {
  const { scheduledShift } = recorded;
  const suggestedFields = listUnpairedBlankFields(recorded);
  const shift = extractShift(recorded);
  for (const field of suggestedFields) shift[field] = scheduledShift[field];

  const timeOut = shift.pmOut ?? listRecordedTimes(scheduledShift).at(-1);
  if (shift.mode === "split" || !timeOut) return { shift, suggestedFields };
  return { shift: closeStraightShift(shift, timeOut, scheduledShift), suggestedFields };
}

/** For three taps whose middle one fits neither lunch time. */
function proposeWithoutMiddleTap(recorded: RecordedShift): DayProposal | null {
  return proposeCompleteDay({ ...recorded, amOut: recorded.pmIn, pmIn: null });
}

/** Completes a shift from its schedule. Null if it needs no review, or no scheduled times fit. */
export function proposeReviewFix(recorded: RecordedShift): DayProposal | null {
  if (!findShiftProblem(recorded)) return null;

  function isUsable({ shift }: DayProposal): boolean {
    const isComplete = listUnpairedBlankFields(shift).length === 0;
    const isNightInvented =
      shift.endsNextDay && !recorded.endsNextDay && !recorded.scheduledShift.endsNextDay;
    return (
      isComplete &&
      !isNightInvented &&
      isValidShift(shift) &&
      !isUnusuallyLong(shift, recorded.scheduledShift)
    );
  }

  const proposals = [
    proposeCompleteDay(recorded),
    proposeRestOfDay(recorded),
    proposeScheduledTimes(recorded),
    proposeWithoutMiddleTap(recorded),
  ];
  return proposals.find((proposal) => proposal && isUsable(proposal)) ?? null;
}
