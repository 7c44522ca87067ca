import { proposeCompleteDay, type DayProposal } from "./dayProposal";
import {
  extractShift,
  getAfternoonMiddle,
  listRecordedTimes,
  listUnpairedBlankFields,
} from "./shift";
import { isValidShift } from "./shiftValidation";
import { closeStraightShift } from "./straightShift";
import { toMinutes } from "./times";
import type { DayEntry, LocalDate, Shift, TimeFieldName, WorkEntry } from "./types";

export type ReviewReason = "missingTimeOut" | "missingTimeIn" | "missingLunch";

function isLunchMissing({ amIn, amOut, pmIn, scheduledShift }: WorkEntry): boolean {
  if (pmIn !== null || amIn === null || amOut === null || scheduledShift.amOut === null)
    return false;
  const afternoonMiddle = getAfternoonMiddle(scheduledShift);
  return (
    afternoonMiddle !== null && amIn <= scheduledShift.amOut && toMinutes(amOut) >= afternoonMiddle
  );
}

/** `activeDate` comes from `findActiveDate`: only an earlier entry is over, and can need review. */
export function getReviewReason(entry: DayEntry, activeDate: LocalDate): ReviewReason | null {
  if (entry.type !== "work" || entry.date >= activeDate) return null;
  const blankField = listUnpairedBlankFields(entry).at(-1);
  if (blankField === "amOut" || blankField === "pmOut") return "missingTimeOut";
  if (blankField) return "missingTimeIn";
  return isLunchMissing(entry) ? "missingLunch" : null;
}

export function listEntriesToReview(
  entries: readonly DayEntry[],
  activeDate: LocalDate,
): { date: LocalDate; reason: ReviewReason }[] {
  const reviews = [];
  for (const entry of entries) {
    const reason = getReviewReason(entry, activeDate);
    if (reason) reviews.push({ date: entry.date, reason });
  }
  return reviews;
}

function fillFromSchedule(entry: WorkEntry, blankFields: TimeFieldName[]): Shift {
  const { scheduledShift } = entry;
  const shift = extractShift(entry);
  for (const field of blankFields) shift[field] = scheduledShift[field];

  const timeOut = shift.pmOut ?? listRecordedTimes(scheduledShift).at(-1);
  return shift.mode === "straight" && timeOut
    ? closeStraightShift(shift, timeOut, scheduledShift)
    : shift;
}

/** Completes an entry to review from its scheduled shift. Null if the scheduled times do not fit. */
export function proposeReviewFix(entry: WorkEntry): DayProposal | null {
  const completeDay = proposeCompleteDay(entry);
  if (completeDay) return completeDay;

  const suggestedFields = listUnpairedBlankFields(entry);
  const shift = fillFromSchedule(entry, suggestedFields);
  // A time in after the scheduled end would otherwise wrap into a shift of almost 24 hours.
  const isUnscheduledWrap =
    shift.endsNextDay && !entry.scheduledShift.endsNextDay && !entry.endsNextDay;
  const isComplete = listUnpairedBlankFields(shift).length === 0;
  return isComplete && isValidShift(shift) && !isUnscheduledWrap
    ? { shift, suggestedFields }
    : null;
}
