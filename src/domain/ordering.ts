import type { DayEntry, Note } from "./types";

/** Compares code units. `localeCompare` is far slower on Hermes and adds nothing for ISO dates. */
function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Oldest date first. */
export function compareEntries(
  left: Pick<DayEntry, "date">,
  right: Pick<DayEntry, "date">,
): number {
  return compareText(left.date, right.date);
}

/** Newest date first, then the most recently written first. */
export function compareNotes(left: Note, right: Note): number {
  return (
    compareText(right.date, left.date) ||
    compareText(right.createdAt, left.createdAt) ||
    compareText(right.id, left.id)
  );
}
