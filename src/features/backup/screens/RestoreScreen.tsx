import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { Logbook } from "@/src/domain/types";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useShowReminderError } from "@/src/shared/hooks/useShowReminderError";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbookActions, useLogbookStore } from "@/src/shared/store/useLogbook";

import { RestoreSources } from "../components/RestoreSources";
import { takeSnapshot } from "../services/snapshots";

/** Reached from Settings, and from Onboarding, where there is no logbook yet. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const currentLogbook = useStore(useLogbookStore(), (state) => state.logbook);
  const { replaceLogbook } = useLogbookActions();
  const { showSuccess } = useFeedback();
  const showReminderError = useShowReminderError();
  const [isRestored, setIsRestored] = useState(false);

  // An effect, because Home becomes a route only in the render that follows the first logbook.
  useEffect(() => {
    if (isRestored) router.dismissTo("/");
  }, [isRestored]);

  async function handleRestore(logbook: Logbook): Promise<void> {
    if (currentLogbook) await takeSnapshot(services, currentLogbook, "restore");
    // A new phone has not been asked yet. After a denial, Settings shows the hint.
    if (logbook.settings.reminderOn)
      await services.notificationScheduler.requestPermission().catch(showReminderError);
    replaceLogbook(logbook);
    showSuccess(t("backup.restore.done", { count: logbook.entries.length }));
    setIsRestored(true);
  }

  return (
    <Screen>
      <TopBar title={t("backup.restore.title")} subtitle={t("backup.restore.subtitle")} />
      <ScrollContent>
        <RestoreSources currentLogbook={currentLogbook} onRestore={handleRestore} />
      </ScrollContent>
    </Screen>
  );
}
