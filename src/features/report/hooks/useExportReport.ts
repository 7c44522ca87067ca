import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatReportName } from "@/src/domain/report/reportText";
import type { DateRange } from "@/src/domain/types";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useDeliverFile, type DeliveryMethod } from "@/src/shared/hooks/useDeliverFile";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

type GetPdfUri = () => Promise<string>;

interface ReportExport {
  runningAction: DeliveryMethod | null;
  /** Saves or shares the PDF from `getPdfUri` under a readable name, and shows the outcome. */
  exportReport: (action: DeliveryMethod, getPdfUri: GetPdfUri) => void;
}

export function useExportReport(range: DateRange): ReportExport {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { profile } = useLogbook();
  const { showError } = useFeedback();
  const deliverFile = useDeliverFile(t("report.saved"));
  const { isBusy, runTask } = useAsyncTask();
  const [lastAction, setLastAction] = useState<DeliveryMethod | null>(null);

  async function deliverReport(action: DeliveryMethod, getPdfUri: GetPdfUri): Promise<void> {
    setLastAction(action);
    const name = `${formatReportName(profile.name, range)}.pdf`;
    const uri = await fileStore.copyToCache(await getPdfUri(), name);
    await deliverFile({ uri, name, mimeType: "application/pdf" }, action);
  }

  function exportReport(action: DeliveryMethod, getPdfUri: GetPdfUri): void {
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
