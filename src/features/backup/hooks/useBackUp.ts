import { useTranslation } from "react-i18next";

import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useDeliverFile, type DeliveryMethod } from "@/src/shared/hooks/useDeliverFile";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useGetLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { writeBackupFile } from "../services/writeBackupFile";

interface BackUp {
  isBusy: boolean;
  /** Calls `onDelivered` once the file is handed over and `lastBackupAt` is saved. Shows any failure. */
  backUp: (method: DeliveryMethod, onDelivered?: () => void) => void;
}

export function useBackUp(): BackUp {
  const { t } = useTranslation();
  const { clock, fileStore } = useServices();
  const getLogbook = useGetLogbook();
  const { updateSettings } = useLogbookActions();
  const { showError, trySave } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const deliverFile = useDeliverFile(t("backup.saved"));

  async function deliverBackup(method: DeliveryMethod, onDelivered?: () => void): Promise<void> {
    const exportedAt = clock.getNow().toISOString();
    const file = await writeBackupFile(fileStore, getLogbook(), exportedAt);
    if (!(await deliverFile(file, method))) return;
    trySave(() => {
      updateSettings({ lastBackupAt: exportedAt });
      onDelivered?.();
    });
  }

  function showBackupError(cause: unknown): void {
    showError({ title: t("backup.failedTitle"), message: t("errors.saveMessage"), cause });
  }

  return {
    isBusy,
    backUp: (method, onDelivered) =>
      runTask(() => deliverBackup(method, onDelivered), showBackupError),
  };
}
