import { MAX_ENTRY_COUNT, MAX_NOTE_COUNT, RecordLimitError } from "./limits";
import { compareEntries, compareNotes } from "./ordering";
import type { DayEntry, LocalDate, Logbook, Note, Profile, Schedule, Settings } from "./types";

/** One atomic write. A saved entry replaces the one on its date, a saved note the one with its ID. */
export interface LogbookChange {
  profile?: Profile;
  schedule?: Schedule;
  settings?: Settings;
  savedEntries?: readonly DayEntry[];
  deletedEntryDates?: readonly LocalDate[];
  savedNotes?: readonly Note[];
  deletedNoteIds?: readonly string[];
}

function applyEntryChange(entries: Logbook["entries"], change: LogbookChange): Logbook["entries"] {
  const { savedEntries = [], deletedEntryDates = [] } = change;
  const changedDates = new Set([...deletedEntryDates, ...savedEntries.map(({ date }) => date)]);
  if (changedDates.size === 0) return entries;
  const unchangedEntries = entries.filter(({ date }) => !changedDates.has(date));
  return unchangedEntries.concat(savedEntries).sort(compareEntries);
}

function applyNoteChange(notes: Logbook["notes"], change: LogbookChange): Logbook["notes"] {
  const { savedNotes = [], deletedNoteIds = [] } = change;
  const changedIds = new Set([...deletedNoteIds, ...savedNotes.map(({ id }) => id)]);
  if (changedIds.size === 0) return notes;
  const unchangedNotes = notes.filter(({ id }) => !changedIds.has(id));
  return unchangedNotes.concat(savedNotes).sort(compareNotes);
}

/** Parts that `change` omits keep their identity. Throws `RecordLimitError` over a count limit. */
export function applyLogbookChange(logbook: Logbook, change: LogbookChange): Logbook {
  const entries = applyEntryChange(logbook.entries, change);
  const notes = applyNoteChange(logbook.notes, change);
  if (entries.length > MAX_ENTRY_COUNT) throw new RecordLimitError("entries", MAX_ENTRY_COUNT);
  if (notes.length > MAX_NOTE_COUNT) throw new RecordLimitError("notes", MAX_NOTE_COUNT);
  return {
    profile: change.profile ?? logbook.profile,
    schedule: change.schedule ?? logbook.schedule,
    settings: change.settings ?? logbook.settings,
    entries,
    notes,
  };
}
