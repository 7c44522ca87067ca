import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactNode } from "react";

import type { AppServices, FileStore, PageSize, PdfViewerProps } from "@/src/services/types";
import { SPACE } from "@/src/shared/theme/tokens";
import { usePalette } from "@/src/shared/theme/usePalette";

import type { DevOptions } from "../devOptions";

const PIXELS_PER_POINT = 4 / 3;
const DOUBLE_CLICK_ZOOM = 2.5;

export function openPrintDialog(html: string): void {
  const frame = document.createElement("iframe");
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener("load", () => {
    frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Draws each `.page` as a sheet of paper, scaled by the `--scale` property. */
function addSheetStyles(html: string, { height }: PageSize, backgroundColor: string): string {
  const css = `
    html { padding: ${SPACE.md}px; background: ${backgroundColor}; scrollbar-width: none; }
    body { position: absolute; max-height: 0; transform: scale(var(--scale, 0)); transform-origin: 0 0; }
    body::after { content: ""; display: block; height: 1px; }
    .page { min-height: ${height}pt; margin-bottom: 20pt; background: white; box-shadow: 0 1pt 8pt #0003; }`;
  return html.replace("</head>", `<style>${css}</style></head>`);
}

/** Fits the sheets to the frame's width. A double click stands in for pinch zoom. */
function enableZoom(frame: HTMLIFrameElement, { width }: PageSize): void {
  const frameWindow = frame.contentWindow;
  if (!frameWindow) return;
  const { style } = frameWindow.document.documentElement;
  let zoom = 1;

  function applyScale(): void {
    const fittedScale = (frame.clientWidth - 2 * SPACE.md) / (width * PIXELS_PER_POINT);
    style.setProperty("--scale", String(fittedScale * zoom));
  }

  applyScale();
  frameWindow.addEventListener("resize", applyScale);
  frameWindow.addEventListener("dblclick", ({ pageX, pageY, clientX, clientY }) => {
    const previousZoom = zoom;
    zoom = zoom === 1 ? DOUBLE_CLICK_ZOOM : 1;
    applyScale();
    const factor = zoom / previousZoom;
    frameWindow.scrollTo(pageX * factor - clientX, pageY * factor - clientY);
  });
}

/** A browser cannot write a PDF file, so the "PDF" is the report's HTML. */
export function createBrowserPdfServices(
  fileStore: FileStore,
  { fail, stall }: DevOptions,
): Pick<AppServices, "pdfPrinter" | "PdfViewer"> {
  const pageSizeByUri = new Map<string, PageSize>();

  async function printToFile(html: string, pageSize: PageSize): Promise<string> {
    if (fail === "print") throw new Error("The print service is unavailable.");
    if (stall === "print") return new Promise(() => undefined);
    const uri = await fileStore.writeText("cache", `${randomUUID()}.pdf`, html);
    pageSizeByUri.set(uri, pageSize);
    return uri;
  }

  function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
    const palette = usePalette();
    const [html, setHtml] = useState("");
    useEffect(() => {
      if (fail === "view") onError(new Error("The PDF renderer is unavailable."));
      else fileStore.readText(uri).then(setHtml, onError);
    }, [uri, onError]);

    if (fail === "render") throw new Error("The PDF viewer failed to render.");
    const pageSize = pageSizeByUri.get(uri);
    if (!pageSize) throw new Error(`uri "${uri}" did not come from printToFile.`);
    return (
      <iframe
        title="Report"
        srcDoc={addSheetStyles(html, pageSize, palette.surfaceInset)}
        onLoad={({ currentTarget }) => enableZoom(currentTarget, pageSize)}
        style={{ flex: 1, minHeight: 0, border: 0 }}
      />
    );
  }

  return { pdfPrinter: { printToFile }, PdfViewer };
}
