import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { useDateParameter } from "@/src/shared/hooks/useDateParameter";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { NoteEditor } from "../components/NoteEditor";

/** Edits the note with the route's `id`, or a new note on the route that has none. */
export function NoteEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const summaryDate = useDateParameter();
  const { notes } = useLogbook();
  // Stays set while the screen closes after the note is deleted.
  const [note] = useState(() => notes.find((candidate) => candidate.id === id));
  return id && !note ? <NotFoundScreen /> : <NoteEditor note={note} summaryDate={summaryDate} />;
}
