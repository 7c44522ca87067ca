import { useTranslation } from "react-i18next";

import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useGetLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { exportBackup, type BackupOutcome, type DeliverFile } from "../services/exportBackup";

interface BackUp {
  isBusy: boolean;
  /** Calls `onExported` once the file is handed over and `lastBackupAt` is saved. Shows any failure. */
  backUp: (deliverFile: DeliverFile, onExported: () => void) => void;
}

export function useBackUp(): BackUp {
  const { t } = useTranslation();
  const services = useServices();
  const getLogbook = useGetLogbook();
  const { updateSettings } = useLogbookActions();
  const { showError, trySave } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();

  function handleOutcome(outcome: BackupOutcome, onExported: () => void): void {
    if (outcome.status === "unavailable") {
      showError({
        title: t("errors.sharingUnavailableTitle"),
        message: t("errors.sharingUnavailableMessage"),
      });
    } else if (outcome.status === "exported") {
      trySave(() => {
        updateSettings({ lastBackupAt: outcome.exportedAt });
        onExported();
      });
    }
  }

  function backUp(deliverFile: DeliverFile, onExported: () => void): void {
    runTask(
      async () =>
        handleOutcome(await exportBackup(services, getLogbook(), deliverFile), onExported),
      (cause) =>
        showError({ title: t("backup.failedTitle"), message: t("errors.saveMessage"), cause }),
    );
  }

  return { isBusy, backUp };
}
