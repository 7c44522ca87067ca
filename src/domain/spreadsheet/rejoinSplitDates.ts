import { hasDateWord } from "./columnLabel";
import { parseDateCell } from "./dateCell";
import type { SheetRow } from "./parseCsv";

const YEAR = /^\s*20\d\d\s*$/;
const MILITARY_TIME = /^\s*\d{3,4}\s*$/;

/** Returns the index of a cell such as `Jan 11` that its year follows, or -1. */
function findMonthAndDayIndex(cells: string[]): number {
  return cells.findIndex(
    (cell, index) =>
      YEAR.test(cells[index + 1] ?? "") &&
      // Times come in pairs, so in `Jan 11,2000,0600` the number is a time in.
      cells.slice(index + 2, index + 4).filter((laterCell) => MILITARY_TIME.test(laterCell))
        .length %
        2 ===
        0 &&
      /[a-z]/i.test(cell) &&
      parseDateCell(cell, "monthFirst")?.year === null,
  );
}

/** Rejoins `Jan 11, 2027` or `Monday, Jan 11, 2027` that was typed without quotes, and so was split. */
export function rejoinSplitDates(rows: SheetRow[], labels: string[]): SheetRow[] {
  if (labels.some((label) => /year|taon/i.test(label))) return rows;
  const dateIndex = labels.findIndex(hasDateWord);

  return rows.map((row) => {
    const index = findMonthAndDayIndex(row.cells);
    if (index === -1) return row;
    const startIndex = dateIndex >= 0 && dateIndex === index - 1 ? dateIndex : index;
    const dateCells = row.cells.slice(startIndex, index + 2);
    const cells = [...row.cells];
    cells.splice(startIndex, dateCells.length, dateCells.join(","));
    return { ...row, cells };
  });
}
