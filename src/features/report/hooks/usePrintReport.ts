import { buildReportHtml } from "@/src/domain/report/buildReportHtml";
import { PAPER_DIMENSIONS } from "@/src/domain/report/paper";
import type { DateRange } from "@/src/domain/types";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useGetLogbook } from "@/src/shared/store/useLogbook";

/** Returns a function that prints `range` with the saved settings, and resolves to the PDF's URI. */
export function usePrintReport(range: DateRange): () => Promise<string> {
  const { pdfPrinter } = useServices();
  const getLogbook = useGetLogbook();
  const today = useToday();
  const { uses24HourClock } = useFormatter();

  return async () => {
    // Building the HTML blocks the JavaScript thread, so the caller's busy state renders first.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const logbook = getLogbook();
    const html = buildReportHtml(logbook, { range, today, uses24HourClock });
    return pdfPrinter.printToFile(html, PAPER_DIMENSIONS[logbook.settings.paperSize]);
  };
}
