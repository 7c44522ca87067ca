import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatReportName } from "@/src/domain/report/reportText";
import type { DateRange } from "@/src/domain/types";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

type ExportAction = "save" | "share";
type GetPdfUri = () => Promise<string>;

interface ReportExport {
  runningAction: ExportAction | null;
  /** Saves or shares the PDF from `getPdfUri` under a readable name, and shows the outcome. */
  exportReport: (action: ExportAction, getPdfUri: GetPdfUri) => void;
}

export function useExportReport(range: DateRange): ReportExport {
  const { t } = useTranslation();
  const { fileStore, fileSharer } = useServices();
  const { profile } = useLogbook();
  const { showSuccess, showMessage, showError } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const [lastAction, setLastAction] = useState<ExportAction | null>(null);

  async function deliverReport(action: ExportAction, getPdfUri: GetPdfUri): Promise<void> {
    setLastAction(action);
    const name = `${formatReportName(profile.name, range)}.pdf`;
    const uri = await fileStore.copyToCache(await getPdfUri(), name);
    const file = { uri, name, mimeType: "application/pdf" } as const;
    const outcome =
      action === "save" && fileSharer.saveToDirectory
        ? await fileSharer.saveToDirectory(file)
        : await fileSharer.shareFile(file);

    if (outcome === "saved") showSuccess(t("report.saved"));
    if (outcome === "cancelled") showMessage(t("report.cancelled"));
    if (outcome === "unavailable") {
      showError({
        title: t("errors.sharingUnavailableTitle"),
        message: t("errors.sharingUnavailableMessage"),
      });
    }
  }

  function exportReport(action: ExportAction, getPdfUri: GetPdfUri): void {
    runTask(
      () => deliverReport(action, getPdfUri),
      (cause) =>
        showError({
          title: t(`report.failed.${action}Title`),
          message: t("report.failed.message"),
          cause,
        }),
    );
  }

  return { runningAction: isBusy ? lastAction : null, exportReport };
}
