import { BLANK_SHIFT } from "../defaults";
import { isFutureWork } from "../entry";
import { entryDraftSchema } from "../schemas";
import { MINUTES_PER_DAY } from "../times";
import type { EntryDraft, LocalDate } from "../types";
import { getCell, type ColumnMapping, type ImportField } from "./columnMapping";
import { isEvidentDate } from "./dateCell";
import { toExcerpt } from "./excerpt";
import type { SheetRow } from "./parseCsv";
import { parseRowCells, type RowCells } from "./parseRowCells";
import type { Sheet } from "./readSheet";
import { readShift, type ShiftMark, type TimeLayout } from "./readShift";
import { isBlankCell } from "./timeCell";
import { isTotalLabel, isTotalRow } from "./totalRow";
import { isWeekendLabel, parseDayLabel, type DayLabel } from "./valueCells";

export type RowProblem =
  | { kind: "noDate" | "noMonth" | "misaligned" }
  | { kind: "noTimes" | "timeOrder" | "dayOffWithTimes" | "zeroTime" }
  | { kind: "invalidCell"; field: ImportField; value: string }
  | { kind: "duplicateDate"; otherRowNumber: number }
  /** `message` is a `ValidationCode`, or a message of zod's own. */
  | { kind: "invalidEntry"; message: string };

export interface DayReading {
  status: "day";
  draft: EntryDraft;
  marks: ShiftMark[];
  sheetMinutes: number | null;
}

/** A "skipped" row has no day in it: a heading, a total, a rest day or an unused date. */
type RowReading =
  DayReading | { status: "unreadable"; problem: RowProblem } | { status: "skipped" };

export interface RowContext extends TimeLayout {
  sheet: Sheet;
  mapping: ColumnMapping;
  today: LocalDate;
}

function rejectRow(problem: RowProblem): RowReading {
  return { status: "unreadable", problem };
}

function rejectCell(row: SheetRow, mapping: ColumnMapping, field: ImportField): RowReading {
  return rejectRow({ kind: "invalidCell", field, value: toExcerpt(getCell(row, mapping, field)) });
}

function readUndatedRow(row: SheetRow, cells: RowCells, mapping: ColumnMapping): RowReading {
  const dateCell = getCell(row, mapping, "date").trim();
  const isTotal = cells.times.length < 2 && row.cells.some(isTotalLabel);
  const label = cells.typeLabel ?? cells.timeLabel;
  const sheetMinutes = cells.sheetMinutes ?? 0;
  const hasHoursOfOneDay = sheetMinutes > 0 && sheetMinutes < MINUTES_PER_DAY;
  const resemblesDate =
    /\d[-/.]\d+[-/.]\d/.test(dateCell) ||
    isEvidentDate(dateCell) ||
    (hasHoursOfOneDay && /\d/.test(dateCell));
  const resemblesDay = cells.times.length > 0 || (label ? label !== "restDay" : resemblesDate);
  if (isTotal || !resemblesDay) return { status: "skipped" };

  if (isBlankCell(dateCell)) return rejectRow({ kind: "noDate" });
  return /^\d\d?$/.test(dateCell)
    ? rejectRow({ kind: "noMonth" })
    : rejectCell(row, mapping, "date");
}

/** A holiday outranks the "Saturday" of a weekday column. */
function findDayLabel({ cells }: SheetRow): DayLabel | null {
  const labels = cells.map(parseDayLabel).filter((label) => label !== null);
  return labels.find((label) => label !== "restDay") ?? labels[0] ?? null;
}

function validateDay(day: Omit<DayReading, "status">, today: LocalDate): RowReading {
  const message = isFutureWork(day.draft, today)
    ? "workInFuture"
    : entryDraftSchema.safeParse(day.draft).error?.issues[0]?.message;
  return message ? rejectRow({ kind: "invalidEntry", message }) : { ...day, status: "day" };
}

/** `date` is null when the row's date cell is blank or unreadable. */
export function readRow(row: SheetRow, date: LocalDate | null, context: RowContext): RowReading {
  const { sheet, mapping, today } = context;
  if (isTotalRow(row, mapping)) return { status: "skipped" };
  const cells = parseRowCells(row, sheet, mapping);
  if (date === null) return readUndatedRow(row, cells, mapping);
  if (cells.isMisaligned) return rejectRow({ kind: "misaligned" });
  if (cells.invalidField) return rejectCell(row, mapping, cells.invalidField);

  const { remark, isOvertimeApproved, sheetMinutes } = cells;
  const typeCell = getCell(row, mapping, "type");
  const hasTypeCell = !isBlankCell(typeCell);
  if (cells.times.length === 0) {
    const type = cells.typeLabel ?? cells.timeLabel ?? (sheetMinutes ? null : findDayLabel(row));
    const isUnused = type === null && !hasTypeCell && remark === "";
    if (!sheetMinutes && (type === "restDay" || isUnused)) return { status: "skipped" };
    if (type === null || type === "restDay") return rejectRow({ kind: "noTimes" });
    const draft = { date, type, shift: BLANK_SHIFT, isOvertimeApproved, remark };
    return validateDay({ draft, marks: [], sheetMinutes }, today);
  }

  const isRemarkedAbsent = !hasTypeCell && remark.toLowerCase() === "absent";
  const hasDayOffType = cells.typeLabel !== null && !isWeekendLabel(typeCell);
  if (hasDayOffType || isRemarkedAbsent) return rejectRow({ kind: "dayOffWithTimes" });
  // A zero that leaves a time unpaired may be midnight or a missed time.
  if (cells.hasZeroTime && cells.times.length % 2 === 1) return rejectRow({ kind: "zeroTime" });
  const reading = readShift(cells, context);
  if (!reading) return rejectRow({ kind: "timeOrder" });
  const draft: EntryDraft = {
    date,
    type: "work",
    shift: reading.shift,
    isOvertimeApproved,
    remark,
  };
  return validateDay({ draft, marks: reading.marks, sheetMinutes }, today);
}
