import { createScheduledDraft, isFutureWork, toEntryDraft } from "@/src/domain/entry";
import { findEntry } from "@/src/domain/entryLookup";
import type { EntryDraft, LocalDate, Logbook } from "@/src/domain/types";

/** A logged date opens with its own values. Only an empty date is prefilled from the schedule. */
export function createInitialDraft(
  { entries, schedule }: Logbook,
  date: LocalDate,
  today: LocalDate,
): EntryDraft {
  const entry = findEntry(entries, date);
  if (entry) return toEntryDraft(entry);
  const draft = createScheduledDraft(schedule, date);
  return isFutureWork(draft, today) ? { ...draft, type: "holiday" } : draft;
}
