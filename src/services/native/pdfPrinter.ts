import { printToFileAsync } from "expo-print";

import type { PdfPrinter } from "../types";

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // The report's HTML draws its own margins.
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android's WebView otherwise applies the system font scale, and the pages overflow.
      textZoom: 100,
    });
    return uri;
  },
};
