import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Logbook } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { GroupHeading } from "@/src/shared/atoms/GroupHeading";
import { ConfirmDialog } from "@/src/shared/components/ConfirmDialog";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { ErrorDetails } from "@/src/shared/components/ErrorDetails";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";

import { RestoreSources } from "../components/RestoreSources";
import { replaceUnreadableDatabase } from "../services/replaceUnreadableDatabase";

interface RecoveryScreenProps {
  error: unknown;
  /** How many times opening the database has failed. */
  attemptCount: number;
  onRetry: () => void;
}

/** Replaces the app when its database cannot be opened, migrated or read. */
export function RecoveryScreen({ error, attemptCount, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const [isConfirmingStartOver, setIsConfirmingStartOver] = useState(false);

  async function handleRestore(logbook: Logbook): Promise<void> {
    await replaceUnreadableDatabase(services, logbook);
    onRetry();
  }

  function handleStartOver(): void {
    runTask(
      () => replaceUnreadableDatabase(services, null).then(onRetry),
      (cause) =>
        showError({
          title: t("backup.recovery.startOverFailed"),
          message: t("errors.saveMessage"),
          cause,
        }),
    );
    setIsConfirmingStartOver(false);
  }

  return (
    <Screen>
      <ScrollContent>
        <EmptyView
          subject="table"
          icon="construct"
          tone="warning"
          title={t(attemptCount > 1 ? "backup.recovery.retriedTitle" : "backup.recovery.title")}
          message={t("backup.recovery.message")}
          action={{ label: t("backup.recovery.retry"), onPress: onRetry }}
        />
        <GroupHeading title={t("backup.restore.title")} />
        <RestoreSources currentLogbook={null} onRestore={handleRestore} />
        <ErrorDetails error={error} />
        <ActionButton
          kind="text"
          label={t("backup.recovery.startOver")}
          isBusy={isBusy}
          onPress={() => setIsConfirmingStartOver(true)}
        />
      </ScrollContent>
      {isConfirmingStartOver && (
        <ConfirmDialog
          title={t("backup.recovery.startOverTitle")}
          message={t("backup.recovery.startOverMessage")}
          confirmLabel={t("backup.recovery.startOver")}
          onConfirm={handleStartOver}
          onCancel={() => setIsConfirmingStartOver(false)}
        />
      )}
    </Screen>
  );
}
