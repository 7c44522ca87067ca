import fc from "fast-check";

import { userTextArbitrary } from "@/test/arbitraries";

import { joinLines, wrapParagraphs } from "../paragraphs";
import { wrapText } from "../textLayout";

const STYLE = { fontSize: 10, lineHeight: 12, isBold: false };

it.each([
  ["breaks between words", "one two three", ["one two ", "three"]],
  ["breaks at each newline", "a\n\nb", ["a\n", "\n", "b"]],
  ["starts an overlong word on a new line and breaks inside it", "a WWWWWW", ["a ", "WWWW", "WW"]],
  ["gives CJK characters a full em", "実習生の記録", ["実習生の", "記録"]],
  ["keeps surrogate pairs whole", "😀😀😀😀", ["😀😀😀", "😀"]],
])("%s", (_, text, expectedLines) => {
  expect(wrapText(text, 50, STYLE)).toEqual(expectedLines);
});

it("returns lines that concatenate to any text", () => {
  fc.assert(
    fc.property(userTextArbitrary, fc.integer({ min: 1, max: 200 }), (text, width) => {
      expect(wrapText(text, width, STYLE).join("")).toBe(text);
    }),
  );
});

it("collapses consecutive blank lines of a paragraph into one", () => {
  const lines = wrapParagraphs([{ text: `a${"\r\n ".repeat(500)}\nb\n`, isListItem: false }], 100);

  expect(joinLines(lines)).toMatchObject([{ text: "a\n\nb" }]);
});
