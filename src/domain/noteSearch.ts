import type { Note, NoteCategory } from "./types";

interface NoteFilter {
  /** Empty selects every category. */
  categories: readonly NoteCategory[];
  query: string;
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** A note matches if it contains every word of the query, ignoring letter case and accents. */
export function filterNotes(
  notes: readonly Note[],
  { categories, query }: NoteFilter,
): readonly Note[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const categoryNotes =
    categories.length === 0 ? notes : notes.filter(({ category }) => categories.includes(category));
  if (words.length === 0) return categoryNotes;
  return categoryNotes.filter((note) => {
    const body = foldText(note.body);
    return words.every((word) => body.includes(word));
  });
}
