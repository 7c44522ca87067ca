import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DateRange } from "@/src/domain/types";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { GeneratingView } from "./GeneratingView";
import { PreviewFailure } from "./PreviewFailure";
import { ReportActions } from "./ReportActions";
import { useReportPreview } from "../hooks/useReportPreview";

interface PdfPreviewProps {
  /** Must contain an entry. It is printed once, on mount. */
  range: DateRange;
}

export function PdfPreview({ range }: PdfPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { PdfViewer } = useServices();
  const { settings } = useLogbook();
  const { state, retryPrint, handleViewerError } = useReportPreview(range);
  const uri = "uri" in state ? state.uri : null;

  return (
    <>
      {state.status === "generating" && <GeneratingView reportStyle={settings.reportStyle} />}
      {state.status === "ready" && <PdfViewer uri={state.uri} onError={handleViewerError} />}
      {state.status === "printFailed" && (
        <PreviewFailure
          title={t("report.failed.printTitle")}
          message={t("report.failed.message")}
          error={state.error}
          onRetry={retryPrint}
        />
      )}
      {state.status === "viewFailed" && (
        <PreviewFailure
          title={t("report.failed.viewTitle")}
          message={t("report.failed.viewMessage")}
          error={state.error}
          onRetry={retryPrint}
        />
      )}
      <ReportActions range={range} getPdfUri={uri === null ? null : () => Promise.resolve(uri)} />
    </>
  );
}
