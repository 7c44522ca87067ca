const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d{1,2})?$/;
const DECIMAL_NUMBER = /^\d+([.,]\d{1,2})?$/;

/**
 * Parses typed hours: `486`, `486.5`, `486,5` or `1,200`. Returns NaN for any other text, which a
 * number schema rejects. `1.200` is NaN because its separator is ambiguous.
 */
export function parseHoursText(text: string): number {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER.test(trimmedText)) return Number(trimmedText.replaceAll(",", ""));
  if (DECIMAL_NUMBER.test(trimmedText)) return Number(trimmedText.replace(",", "."));
  return NaN;
}
