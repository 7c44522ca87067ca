import { getCell, type ColumnMapping } from "./columnMapping";
import type { Sheet } from "./readSheet";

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

/** Returns each row's date cell. A day number gains the values of the Month and Year columns. */
export function listDateCells(sheet: Sheet, mapping: ColumnMapping): string[] {
  const months = fillDown(sheet, /^(month|buwan)$/i);
  const years = fillDown(sheet, /^(year|taon)$/i);
  return sheet.rows.map((row, index) => {
    const cell = getCell(row, mapping, "date").trim();
    const month = months[index];
    return month && /^\d\d?$/.test(cell) ? `${cell} ${month} ${years[index] ?? ""}` : cell;
  });
}
