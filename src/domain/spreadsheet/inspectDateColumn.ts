import { toDayjs } from "../dates";
import type { DateRange, LocalDate } from "../types";
import { getCell, listTimeCells, type ColumnMapping } from "./columnMapping";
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

type OrderedCells = Pick<DateColumn, "cells" | "orders">;
type Reading = (DateParts | null)[];

/** An order is doubtful when its dates span this many times as long as in the other order. */
const DOUBTFUL_SPAN_RATIO = 3;
/** Any year serves to measure the span of dates that have none. */
const SPAN_YEAR = 2024;

function readCells(cells: string[], order: DateOrder): Reading {
  return cells.map((cell) => parseDateCell(cell, order));
}

function countYears(reading: Reading): number {
  return new Set(reading.flatMap((parts) => parts?.year ?? [])).size;
}

/** True when `reading` has a date for a cell that `otherReading` cannot read. */
function hasExclusiveDate(reading: Reading, otherReading: Reading): boolean {
  return reading.some((parts, index) => parts !== null && parts.day <= 31 && !otherReading[index]);
}

function countSpanDays(cells: string[], order: DateOrder): number {
  const span = findDateSpan({ cells, orders: [order] }, { year: SPAN_YEAR });
  return span ? toDayjs(span.to).diff(toDayjs(span.from), "day") : 0;
}

/** Returns the only order that reads all of `cells`, unless a typo may be its evidence. */
function findEvidentOrder(cells: string[]): DateOrder | null {
  const monthFirst = readCells(cells, "monthFirst");
  const dayFirst = readCells(cells, "dayFirst");
  const needsMonthFirst = hasExclusiveDate(monthFirst, dayFirst);
  if (needsMonthFirst === hasExclusiveDate(dayFirst, monthFirst)) return null;

  const order = needsMonthFirst ? "monthFirst" : "dayFirst";
  const otherOrder = needsMonthFirst ? "dayFirst" : "monthFirst";
  const sharedCells = cells.filter((_, index) => monthFirst[index] && dayFirst[index]);
  const maxSpanDays = countSpanDays(sharedCells, otherOrder) * DOUBTFUL_SPAN_RATIO;
  return countSpanDays(sharedCells, order) > maxSpanDays ? null : order;
}

/** Finds what the whole column settles: a day dated `1/13/2027` makes every date month first. */
export function inspectDateColumn(sheet: Sheet, mapping: ColumnMapping): DateColumn {
  const cells = listDateCells(sheet, mapping);
  const monthFirst = readCells(cells, "monthFirst");
  const dayFirst = readCells(cells, "dayFirst");
  const yearFirst = readCells(cells, "yearFirst");
  const yearLast = monthFirst.map((parts, index) => parts ?? dayFirst[index] ?? null);

  const ambiguousCell = cells.find((_, index) => monthFirst[index]?.day !== dayFirst[index]?.day);
  const isDayRow = sheet.rows.map(
    (row) => listTimeCells(row, mapping).length > 0 || getCell(row, mapping, "type") !== "",
  );
  const order = ambiguousCell
    ? findEvidentOrder(cells.filter((_, index) => isDayRow[index]))
    : "monthFirst";
  const orders: DateOrder[] = order ? [order] : ["monthFirst", "dayFirst"];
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
export function readDateColumn(column: OrderedCells, answers: DateAnswers): (LocalDate | null)[] {
  return resolveDates(column.cells, { ...answers, order: answers.order ?? column.orders[0] });
}

/** Returns the earliest and the latest date that `answers` would give, to show beside a choice. */
export function findDateSpan(column: OrderedCells, answers: DateAnswers): DateRange | null {
  const dates = readDateColumn(column, answers)
    .filter((date) => date !== null)
    .sort();
  const [from] = dates;
  return from ? { from, to: dates.at(-1) ?? from } : null;
}
