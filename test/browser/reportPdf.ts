import { expect, type Page } from "@playwright/test";
import { buildSync } from "esbuild";

import { PAPER_DIMENSIONS } from "@/src/domain/report/paper";
import type { Logbook } from "@/src/domain/types";

import { buildTestReport } from "../reportFixtures";
import type { readPdfSheets } from "./readPdfSheets";

// unpdf does not run on Node 20, which the project supports, so it runs in the page.
const READER_SCRIPT = buildSync({
  entryPoints: [require.resolve("./readPdfSheets")],
  bundle: true,
  globalName: "pdfReader",
  write: false,
}).outputFiles[0]?.text;
declare const pdfReader: { readPdfSheets: typeof readPdfSheets };

/** In points. Home printers cannot print closer to the edge. */
const MIN_MARGIN = 18;

/** Counts whole words only: "Jan 1" is not in "Jan 11". */
export function countPhrase(pageTexts: string[], phrase: string) {
  const delimitWords = (text: string) => `[${text.replaceAll(" ", "][")}]`;
  return delimitWords(pageTexts.join(" ")).split(delimitWords(phrase)).length - 1;
}

/** Returns how many pixels the tallest page's content exceeds the height that pagination allowed. */
function measureOverflow(page: Page) {
  return page
    .locator(".content")
    .evaluateAll((contents) =>
      Math.max(
        ...contents.map(
          (content) => content.scrollHeight - parseFloat(getComputedStyle(content).minHeight),
        ),
      ),
    );
}

export async function printSheets(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.addScriptTag({ content: READER_SCRIPT });
  return page.evaluate((base64) => pdfReader.readPdfSheets(base64), pdf.toString("base64"));
}

/**
 * Prints all dates to a PDF and returns the text of each sheet. Asserts what holds for every report:
 * each sheet has the paper's size, its own page number, and no text outside the printable area.
 */
export async function printReport(page: Page, logbook: Logbook) {
  await page.setContent(buildTestReport(logbook));
  expect(await measureOverflow(page)).toBeLessThan(1);

  const sheets = await printSheets(page);
  const paper = PAPER_DIMENSIONS[logbook.settings.paperSize];
  sheets.forEach(({ text, width, height, margin }, index) => {
    expect(Math.abs(width - paper.width) + Math.abs(height - paper.height)).toBeLessThan(2);
    expect(text).toContain(`Page ${index + 1} of ${sheets.length}`);
    expect(margin).toBeGreaterThanOrEqual(MIN_MARGIN);
  });
  return sheets.map(({ text }) => text);
}
