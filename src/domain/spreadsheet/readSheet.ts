import { toExcerpt } from "./excerpt";
import { findHeader } from "./findHeader";
import { MIN_COLUMN_COUNT, parseCsv, type CsvProblem, type SheetRow } from "./parseCsv";
import { rejoinSplitDates } from "./rejoinSplitDates";
import { isBlankCell } from "./timeCell";

export interface SheetColumn {
  index: number;
  /** Empty when the header has none for this column. */
  label: string;
  /** The cells under the header that are not blank. */
  values: string[];
}

export interface Sheet {
  delimiter: string;
  /** The number of cells in the header, or 0 without a header. */
  headerLength: number;
  /** Only the columns that have a label or a value. */
  columns: SheetColumn[];
  /** The rows above the header. */
  titleRows: SheetRow[];
  rows: SheetRow[];
}

export type SheetProblem = CsvProblem | { kind: "workbook" | "notUtf8" | "empty" | "notTable" };

type SheetResult = { isValid: true; sheet: Sheet } | { isValid: false; problem: SheetProblem };

const WORKBOOK_EXTENSION = /\.(xls[xmb]?|numbers|ods)$/i;

/** Decoding other bytes as UTF-8 leaves replacement characters or NULs, and no byte-order mark. */
function isMisdecoded(text: string): boolean {
  return !text.startsWith("\uFEFF") && (text.includes("\uFFFD") || text.includes("\0"));
}

function listColumns(labels: string[], rows: SheetRow[]): SheetColumn[] {
  const lastIndex = [labels, ...rows.map(({ cells }) => cells)].reduce(
    (maxIndex, cells) =>
      Math.max(
        maxIndex,
        cells.findLastIndex((cell) => !isBlankCell(cell)),
      ),
    -1,
  );
  return Array.from({ length: lastIndex + 1 }, (_, index) => ({
    index,
    label: toExcerpt(labels[index] ?? ""),
    values: rows.map(({ cells }) => cells[index] ?? "").filter((cell) => !isBlankCell(cell)),
  })).filter(({ label, values }) => label !== "" || values.length > 0);
}

/** Splits a picked file into title rows, labelled columns and data rows. */
export function readSheet({ name, text }: { name: string; text: string }): SheetResult {
  if (WORKBOOK_EXTENSION.test(name)) return { isValid: false, problem: { kind: "workbook" } };
  if (isMisdecoded(text)) return { isValid: false, problem: { kind: "notUtf8" } };
  const csv = parseCsv(text);
  if (!csv.isValid) return csv;

  const { delimiter } = csv;
  const header = findHeader(csv.rows);
  const titleRows = csv.rows.filter((row) => row.rowNumber < (header.rows[0]?.rowNumber ?? 0));
  const dataRows = csv.rows.filter((row) => row.rowNumber > (header.rows.at(-1)?.rowNumber ?? 0));
  if (dataRows.length === 0) return { isValid: false, problem: { kind: "empty" } };

  const rows = delimiter === "," ? rejoinSplitDates(dataRows, header.labels) : dataRows;
  const columns = listColumns(header.labels, rows);
  if (columns.length < MIN_COLUMN_COUNT) return { isValid: false, problem: { kind: "notTable" } };
  const headerLength = header.labels.length;
  return { isValid: true, sheet: { delimiter, headerLength, columns, titleRows, rows } };
}
