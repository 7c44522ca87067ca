import type { Settings } from "@/src/domain/types";

import { useFeedback } from "../providers/FeedbackProvider";
import { useLogbookActions } from "../store/useLogbook";

/** Returns a function that saves settings at once, and shows an error if that fails. */
export function useSaveSettings(): (fields: Partial<Settings>) => void {
  const { updateSettings } = useLogbookActions();
  const { trySave } = useFeedback();
  return (fields) => trySave(() => updateSettings(fields));
}
