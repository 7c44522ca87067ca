import { printToFileAsync } from "expo-print";

import { pdfPrinter } from "../pdfPrinter";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 })),
}));

const LONG_PAPER = { width: 612, height: 936 };

it("resolves to the URI of the printed file", async () => {
  expect(await pdfPrinter.printToFile("<p>8h</p>", LONG_PAPER)).toBe("file:///cache/Print/1.pdf");
});

it.each([
  ["the HTML and the page size", { html: "<p>8h</p>", width: 612, height: 936 }],
  ["zero margins", { margins: { top: 0, right: 0, bottom: 0, left: 0 } }],
  ["a text zoom that overrides the system font scale", { textZoom: 100 }],
])("passes %s", async (_, expectedOptions) => {
  await pdfPrinter.printToFile("<p>8h</p>", LONG_PAPER);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});
