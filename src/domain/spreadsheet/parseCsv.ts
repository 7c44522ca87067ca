import Papa from "papaparse";

import { interpretLabel } from "./columnLabel";
import { isEvidentDate, parseDateCell } from "./dateCell";
import { unquoteIndentedCell } from "./remarkCell";
import { EXPORT_HEADER } from "./serializeCsv";
import { isBlankCell, isEvidentTime } from "./timeCell";
import { parseDayLabel } from "./valueCells";

/** Above `MAX_ENTRY_COUNT`, because a sheet also has rows for weekends, titles and totals. */
const MAX_ROW_COUNT = 10_000;
/** A date, a time in and a time out. */
export const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 100;
const MAX_CELL_COUNT = MAX_ROW_COUNT * MAX_COLUMN_COUNT;

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 40;

export interface SheetRow {
  /** Counted from 1 and including empty rows, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export type CsvProblem = { kind: "tooManyCells" } | { kind: "unclosedQuote"; rowNumber: number };

type CsvResult =
  { isValid: true; rows: SheetRow[]; delimiter: string } | { isValid: false; problem: CsvProblem };

interface Dialect {
  delimiter: string;
  newline: "\r" | "\n";
}

function isTimeSheetRow(cells: string[]): boolean {
  const isKnownCell = (cell: string): boolean =>
    isEvidentTime(cell) || isEvidentDate(cell) || interpretLabel(cell).direction !== null;
  return cells.length >= MIN_COLUMN_COUNT && cells.some(isKnownCell);
}

/** Chooses the delimiter that yields the most time sheet rows. Title rows defeat Papa's own guess. */
function detectDialect(text: string): Dialect {
  // Under a wrong delimiter the quotes are not honoured, and a pasted table in a remark would count.
  const sample = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"?/g, (quotedText) => quotedText.replace(/[\s,;|]/g, " "));
  let dialect: Dialect = { delimiter: ",", newline: "\n" };
  let maxRowCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data, meta } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
    const rowCount = data.filter(isTimeSheetRow).length;
    if (rowCount > maxRowCount) {
      maxRowCount = rowCount;
      // Splitting CRLF at its LF also reads a file that mixes the two.
      dialect = { delimiter, newline: meta.linebreak === "\r" ? "\r" : "\n" };
    }
  }
  return dialect;
}

/** Two stray quotes, such as ditto marks, are valid CSV that turns the rows between into one cell. */
function containsAnotherRow({ cells }: SheetRow, { delimiter, newline }: Dialect): boolean {
  const [, ...laterLines] = cells.join(delimiter).split(newline, MAX_ROW_COUNT);
  return laterLines.some((line) => {
    const lineCells = line.split(delimiter);
    return (
      lineCells.length >= cells.length &&
      lineCells.some(
        (cell) => parseDateCell(cell, "monthFirst") ?? parseDateCell(cell, "dayFirst"),
      ) &&
      lineCells.some((cell) => isEvidentDate(cell) || isEvidentTime(cell) || parseDayLabel(cell))
    );
  });
}

/** The export writes line breaks only in the remark, and never as its first character. */
function isExportedRow({ cells }: SheetRow): boolean {
  return !/[\r\n]/.test(cells.slice(0, -1).join()) && /^\S/.test(cells.at(-1) ?? "");
}

function findStrayQuoteRow(rows: SheetRow[], dialect: Dialect): SheetRow | undefined {
  const isExport = rows[0]?.cells.join() === EXPORT_HEADER.join();
  return rows.find((row) => containsAnotherRow(row, dialect) && !(isExport && isExportedRow(row)));
}

/** Returns the rows that are not empty. Stops early on a file over the row or column limit. */
export function parseCsv(text: string): CsvResult {
  const dialect = detectDialect(text);
  const overLimit: CsvResult = { isValid: false, problem: { kind: "tooManyCells" } };
  // Millions of delimiters or quotes in one row would stall the parser before any row limit applies.
  const isTooFrequent = (character: string): boolean =>
    text.split(character, MAX_CELL_COUNT + 1).length > MAX_CELL_COUNT;
  if ([dialect.delimiter, '"'].some(isTooFrequent)) return overLimit;

  // Fast mode splits the whole text before it applies `preview`.
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    ...dialect,
    fastMode: false,
    preview: MAX_ROW_COUNT + 1,
    transform: (cell) => unquoteIndentedCell(cell.endsWith("\r") ? cell.slice(0, -1) : cell),
  });
  const rows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => !cells.every(isBlankCell));
  const isOutsideLimits = ({ rowNumber, cells }: SheetRow): boolean =>
    rowNumber > MAX_ROW_COUNT || !cells.slice(MAX_COLUMN_COUNT).every(isBlankCell);
  if (meta.truncated || rows.some(isOutsideLimits)) return overLimit;

  // With a given delimiter and no header option, Papa reports only quote errors.
  const rowNumber = errors[0]
    ? (errors[0].row ?? 0) + 1
    : findStrayQuoteRow(rows, dialect)?.rowNumber;
  if (rowNumber) return { isValid: false, problem: { kind: "unclosedQuote", rowNumber } };
  return { isValid: true, rows, delimiter: dialect.delimiter };
}
