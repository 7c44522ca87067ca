import { TIME_FIELDS } from "../types";
import type { SheetRow } from "./parseCsv";
import { isBlankCell } from "./timeCell";

export const MAIN_FIELDS = ["date", ...TIME_FIELDS] as const;
/** "hours" is the sheet's own total for the day. It is compared with the times, and never saved. */
export const OPTIONAL_FIELDS = [
  "remark",
  "hours",
  "breakMinutes",
  "type",
  "mode",
  "endsNextDay",
  "isOvertimeApproved",
] as const;

export type ImportField = (typeof MAIN_FIELDS)[number] | (typeof OPTIONAL_FIELDS)[number];

/** The column index of each field that the sheet has. A plain time in and out are `amIn` and `pmOut`. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

const VALID_TIME_FIELD_SETS = ["amIn pmOut", "amIn amOut", "pmIn pmOut", "amIn amOut pmIn pmOut"];

export function findMappingProblem(mapping: ColumnMapping): "noDate" | "unpairedTimes" | null {
  if (mapping.date === undefined) return "noDate";
  const timeFields = TIME_FIELDS.filter((field) => mapping[field] !== undefined);
  return VALID_TIME_FIELD_SETS.includes(timeFields.join(" ")) ? null : "unpairedTimes";
}

/** False for a sheet with only a time in and a time out, whose days are straight shifts. */
export function hasSessionColumns(mapping: ColumnMapping): boolean {
  return mapping.amOut !== undefined || mapping.pmIn !== undefined;
}

/** True for the columns of an export, whose remarks must come back exactly. */
export function isExportMapping({ mode, endsNextDay, remark }: ColumnMapping): boolean {
  return mode !== undefined && endsNextDay !== undefined && remark !== undefined;
}

/** Takes the column away from any other field. A null `columnIndex` unmaps `field`. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherFields: ColumnMapping = Object.fromEntries(
    Object.entries(mapping).filter(([name, index]) => name !== field && index !== columnIndex),
  );
  return columnIndex === null ? otherFields : { ...otherFields, [field]: columnIndex };
}

/** Returns "" for a field that is not mapped, and for a row that ends before its column. */
export function getCell({ cells }: SheetRow, mapping: ColumnMapping, field: ImportField): string {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "");
}

/** Returns the cells of the time columns that are not blank, in field order. */
export function listTimeCells(row: SheetRow, mapping: ColumnMapping): string[] {
  return TIME_FIELDS.map((field) => getCell(row, mapping, field)).filter(
    (cell) => !isBlankCell(cell),
  );
}
