import { getAfternoonMiddle, hasLunch, listUnpairedBlankFields } from "./shift";
import { toMinutes } from "./times";
import type { DayEntry, LocalDate, RecordedShift } from "./types";

export type ReviewReason = "missingTimeOut" | "missingTimeIn" | "missingLunch";

function isLunchMissing({ amIn, amOut, pmIn, scheduledShift }: RecordedShift): boolean {
  if (pmIn !== null || amIn === null || amOut === null || !hasLunch(scheduledShift)) return false;
  return (
    amIn <= scheduledShift.amOut &&
    toMinutes(amOut) >= (getAfternoonMiddle(scheduledShift) ?? Infinity)
  );
}

/** Returns what is wrong with these times, if they are all that the day has. */
export function findShiftProblem(shift: RecordedShift): ReviewReason | null {
  const blankField = listUnpairedBlankFields(shift).at(-1);
  if (blankField === "amOut" || blankField === "pmOut") return "missingTimeOut";
  if (blankField) return "missingTimeIn";
  return isLunchMissing(shift) ? "missingLunch" : null;
}

/** `activeDate` comes from `findActiveDate`: only an earlier entry is over, and can need review. */
export function getReviewReason(entry: DayEntry, activeDate: LocalDate): ReviewReason | null {
  return entry.type === "work" && entry.date < activeDate ? findShiftProblem(entry) : null;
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
