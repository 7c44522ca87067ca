import { getDocumentProxy } from "unpdf";

/** Returns each sheet's text, its size, and the least distance from text to an edge, in points. */
export async function readPdfSheets(base64: string) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const pdf = await getDocumentProxy(bytes);
  const sheets = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const sheet = await pdf.getPage(pageNumber);
    const { width, height } = sheet.getViewport({ scale: 1 });
    const items = (await sheet.getTextContent()).items.filter((item) => "str" in item);
    const text = items
      .map(({ str }) => str.normalize("NFKC"))
      .join(" ")
      .replace(/\s+/g, " ");
    // PDF.js invents the blank items, and their widths are not those of anything drawn.
    const margins = items
      .filter(({ str }) => str.trim())
      .map((item) => {
        const [x, y] = item.transform.slice(4);
        return Math.min(x, y, width - x - item.width, height - y - item.height);
      });
    sheets.push({ text, width, height, margin: Math.min(...margins) });
  }
  return sheets;
}
