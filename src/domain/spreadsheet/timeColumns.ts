import { listTimeFields, SESSION_FIELDS } from "../shift";
import { toMinutes } from "../times";
import { TIME_FIELDS } from "../types";
import type { LabelMeaning } from "./columnLabel";
import { hasSessionColumns, type ColumnMapping } from "./columnMapping";
import type { SheetColumn } from "./readSheet";
import { isEvidentTime, parseTimeCell } from "./timeCell";
import { parseDayLabel } from "./valueCells";

export type LabelledColumn = SheetColumn & LabelMeaning;

const SAMPLE_VALUE_COUNT = 30;
/** Under "Lunch", an earlier value is the length of the break, and a later one is when it starts. */
const EARLIEST_LUNCH_START = toMinutes("10:00");

/** Tests the first values of a column, apart from words such as "Holiday". */
export function hasMostly({ values }: SheetColumn, isMatch: (cell: string) => boolean): boolean {
  const sample = values.slice(0, SAMPLE_VALUE_COUNT).filter((cell) => !parseDayLabel(cell));
  return sample.filter(isMatch).length > sample.length / 2;
}

function isLunchTime(cell: string): boolean {
  return isEvidentTime(cell) && (parseTimeCell(cell)?.minutes ?? 0) >= EARLIEST_LUNCH_START;
}

/** True for times of day, but not for durations such as a total of `8:00`. */
export function isTimeColumn(column: LabelledColumn): boolean {
  const { label, field, direction, session, values } = column;
  if (field === "breakMinutes") return hasMostly(column, isLunchTime);
  if (field !== null || /late|tard|undertime/i.test(label)) return false;
  if (direction === null && session !== "lunch") return hasMostly(column, isEvidentTime);
  // The values decide too, because "Assigned to" also names a direction.
  return values.some((cell) => /^\s*\d/.test(cell)) || values.every(parseDayLabel);
}

function mapByLabel(columns: LabelledColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const hasSessions = columns.length > 2 || columns.every(({ session }) => session !== null);
  const isUnmapped = ({ index }: SheetColumn): boolean => !Object.values(mapping).includes(index);

  for (const { name, inField, outField } of SESSION_FIELDS[hasSessions ? "split" : "straight"]) {
    for (const field of [inField, outField]) {
      const candidates = columns
        .filter(({ direction }) => direction === (field === inField ? "in" : "out"))
        .filter(isUnmapped);
      const column =
        candidates.find(({ session }) => session === name) ??
        candidates.find(({ session }) => session === null || !hasSessions);
      if (column) mapping[field] = column.index;
    }
  }
  return mapping;
}

/** Adds the two columns that are labelled as lunch, or that lie between the time in and out. */
function addLunchColumns(mapping: ColumnMapping, columns: LabelledColumn[]): ColumnMapping {
  const { amIn, pmOut } = mapping;
  if (amIn === undefined || pmOut === undefined || hasSessionColumns(mapping)) return mapping;
  const [left, right] = columns.filter(
    ({ index, session }) => session === "lunch" || (index > amIn && index < pmOut),
  );
  if (!left || !right) return mapping;
  const [lunchOut, lunchIn] = amIn < pmOut ? [left, right] : [right, left];
  return { ...mapping, amOut: lunchOut.index, pmIn: lunchIn.index };
}

function mapByPosition(columns: SheetColumn[]): ColumnMapping {
  const fields = listTimeFields(columns.length >= TIME_FIELDS.length ? "split" : "straight");
  return Object.fromEntries(
    columns.slice(0, fields.length).map(({ index }, position) => [fields[position], index]),
  );
}

/** Maps the time fields by their labels or, where no labels say "in" and "out", from left to right. */
export function suggestTimeColumns(columns: LabelledColumn[]): ColumnMapping {
  const timeColumns = columns.filter(isTimeColumn).filter(({ session }) => session !== "overtime");
  const directedColumns = timeColumns.filter(({ direction }) => direction !== null);
  if (directedColumns.length < 2) return mapByPosition(timeColumns);
  return addLunchColumns(mapByLabel(directedColumns), timeColumns);
}
