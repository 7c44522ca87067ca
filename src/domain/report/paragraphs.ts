import { TEXT_STYLES, wrapText } from "./textLayout";

/** A remark, or a note as a list item. */
export interface Paragraph {
  text: string;
  isListItem: boolean;
}

/** One or more consecutive lines of a paragraph. */
export interface TextFragment extends Paragraph {
  startsParagraph: boolean;
}

/** Collapses consecutive blank lines, which could otherwise fill whole pages. */
function normalizeLineBreaks(text: string): string {
  return text
    .trim()
    .replace(/\r\n?/g, "\n")
    .replace(/\n\s*\n/g, "\n\n");
}

/** Returns one fragment for each line of body text. A blank paragraph has none. */
export function wrapParagraphs(paragraphs: readonly Paragraph[], width: number): TextFragment[] {
  return paragraphs.flatMap(({ text, isListItem }) =>
    wrapText(normalizeLineBreaks(text), width, TEXT_STYLES.body).map((line, index) => ({
      text: line,
      isListItem,
      startsParagraph: index === 0,
    })),
  );
}

/** Joins the lines of each paragraph again, so that the print engine chooses the line breaks. */
export function joinLines(lines: readonly TextFragment[]): TextFragment[] {
  const fragments: TextFragment[] = [];
  for (const line of lines) {
    const previous = fragments.at(-1);
    if (previous && !line.startsParagraph) previous.text += line.text;
    else fragments.push({ ...line });
  }
  return fragments;
}
