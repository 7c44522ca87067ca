import type { DateRange, LocalDate } from "../types";
import { type ColumnMapping } from "./columnMapping";
import { parseDateCell, type DateOrder, type DateParts } from "./dateCell";
import { toExcerpt } from "./excerpt";
import { listDateCells } from "./listDateCells";
import type { Sheet } from "./readSheet";
import { isDayNumberColumn, resolveDates, type DateAnswers } from "./resolveDates";

export interface DateColumn {
  /** One for each row of the sheet. */
  cells: string[];
  /** The orders that the column allows. With more than one, the user must choose. */
  orders: DateOrder[];
  /** The part that the user must supply. */
  missingPart: "year" | "month" | null;
  /** A cell to quote in a question: one that shows the ambiguity, if there is any. */
  example: string;
}

type Reading = (DateParts | null)[];

function countYears(reading: Reading): number {
  return new Set(reading.flatMap((parts) => parts?.year ?? [])).size;
}

/** True when `reading` has a date for a cell that `otherReading` cannot read. */
function hasExclusiveDate(reading: Reading, otherReading: Reading): boolean {
  return reading.some((parts, index) => parts !== null && parts.day <= 31 && !otherReading[index]);
}

/** Finds what the whole column settles: one `1/13/2027` makes every date month first. */
export function inspectDateColumn(sheet: Sheet, mapping: ColumnMapping): DateColumn {
  const cells = listDateCells(sheet, mapping);
  const readColumn = (order: DateOrder): Reading => cells.map((cell) => parseDateCell(cell, order));
  const monthFirst = readColumn("monthFirst");
  const dayFirst = readColumn("dayFirst");
  const yearFirst = readColumn("yearFirst");
  const yearLast = monthFirst.map((parts, index) => parts ?? dayFirst[index] ?? null);

  const ambiguousCell = cells.find((_, index) => monthFirst[index]?.day !== dayFirst[index]?.day);
  const needsMonthFirst = hasExclusiveDate(monthFirst, dayFirst);
  const needsDayFirst = hasExclusiveDate(dayFirst, monthFirst);
  const orders: DateOrder[] = [];
  if (needsMonthFirst || !needsDayFirst) orders.push("monthFirst");
  if (needsDayFirst || (!needsMonthFirst && ambiguousCell)) orders.push("dayFirst");
  // With the year last, `27-01-11` and `27-01-12` would be a year apart.
  if (!hasExclusiveDate(yearLast, yearFirst) && countYears(yearFirst) < countYears(yearLast)) {
    orders.push("yearFirst");
  }

  const firstDateCell = cells.find((_, index) => yearLast[index]);
  const example = toExcerpt((orders.length > 1 ? ambiguousCell : firstDateCell) ?? "");
  if (isDayNumberColumn(yearLast)) return { cells, orders, example, missingPart: "month" };
  const isYearMissing = firstDateCell !== undefined && countYears(yearLast) === 0;
  return { cells, orders, example, missingPart: isYearMissing ? "year" : null };
}

/** True while the column leaves something open that `answers` does not supply. */
export function needsAnswer({ orders, missingPart }: DateColumn, answers: DateAnswers): boolean {
  const needsOrder = orders.length > 1 && answers.order === undefined;
  return needsOrder || (missingPart !== null && answers[missingPart] === undefined);
}

/** Returns the date of each row, or null. */
export function readDateColumn(column: DateColumn, answers: DateAnswers): (LocalDate | null)[] {
  return resolveDates(column.cells, { ...answers, order: answers.order ?? column.orders[0] });
}

/** Returns the earliest and the latest date that `answers` would give, to show beside a choice. */
export function findDateSpan(column: DateColumn, answers: DateAnswers): DateRange | null {
  const dates = readDateColumn(column, answers)
    .filter((date) => date !== null)
    .sort();
  const [from] = dates;
  return from ? { from, to: dates.at(-1) ?? from } : null;
}
