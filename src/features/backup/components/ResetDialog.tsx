import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { AppText } from "@/src/shared/atoms/AppText";
import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { AppDialog } from "@/src/shared/components/AppDialog";
import { ConfirmDialog } from "@/src/shared/components/ConfirmDialog";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { closeScreen } from "@/src/shared/navigation";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useGetLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { useBackUp } from "../hooks/useBackUp";
import { takeSnapshot } from "../services/snapshots";

export function ResetDialog(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const getLogbook = useGetLogbook();
  const { deleteEntries } = useLogbookActions();
  const { showError, showSuccess } = useFeedback();
  const backup = useBackUp();
  const reset = useAsyncTask();
  const [entryCount] = useState(() => getLogbook().entries.length);
  const [hasBackedUp, setHasBackedUp] = useState(false);
  const isBusy = backup.isBusy || reset.isBusy;

  async function resetLogs(): Promise<void> {
    const logbook = getLogbook();
    await takeSnapshot(services, logbook, "reset");
    showSuccess(t("backup.reset.done"), deleteEntries(logbook.entries.map(({ date }) => date)));
    closeScreen();
  }

  function handleReset(): void {
    reset.runTask(resetLogs, (cause) =>
      showError({ title: t("backup.reset.failedTitle"), message: t("errors.saveMessage"), cause }),
    );
  }

  function handleDismiss(): void {
    if (!isBusy) closeScreen();
  }

  // The share sheet does not report cancellation, so only the user knows whether a file was saved.
  if (hasBackedUp) {
    return (
      <ConfirmDialog
        title={t("backup.reset.afterBackupTitle")}
        message={t("backup.reset.afterBackupMessage")}
        confirmLabel={t("backup.reset.confirm")}
        isBusy={isBusy}
        onConfirm={handleReset}
        onCancel={closeScreen}
      />
    );
  }
  return (
    <AppDialog
      title={t("backup.reset.question")}
      onDismiss={handleDismiss}
      actions={
        <>
          <ActionButton
            label={t("backup.reset.backUpFirst")}
            isBusy={backup.isBusy}
            isDisabled={reset.isBusy}
            onPress={() => backup.backUp("share", () => setHasBackedUp(true))}
          />
          <ButtonRow>
            <ActionButton
              kind="outlined"
              grow={1}
              label={t("common.cancel")}
              isDisabled={isBusy}
              onPress={closeScreen}
            />
            <ActionButton
              kind="destructive"
              grow={1}
              label={t("backup.reset.confirm")}
              isBusy={reset.isBusy}
              isDisabled={backup.isBusy}
              onPress={handleReset}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText color="foregroundMuted">{t("backup.reset.message", { count: entryCount })}</AppText>
    </AppDialog>
  );
}
