import { TIME_FIELDS, type TimeFieldName } from "../types";
import {
  getCell,
  hasSessionColumns,
  isExportMapping,
  type ColumnMapping,
  type ImportField,
} from "./columnMapping";
import type { SheetRow } from "./parseCsv";
import type { Sheet } from "./readSheet";
import type { ShiftCells } from "./readShift";
import { parseRemarkCell } from "./remarkCell";
import type { WrittenTime } from "./resolveTimes";
import { isBlankCell, isEvidentTime, isZeroCell, parseTimeCell } from "./timeCell";
import {
  parseBooleanCell,
  parseBreakCell,
  parseDayLabel,
  parseDurationCell,
  parseModeCell,
  type DayLabel,
} from "./valueCells";

/** Every mapped cell of a row but its date. */
export interface RowCells extends ShiftCells {
  /** From the type column. */
  typeLabel: DayLabel | null;
  /** From a word written in the time columns. */
  timeLabel: DayLabel | null;
  /** True when a `0` or `0:00` was left out of `times`. */
  hasZeroTime: boolean;
  isOvertimeApproved: boolean;
  /** The sheet's own total for the day. */
  sheetMinutes: number | null;
  remark: string;
  /** The first field whose cell is neither blank nor readable. */
  invalidField: ImportField | null;
  /** True when the cells may be in the wrong columns. */
  isMisaligned: boolean;
}

function isRemarkLast({ headerLength }: Sheet, mapping: ColumnMapping): boolean {
  const lastIndex = Math.max(headerLength - 1, ...Object.values(mapping));
  return headerLength > 0 && mapping.remark === lastIndex;
}

function isMisaligned({ cells }: SheetRow, sheet: Sheet, mapping: ColumnMapping): boolean {
  if (sheet.headerLength === 0) return false;
  if (!cells.slice(sheet.headerLength).every(isBlankCell)) return !isRemarkLast(sheet, mapping);
  // A missing delimiter moves the day's hours, such as `8`, into a time column.
  const lastIndex = cells.length - 1;
  return (
    lastIndex < (mapping.hours ?? 0) &&
    TIME_FIELDS.some((field) => mapping[field] === lastIndex) &&
    /^\s*\d\d?\s*$/.test(cells[lastIndex] ?? "") &&
    cells.some(isEvidentTime)
  );
}

function readRemark(row: SheetRow, sheet: Sheet, mapping: ColumnMapping): string {
  // A last remark that was typed without quotes is split at each delimiter in it.
  const endIndex = row.cells.findLastIndex((cell) => cell.trim() !== "") + 1;
  const cell = isRemarkLast(sheet, mapping)
    ? row.cells.slice(mapping.remark, endIndex).join(sheet.delimiter)
    : getCell(row, mapping, "remark");
  if (isExportMapping(mapping)) return parseRemarkCell(cell);
  return isBlankCell(cell) ? "" : parseRemarkCell(cell).trimEnd();
}

/** A zero time is an empty formula cell, unless it ends a straight shift, as in `16:00, 00:00`. */
function listPlaceholderFields(row: SheetRow, mapping: ColumnMapping): TimeFieldName[] {
  const zeroFields = TIME_FIELDS.filter((field) => isZeroCell(getCell(row, mapping, field)));
  const hasTimeIn =
    !zeroFields.includes("amIn") && parseTimeCell(getCell(row, mapping, "amIn")) !== null;
  const mayEndAtMidnight =
    !hasSessionColumns(mapping) && hasTimeIn && getCell(row, mapping, "pmOut").includes(":");
  return mayEndAtMidnight ? [] : zeroFields;
}

export function parseRowCells(row: SheetRow, sheet: Sheet, mapping: ColumnMapping): RowCells {
  const invalidFields: ImportField[] = [];
  function parseField<Value>(
    field: ImportField,
    parseCell: (cell: string) => Value | null,
  ): Value | null {
    const cell = getCell(row, mapping, field);
    if (isBlankCell(cell)) return null;
    const value = parseCell(cell);
    if (value === null && !parseDayLabel(cell)) invalidFields.push(field);
    return value;
  }

  const mode = parseField("mode", parseModeCell);
  // An exported row states its mode, and its `0:00` is midnight.
  const zeroFields = mode ? [] : listPlaceholderFields(row, mapping);
  const times: WrittenTime[] = [];
  let timeLabel: DayLabel | null = null;
  for (const field of TIME_FIELDS) {
    if (zeroFields.includes(field)) continue;
    const value = parseField(field, (cell) => parseTimeCell(cell) ?? parseDayLabel(cell));
    const isInAfternoonColumn =
      mapping.pmIn !== undefined && (field === "pmIn" || field === "pmOut");
    if (typeof value === "string") timeLabel ??= value;
    else if (value) times.push({ ...value, field, isInAfternoonColumn });
  }

  const breakLabel = sheet.columns.find(({ index }) => index === mapping.breakMinutes)?.label ?? "";
  return {
    times,
    timeLabel,
    typeLabel: parseDayLabel(getCell(row, mapping, "type")),
    hasZeroTime: zeroFields.length > 0,
    mode,
    endsNextDay: parseField("endsNextDay", parseBooleanCell),
    breakMinutes: parseField("breakMinutes", (cell) => parseBreakCell(cell, breakLabel)) ?? 0,
    isOvertimeApproved: parseField("isOvertimeApproved", parseBooleanCell) ?? false,
    sheetMinutes: parseDurationCell(getCell(row, mapping, "hours")),
    remark: readRemark(row, sheet, mapping),
    invalidField: invalidFields[0] ?? null,
    isMisaligned: isMisaligned(row, sheet, mapping),
  };
}
