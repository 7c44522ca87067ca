import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { parseBackup, type Backup } from "@/src/domain/backup/parseBackup";
import type { Logbook } from "@/src/domain/types";
import { pickTextFile } from "@/src/services/pickTextFile";
import { ConfirmDialog } from "@/src/shared/components/ConfirmDialog";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";

import { BackupComparison } from "./BackupComparison";
import { SnapshotSection } from "./SnapshotSection";
import { useDescribeBackupProblem } from "../hooks/useDescribeBackupProblem";

interface RestoreSourcesProps {
  /** Null when the phone has no readable data to compare with. */
  currentLogbook: Logbook | null;
  /** Called with a validated logbook, after the user has confirmed. */
  onRestore: (logbook: Logbook) => Promise<void>;
}

export function RestoreSources({ currentLogbook, onRestore }: RestoreSourcesProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const describeProblem = useDescribeBackupProblem();
  const [candidate, setCandidate] = useState<Backup | null>(null);

  function offerBackup(text: string): void {
    const result = parseBackup(text);
    if (result.isValid) setCandidate(result.backup);
    else showError({ title: t("backup.invalid.title"), message: describeProblem(result.problem) });
  }

  async function offerPickedFile(): Promise<void> {
    const pick = await pickTextFile(services);
    if (pick.status === "picked") offerBackup(pick.text);
    if (pick.status === "tooLarge")
      showError({ title: t("errors.fileTooLargeTitle"), message: t("errors.fileTooLargeMessage") });
  }

  function handleReadError(cause: unknown): void {
    showError({
      title: t("backup.restore.unreadableTitle"),
      message: t("backup.restore.unreadableMessage"),
      cause,
    });
  }

  function handleConfirm({ logbook }: Backup): void {
    runTask(
      () => onRestore(logbook).finally(() => setCandidate(null)),
      (cause) =>
        showError({
          title: t("backup.restore.failedTitle"),
          message: t("errors.saveMessage"),
          cause,
        }),
    );
  }

  return (
    <>
      <MenuSection>
        <MenuRow
          icon="folder-open-outline"
          title={t("backup.restore.pickFile")}
          subtitle={t("backup.restore.pickFileHint")}
          isBusy={isBusy}
          onPress={() => runTask(offerPickedFile, handleReadError)}
        />
      </MenuSection>
      <SnapshotSection
        onSelect={({ uri }) =>
          runTask(() => services.fileStore.readText(uri).then(offerBackup), handleReadError)
        }
      />
      {candidate && (
        <ConfirmDialog
          title={t("backup.restore.question")}
          message={t(
            currentLogbook ? "backup.restore.replaceMessage" : "backup.restore.freshMessage",
          )}
          confirmLabel={t("backup.restore.title")}
          isDestructive={currentLogbook !== null}
          isBusy={isBusy}
          onConfirm={() => handleConfirm(candidate)}
          onCancel={() => setCandidate(null)}
        >
          <BackupComparison backup={candidate} currentLogbook={currentLogbook} />
        </ConfirmDialog>
      )}
    </>
  );
}
