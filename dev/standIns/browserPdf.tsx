import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactNode } from "react";

import type { AppServices, FileStore, PdfViewerProps } from "@/src/services/types";

import type { DevOptions } from "../devOptions";

export function openPrintDialog(html: string): void {
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener("load", () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** A browser cannot write a PDF file, so the "PDF" is the report's HTML. */
export function createBrowserPdfServices(
  fileStore: FileStore,
  { fail, stall }: DevOptions,
): Pick<AppServices, "pdfPrinter" | "PdfViewer"> {
  async function printToFile(html: string): Promise<string> {
    if (fail === "print") throw new Error("The print service is unavailable.");
    if (stall === "print") return new Promise(() => undefined);
    return fileStore.writeText("cache", `${randomUUID()}.pdf`, html);
  }

  function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
    const [html, setHtml] = useState("");
    useEffect(() => {
      fileStore.readText(uri).then(setHtml, onError);
    }, [uri, onError]);
    return <iframe title="Report" srcDoc={html} style={{ flex: 1, border: 0 }} />;
  }

  return { pdfPrinter: { printToFile }, PdfViewer };
}
