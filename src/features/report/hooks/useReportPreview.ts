import { useEffect, useEffectEvent, useState } from "react";

import type { DateRange } from "@/src/domain/types";

import { usePrintReport } from "./usePrintReport";

type PreviewState =
  | { status: "generating" }
  | { status: "ready"; uri: string }
  | { status: "printFailed"; error: unknown }
  | { status: "viewFailed"; uri: string; error: unknown };

interface ReportPreview {
  state: PreviewState;
  retryPrint: () => void;
  handleViewerError: (error: Error) => void;
}

/** Prints `range` on mount, and again after each `retryPrint`. */
export function useReportPreview(range: DateRange): ReportPreview {
  const printReport = usePrintReport(range);
  const [state, setState] = useState<PreviewState>({ status: "generating" });

  const generatePdf = useEffectEvent(() => {
    printReport().then(
      (uri) => setState({ status: "ready", uri }),
      (error: unknown) => setState({ status: "printFailed", error }),
    );
  });

  useEffect(() => {
    if (state.status === "generating") generatePdf();
  }, [state.status]);

  function handleViewerError(error: Error): void {
    setState((current) =>
      current.status === "ready" ? { status: "viewFailed", uri: current.uri, error } : current,
    );
  }

  return { state, retryPrint: () => setState({ status: "generating" }), handleViewerError };
}
