import { proposeCompleteDay, type DayProposal } from "./dayProposal";
import { findShiftProblem } from "./review";
import { extractShift, isUnusuallyLong, listRecordedTimes, listUnpairedBlankFields } from "./shift";
import { isValidShift } from "./shiftValidation";
import { closeStraightShift } from "./straightShift";
import type { RecordedShift } from "./types";

/** For a day that has only its morning time in. */
function proposeRestOfDay(recorded: RecordedShift): DayProposal | null {
  if (listRecordedTimes(recorded).length > 1) return null;
  const proposal = proposeCompleteDay({ ...recorded, amOut: recorded.scheduledShift.pmOut });
  if (!proposal || recorded.mode !== "split") return null;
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
    return isComplete && isValidShift(shift) && !isUnusuallyLong(shift, recorded.scheduledShift);
  }

  const proposals = [
    proposeCompleteDay(recorded),
    proposeRestOfDay(recorded),
    proposeScheduledTimes(recorded),
    proposeWithoutMiddleTap(recorded),
  ];
  return proposals.find((proposal) => proposal && isUsable(proposal)) ?? null;
}
