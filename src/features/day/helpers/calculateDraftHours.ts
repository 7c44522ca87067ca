import { calculateCreditedMinutes } from "@/src/domain/credit";
import { previewEntry } from "@/src/domain/entry";
import type { EntryDraft, Logbook } from "@/src/domain/types";

interface DraftHours {
  workedMinutes: number;
  creditedMinutes: number;
  /** True when a credit rule would reduce the day without approved overtime. */
  isReducedByRule: boolean;
}

export function calculateDraftHours(draft: EntryDraft, logbook: Logbook): DraftHours {
  const entry = previewEntry(draft, logbook);
  const unapprovedMinutes = calculateCreditedMinutes(
    { ...entry, isOvertimeApproved: false },
    logbook.settings,
  );
  return {
    workedMinutes: entry.minutes,
    creditedMinutes: calculateCreditedMinutes(entry, logbook.settings),
    isReducedByRule: unapprovedMinutes < entry.minutes,
  };
}
