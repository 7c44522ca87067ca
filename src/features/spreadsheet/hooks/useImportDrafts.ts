import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import type { ImportOutcome } from "@/src/domain/spreadsheet/planImport";
import { takeSnapshot } from "@/src/features/backup/services/snapshots";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useGetLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

interface DraftImporter {
  isBusy: boolean;
  /** Takes a snapshot, then saves every draft in one transaction. Shows any failure. */
  importDrafts: (outcome: ImportOutcome) => void;
}

export function useImportDrafts(onImported: () => void): DraftImporter {
  const { t } = useTranslation();
  const services = useServices();
  const getLogbook = useGetLogbook();
  const { saveEntries } = useLogbookActions();
  const { showError, showSuccess, trySave } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();

  async function saveAfterSnapshot({ drafts, importedMinutes }: ImportOutcome): Promise<void> {
    await takeSnapshot(services, getLogbook(), "import");
    trySave(() => {
      const total = formatDuration(importedMinutes);
      showSuccess(
        t("spreadsheet.import.done", { count: drafts.length, total }),
        saveEntries(drafts),
      );
      onImported();
    });
  }

  function showSnapshotError(cause: unknown): void {
    showError({
      title: t("spreadsheet.import.failedTitle"),
      message: t("errors.saveMessage"),
      cause,
    });
  }

  return {
    isBusy,
    importDrafts: (outcome) => runTask(() => saveAfterSnapshot(outcome), showSnapshotError),
  };
}
