import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { findUsualDayDate } from "@/src/domain/activeDate";
import { calculateCreditedMinutes } from "@/src/domain/credit";
import { proposeCompleteDay } from "@/src/domain/dayProposal";
import { createScheduledDraft, previewEntry } from "@/src/domain/entry";
import { findEntry } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { resolveQuickLogTap, type RecordingAction } from "@/src/domain/quickLog";
import type { EntryDraft } from "@/src/domain/types";
import { openDay, openDayEditor } from "@/src/shared/navigation";
import { useReadNow } from "@/src/shared/providers/ClockProvider";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useGetLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

interface QuickLog {
  recordTap: () => void;
  logUsualDay: () => void;
}

/** Both actions read the clock and the logbook at the time of the press. */
export function useQuickLog(): QuickLog {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { saveEntries } = useLogbookActions();
  const { showMessage, updateMessage, showSuccess, trySave } = useFeedback();
  const getLogbook = useGetLogbook();
  const readNow = useReadNow();

  function saveTap(draft: EntryDraft, action: RecordingAction, time: string): void {
    const undo = saveEntries([draft]);
    const entry = findEntry(getLogbook().entries, draft.date);
    if (entry?.type === "work" && proposeCompleteDay(entry)) {
      showSuccess(t("home.recorded.undecided", { time }), undo);
      return router.navigate(`/day/${draft.date}/finish`);
    }
    const { breakMinutes } = draft.shift;
    const breakText =
      breakMinutes > 0
        ? ` · ${t("home.breakTaken", { duration: formatDuration(breakMinutes) })}`
        : "";
    showSuccess(t(`home.recorded.${action}`, { time }) + breakText, undo);
  }

  function recordTap(): void {
    const now = readNow();
    const result = resolveQuickLogTap(getLogbook(), now);
    switch (result.type) {
      case "record":
        return trySave(() => saveTap(result.draft, result.action, formatTime(now.time)));
      case "tooSoon":
        return updateMessage(t("home.alreadyLogged", { time: formatTime(result.lastTime) }));
      case "doubtfulTimeIn":
        showMessage(t("home.doubtfulTimeIn"));
        return openDayEditor(result.date);
      case "dayOff":
        return showMessage(t("home.dayOffBlocked", { type: t(`entryType.${result.entry.type}`) }));
      case "complete":
        return openDay(result.date, true);
    }
  }

  function logUsualDay(): void {
    const logbook = getLogbook();
    const draft = createScheduledDraft(logbook.schedule, findUsualDayDate(logbook, readNow()));
    if (findEntry(logbook.entries, draft.date)) return openDay(draft.date, true);
    const duration = formatDuration(
      calculateCreditedMinutes(previewEntry(draft, logbook), logbook.settings),
    );
    trySave(() => showSuccess(t("home.usualDayLogged", { duration }), saveEntries([draft])));
  }

  return { recordTap, logUsualDay };
}
