import type { DateRange, DayEntry, LocalDate } from "./types";

// Both lookups are binary searches, so `entries` must be in ascending date order.

/** Returns the index of the first entry on or after `date`, or `entries.length` if there is none. */
function findLowerBound(entries: readonly DayEntry[], date: LocalDate): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const entry = entries[middle];
    if (entry && entry.date < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findEntry(entries: readonly DayEntry[], date: LocalDate): DayEntry | undefined {
  const entry = entries[findLowerBound(entries, date)];
  return entry?.date === date ? entry : undefined;
}

export function sliceEntries(entries: readonly DayEntry[], { from, to }: DateRange): DayEntry[] {
  const lastIndex = findLowerBound(entries, to);
  const endIndex = entries[lastIndex]?.date === to ? lastIndex + 1 : lastIndex;
  return entries.slice(findLowerBound(entries, from), endIndex);
}
