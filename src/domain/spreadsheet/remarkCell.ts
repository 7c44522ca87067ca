// What a spreadsheet program would read as a formula, a number or a date. A leading apostrophe is
// escaped too, so that the escape can be reversed.
const REMARK_TO_ESCAPE = /^[=+\-@'\s]|^\d[\d\s.,:/%-]*$/;

// The CSV parser keeps the quotes of a cell that has a space between the delimiter and the quote.
const INDENTED_QUOTED_CELL = /^ +"([^]*)" *$/;

/** Prefixes an apostrophe where a spreadsheet program would not keep `remark` as text. */
export function escapeRemark(remark: string): string {
  return REMARK_TO_ESCAPE.test(remark) ? `'${remark}` : remark;
}

/** Removes leading whitespace and the export's escape. Keeps trailing whitespace. */
export function parseRemarkCell(cell: string): string {
  const text = (INDENTED_QUOTED_CELL.exec(cell)?.[1]?.replaceAll('""', '"') ?? cell).trimStart();
  return text.startsWith("'") && REMARK_TO_ESCAPE.test(text.slice(1)) ? text.slice(1) : text;
}
