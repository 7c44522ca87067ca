import { createEntry } from "@/src/domain/entry";
import { findEntry } from "@/src/domain/entryLookup";
import { getEntryScheduledShift } from "@/src/domain/schedule";
import type { DayEntry, EntryDraft, LocalDate } from "@/src/domain/types";

import type { ActionContext, Undo } from "./types";

export interface EntryActions {
  /** Creates or edits the entry on each draft's date. The drafts must be valid, with distinct dates. */
  saveEntries(drafts: readonly EntryDraft[]): Undo;
  deleteEntries(dates: readonly LocalDate[]): Undo;
}

export function createEntryActions(context: ActionContext): EntryActions {
  function commitEntries(savedEntries: DayEntry[], deletedEntryDates: readonly LocalDate[]): Undo {
    const entriesBefore = context.getLogbook().entries;
    context.commitChange({ savedEntries, deletedEntryDates });
    const entriesAfter = context.getLogbook().entries;

    return function undo() {
      const currentEntries = context.getLogbook().entries;
      const revertibleDates = [
        ...deletedEntryDates,
        ...savedEntries.map(({ date }) => date),
      ].filter((date) => findEntry(currentEntries, date) === findEntry(entriesAfter, date));
      context.commitChange({
        deletedEntryDates: revertibleDates,
        savedEntries: revertibleDates.flatMap((date) => findEntry(entriesBefore, date) ?? []),
      });
    };
  }

  return {
    saveEntries(drafts) {
      const logbook = context.getLogbook();
      const timestamp = context.getTimestamp();
      const savedEntries = drafts.map((draft) => {
        const existingEntry = findEntry(logbook.entries, draft.date);
        return createEntry(draft, {
          id: existingEntry?.id ?? context.createId(),
          scheduledShift: getEntryScheduledShift(logbook, draft.date),
          createdAt: existingEntry?.createdAt ?? timestamp,
          updatedAt: timestamp,
        });
      });
      return commitEntries(savedEntries, []);
    },
    deleteEntries: (dates) => commitEntries([], dates),
  };
}
