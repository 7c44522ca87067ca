import { getCell, type ColumnMapping } from "./columnMapping";
import { isEvidentDate, parseDateCell, parseMonthName, toMonthName } from "./dateCell";
import type { SheetRow } from "./parseCsv";
import type { Sheet } from "./readSheet";
import { isTotalRow } from "./totalRow";

/** Returns a column's cells, with each blank taking the value above it, as under a merged cell. */
function fillDown({ columns, rows }: Sheet, labelPattern: RegExp): string[] {
  const column = columns.find(({ label }) => labelPattern.test(label));
  if (!column) return [];
  let value = "";
  return rows.map(({ cells }) => {
    value = cells[column.index]?.trim() || value;
    return value;
  });
}

function hasMonthName({ cells }: SheetRow): boolean {
  const words = cells.flatMap((cell) => cell.toLowerCase().split(/[^a-z]+/));
  return words.some(parseMonthName);
}

/**
 * Returns each row's date cell. A day number gains the values of the Month and Year columns.
 * The cell is "" for a total, and for a day number under the heading of a later month.
 */
export function listDateCells(sheet: Sheet, mapping: ColumnMapping): string[] {
  const months = fillDown(sheet, /^(month|buwan)$/i);
  const years = fillDown(sheet, /^(year|taon)$/i);
  let hasDayNumberAbove = false;
  let isInLaterMonth = false;
  return sheet.rows.map((row, index) => {
    if (isTotalRow(row, mapping)) return "";
    const cell = getCell(row, mapping, "date").trim();
    const isDayNumber = parseDateCell(cell, "monthFirst")?.month === null;
    if (!isDayNumber) {
      isInLaterMonth ||= hasDayNumberAbove && !isEvidentDate(cell) && hasMonthName(row);
      return cell;
    }
    hasDayNumberAbove = true;
    const month = months[index];
    if (month) return `${cell} ${toMonthName(month)} ${years[index] ?? ""}`;
    return isInLaterMonth ? "" : cell;
  });
}
