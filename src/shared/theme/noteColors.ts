import type { NoteCategory } from "@/src/domain/types";

import type { ColorName } from "./colors";

export const NOTE_COLORS: Record<NoteCategory, ColorName> = {
  task: "noteTask",
  learning: "noteLearning",
  reminder: "noteReminder",
};
