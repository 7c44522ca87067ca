import { parseMonthName } from "./dateCell";

// A leading apostrophe is escaped too, so that the escape can be reversed.
const FORMULA_OR_BOOLEAN = /^[=+\-@'\s]|^(true|false)\s*$/i;
/** The letters in `5 PM`, `1e5` and `2027-01-11T08:00`. */
const VALUE_WORD = /^([ap]m?|e|t)$/;
const INDENTED_QUOTED_CELL = /^ +"([^]*)" *$/;

/** True for what a spreadsheet program may read as a formula, a boolean, a number, a date or a time. */
function needsEscape(remark: string): boolean {
  if (FORMULA_OR_BOOLEAN.test(remark)) return true;
  if (!/\d/.test(remark)) return false;
  const words: string[] = remark.toLowerCase().match(/[a-z]+/g) ?? [];
  return words.every((word) => VALUE_WORD.test(word) || parseMonthName(word) !== null);
}

/** Prefixes an apostrophe where a spreadsheet program would not keep `remark` as text. */
export function escapeRemark(remark: string): string {
  return needsEscape(remark) ? `'${remark}` : remark;
}

/** The CSV parser keeps the quotes of a cell that has a space between the delimiter and the quote. */
export function unquoteIndentedCell(cell: string): string {
  const text = INDENTED_QUOTED_CELL.exec(cell)?.[1];
  return text === undefined ? cell : ` ${text.replaceAll('""', '"')}`;
}

/** Removes leading whitespace and the export's escape. Keeps trailing whitespace. */
export function parseRemarkCell(cell: string): string {
  const text = unquoteIndentedCell(cell).trimStart();
  return text.startsWith("'") && needsEscape(text.slice(1)) ? text.slice(1) : text;
}
