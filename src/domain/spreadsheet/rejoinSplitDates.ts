import { hasDateWord } from "./columnLabel";
import { parseDateCell } from "./dateCell";
import type { SheetRow } from "./parseCsv";

// An earlier number, such as `2000` or `2015`, is a time in.
const YEAR = /^\s*20[2-9]\d"?\s*$/;
const YEAR_OR_TIME = /^\s*\d{3,4}"?\s*$/;

/** Returns the index of a cell such as `Jan 11` that a year or a time such as `0800` follows, or -1. */
function findMonthAndDayIndex(cells: string[]): number {
  return cells.findIndex(
    (cell, index) =>
      YEAR_OR_TIME.test(cells[index + 1] ?? "") &&
      /[a-z]/i.test(cell) &&
      parseDateCell(cell, "monthFirst")?.year === null,
  );
}

/** False when the numbers after the dates are times, or are in a Year column of their own. */
function hasSplitDates(rows: SheetRow[], labels: string[]): boolean {
  const numbers = rows.flatMap(({ cells }) => {
    const index = findMonthAndDayIndex(cells);
    if (index === -1 || /year|taon/i.test(labels[index + 1] ?? "")) return [];
    return cells[index + 1] ?? [];
  });
  const years = numbers.filter((cell) => YEAR.test(cell));
  if (years.length === 0) return false;
  return years.length === numbers.length || years.some((year) => year.startsWith(" "));
}

/** Rejoins `Jan 11, 2027` or `Monday, Jan 11, 2027` that was typed without quotes, and so was split. */
export function rejoinSplitDates(rows: SheetRow[], labels: string[]): SheetRow[] {
  if (!hasSplitDates(rows, labels)) return rows;
  const dateIndex = labels.findIndex(hasDateWord);

  return rows.map((row) => {
    const index = findMonthAndDayIndex(row.cells);
    if (index === -1 || !YEAR.test(row.cells[index + 1] ?? "")) return row;
    const startIndex = dateIndex >= 0 && dateIndex === index - 1 ? dateIndex : index;
    const dateCells = row.cells.slice(startIndex, index + 2);
    const cells = [...row.cells];
    cells.splice(startIndex, dateCells.length, dateCells.join(","));
    return { ...row, cells };
  });
}
