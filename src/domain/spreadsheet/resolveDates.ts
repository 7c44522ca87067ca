import { localDateSchema } from "../schemas";
import type { LocalDate, LocalMonth } from "../types";
import { parseDateCell, type DateOrder, type DateParts } from "./dateCell";

/** What the date column itself may leave open. */
export interface DateAnswers {
  order?: DateOrder;
  /** The year of the first date, when no date has one. */
  year?: number;
  /** The month of a column of day numbers, as on Form 48. */
  month?: LocalMonth;
}

/** January after August is in the next year, and December after January in the previous one. */
const NEXT_YEAR_MONTH_STEP = -7;
const PREVIOUS_YEAR_MONTH_STEP = 10;

function toValidDate(year: number, month: number, day: number): LocalDate | null {
  const date = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  return localDateSchema.safeParse(date).success ? date : null;
}

/** True when most cells are a day of the month and nothing else. */
export function isDayNumberColumn(column: (DateParts | null)[]): boolean {
  const dates = column.filter((parts) => parts !== null);
  return dates.filter(({ month }) => month === null).length > dates.length / 2;
}

/** Once the day numbers start again, the rows are in a month that nobody has named. */
function resolveDayNumbers(column: (DateParts | null)[], month = ""): (LocalDate | null)[] {
  let previousDay = 0;
  let hasRestarted = false;
  return column.map((parts) => {
    if (parts === null || parts.month !== null) return null;
    hasRestarted ||= parts.day < previousDay;
    previousDay = parts.day;
    if (hasRestarted) return null;
    return toValidDate(Number(month.slice(0, 4)), Number(month.slice(5)), parts.day);
  });
}

function getYearStep(month: number, previousMonth = month): number {
  const monthStep = month - previousMonth;
  if (monthStep <= NEXT_YEAR_MONTH_STEP) return 1;
  return monthStep >= PREVIOUS_YEAR_MONTH_STEP ? -1 : 0;
}

/** Returns the year of the column's first date, counted back from the first date that has a year. */
function findFirstYear(column: (DateParts | null)[]): number | undefined {
  let yearOffset = 0;
  let previousMonth: number | undefined;
  for (const parts of column) {
    if (!parts?.month) continue;
    yearOffset += getYearStep(parts.month, previousMonth);
    previousMonth = parts.month;
    if (parts.year !== null) return parts.year - yearOffset;
  }
  return undefined;
}

/**
 * Returns the date of each cell, or null. A date without a year continues from the date above it,
 * so `Dec 28` and `Jan 4` are a week apart.
 */
export function resolveDates(cells: string[], answers: DateAnswers): (LocalDate | null)[] {
  const column = cells.map((cell) => parseDateCell(cell, answers.order ?? "monthFirst"));
  if (isDayNumberColumn(column)) return resolveDayNumbers(column, answers.month);

  let year = findFirstYear(column) ?? answers.year;
  let previousMonth: number | undefined;
  return column.map((parts) => {
    if (!parts?.month || year === undefined) return null;
    year = parts.year ?? year + getYearStep(parts.month, previousMonth);
    previousMonth = parts.month;
    return toValidDate(year, parts.month, parts.day);
  });
}
