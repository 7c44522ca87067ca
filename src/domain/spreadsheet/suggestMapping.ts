import { hasDateWord, interpretLabel } from "./columnLabel";
import {
  assignColumn,
  OPTIONAL_FIELDS,
  type ColumnMapping,
  type ImportField,
} from "./columnMapping";
import { isEvidentDate } from "./dateCell";
import { MIN_COLUMN_COUNT } from "./parseCsv";
import type { Sheet, SheetColumn } from "./readSheet";
import { parseTimeCell } from "./timeCell";
import { hasMostly, isTimeColumn, suggestTimeColumns, type LabelledColumn } from "./timeColumns";
import { parseModeCell } from "./valueCells";

function labelColumns({ columns }: Sheet): LabelledColumn[] {
  return columns.map((column) => ({ ...column, ...interpretLabel(column.label) }));
}

/** A repeated date label starts another table, whose times belong to other dates. */
function takeFirstTable(columns: LabelledColumn[]): LabelledColumn[] {
  const labels = columns.map(({ label }) => label);
  const endIndex = columns.findIndex(
    ({ field, label }, position) => field === "date" && labels.indexOf(label) < position,
  );
  return endIndex >= MIN_COLUMN_COUNT ? columns.slice(0, endIndex) : columns;
}

function findDateColumn(columns: LabelledColumn[]): SheetColumn | undefined {
  const labelledColumns = columns.filter(({ field }) => field === "date");
  return (
    labelledColumns.find(({ values }) => values.some(isEvidentDate)) ??
    columns.find((column) => hasMostly(column, isEvidentDate)) ??
    labelledColumns.find(({ label }) => hasDateWord(label)) ??
    labelledColumns[0]
  );
}

function canHoldField(column: LabelledColumn, field: ImportField): boolean {
  if (column.field !== field || isTimeColumn(column)) return false;
  // Other sheets use "Mode" for on-site or remote work.
  if (field === "mode") return column.values.length === 0 || column.values.some(parseModeCell);
  if (field !== "hours") return true;
  return column.session === null && !/remain|left|cumul|running|late|under/i.test(column.label);
}

/** Suggests columns by their labels, and the date and times by their values where labels fail. */
export function suggestMapping(sheet: Sheet): ColumnMapping {
  const columns = takeFirstTable(labelColumns(sheet));
  const mapping = suggestTimeColumns(columns);
  for (const field of OPTIONAL_FIELDS) {
    const candidates = columns.filter((column) => canHoldField(column, field));
    const column = candidates.find(({ values }) => values.length > 0) ?? candidates[0];
    if (column) mapping[field] = column.index;
  }
  return assignColumn(mapping, "date", findDateColumn(columns)?.index ?? null);
}

/** Returns the columns whose times the import would leave out, such as an overtime session. */
export function listUnmappedTimeColumns(sheet: Sheet, mapping: ColumnMapping): SheetColumn[] {
  return labelColumns(sheet)
    .filter(({ index }) => !Object.values(mapping).includes(index))
    .filter((column) => isTimeColumn(column) && column.values.some(parseTimeCell));
}
