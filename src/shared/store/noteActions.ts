import type { Note, NoteDraft } from "@/src/domain/types";

import type { ActionContext, Undo } from "./types";

export interface NoteActions {
  /** Edits `existingNote`, or creates a note when it is omitted. */
  saveNote(draft: NoteDraft, existingNote?: Note): void;
  deleteNote(note: Note): Undo;
}

export function createNoteActions(context: ActionContext): NoteActions {
  return {
    saveNote({ date, category, body }, existingNote) {
      const updatedAt = context.getTimestamp();
      const id = existingNote?.id ?? context.createId();
      const createdAt = existingNote?.createdAt ?? updatedAt;
      context.commitChange({ savedNotes: [{ id, date, category, body, createdAt, updatedAt }] });
    },
    deleteNote(note) {
      context.commitChange({ deletedNoteIds: [note.id] });
      return () => context.commitChange({ savedNotes: [note] });
    },
  };
}
