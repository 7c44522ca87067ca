/** Sizes in points. The stylesheet and the height estimates read the same values. */
export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
}

export const TEXT_STYLES = {
  body: { fontSize: 9, lineHeight: 11.25, isBold: false },
  name: { fontSize: 9.5, lineHeight: 12, isBold: true },
  caption: { fontSize: 7.5, lineHeight: 9.75, isBold: false },
  small: { fontSize: 6.5, lineHeight: 7.5, isBold: false },
} as const satisfies Record<string, TextStyle>;

const BOLD_WIDTH_FACTOR = 1.1;

/** Upper bounds in em for Helvetica, Arial and Roboto. The first matching pattern applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[ ijlI.,:;'!|]/, width: 0.28 },
  { pattern: /[frt()-]/, width: 0.35 },
  { pattern: /[cksvxyz]/, width: 0.53 },
  { pattern: /[abdeghnopqu\d]/, width: 0.58 },
  { pattern: /[mMW@%]/, width: 1.02 },
  { pattern: /[!-~]/, width: 0.78 },
  // Accented Latin, Greek, Cyrillic, typographic punctuation, CJK and Hangul.
  { pattern: /[\u00a0-\u052f\u2010-\u2027\u3000-\ud7af]/, width: 1.1 },
];
/** Emoji, tabs and all other scripts. */
const DEFAULT_CHARACTER_WIDTH = 1.4;

const widthByCharacter = new Map<string, number>();

function estimateWidth(text: string): number {
  let totalWidth = 0;
  for (const character of text) {
    let width = widthByCharacter.get(character);
    if (width === undefined) {
      const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
      width = match?.width ?? DEFAULT_CHARACTER_WIDTH;
      widthByCharacter.set(character, width);
    }
    totalWidth += width;
  }
  return totalWidth;
}

/**
 * Splits `text` as `white-space: pre-wrap` would in a box of `width` points. Character widths are
 * upper bounds, so a print engine needs at most this many lines. The lines concatenate to `text`.
 */
export function wrapText(text: string, width: number, style: TextStyle): string[] {
  const maxWidth = width / style.fontSize / (style.isBold ? BOLD_WIDTH_FACTOR : 1);
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;

  function endLine(): void {
    if (line) lines.push(line);
    line = "";
    lineWidth = 0;
  }

  function appendText(part: string, partWidth: number): void {
    if (lineWidth + partWidth > maxWidth) endLine();
    line += part;
    lineWidth += partWidth;
  }

  for (const word of text.match(/[^ \n]+ *| +|\n/g) ?? []) {
    const wordWidth = estimateWidth(word);
    if (word === "\n") {
      line += word;
      endLine();
    } else if (wordWidth <= maxWidth) {
      appendText(word, wordWidth);
    } else {
      endLine();
      for (const character of word) appendText(character, estimateWidth(character));
    }
  }
  endLine();
  return lines;
}

/** Blank text has the height of one line. */
export function estimateTextHeight(text: string, width: number, style: TextStyle): number {
  return Math.max(1, wrapText(text, width, style).length) * style.lineHeight;
}
