import { addDays } from "../dates";
import { MIN_DATE } from "../limits";

export type DateOrder = "monthFirst" | "dayFirst" | "yearFirst";

/** Null is a part that the cell omits. The parts may not form a real date. */
export interface DateParts {
  year: number | null;
  month: number | null;
  day: number;
}

const MAX_CELL_LENGTH = 48;
/** The serial number that spreadsheet programs give to `MIN_DATE`. */
const MIN_DATE_SERIAL = 36526;

const MONTH_NAMES = [
  ["january", "enero"],
  ["february", "pebrero"],
  ["march", "marso"],
  ["april", "abril"],
  ["may", "mayo"],
  ["june", "hunyo"],
  ["july", "hulyo"],
  ["august", "agosto"],
  ["september", "setyembre"],
  ["october", "oktubre"],
  ["november", "nobyembre"],
  ["december", "disyembre"],
];

const WEEKDAY_NAME =
  /\b((mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|lunes|martes|miyerkules|huwebes|biyernes|sabado|linggo)\b/;
const MIDNIGHT_SUFFIX = /[t\s](0?0:00(:00(\.0+)?)?z?|12:00(:00)?\sam)$/;
/** A time, a decimal number, or a range of days such as `Jan 11-15`. */
const NOT_A_DATE = /:|^\d+[.,]\d+$|[a-z]\.? \d\d? ?[-–] ?\d\d?$|^\d\d? ?[-–] ?\d\d? [a-z]/;
const ORDINAL_NUMBER = /(\d)(st|nd|rd|th)\b/;

function createParts(year: string | undefined, month: number, day = ""): DateParts | null {
  if (!/^\d\d?$/.test(day) || !(month >= 1 && month <= 12)) return null;
  if (year === undefined) return { year: null, month, day: Number(day) };
  if (!/^(\d\d){1,2}$/.test(year)) return null;
  return { year: Number(year.padStart(4, "20")), month, day: Number(day) };
}

function parseSingleNumber(digits: string): DateParts | null {
  if (/^\d\d?$/.test(digits)) return { year: null, month: null, day: Number(digits) };
  const date = /^\d{5}$/.test(digits)
    ? addDays(MIN_DATE, Number(digits) - MIN_DATE_SERIAL)
    : digits;
  const [, year, month, day] = /^(20\d\d)-?(\d\d)-?(\d\d)$/.exec(date) ?? [];
  return createParts(year, Number(month), day);
}

/** Returns 1 to 12 for a lowercase month name or its abbreviation. */
export function parseMonthName(word: string): number | null {
  const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
  return word.length < 3 || index === -1 ? null : index + 1;
}

/** Converts a month number to its name, and returns any other `cell` unchanged. */
export function toMonthName(cell: string): string {
  return MONTH_NAMES[Number(cell) - 1]?.[0] ?? cell;
}

function parseWithMonthName(word: string, [first, second]: string[]): DateParts | null {
  const month = parseMonthName(word);
  if (month === null) return null;
  return first?.length === 4
    ? createParts(first, month, second)
    : createParts(second, month, first);
}

/**
 * Parses `2027-01-11`, `1/11/2027`, `Mon, Jan 11`, `11-Jan-27`, a serial number or a day number.
 * `order` applies only to an all-numeric date that does not start with a four-digit year.
 */
export function parseDateCell(cell: string, order: DateOrder): DateParts | null {
  const trimmedCell = cell.trim();
  if (trimmedCell.length > MAX_CELL_LENGTH) return null;
  const text = trimmedCell
    .toLowerCase()
    .replace(MIDNIGHT_SUFFIX, "")
    .replace(WEEKDAY_NAME, "")
    .replace(ORDINAL_NUMBER, "$1");
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const words: string[] = text.match(/[a-z]+/g) ?? [];
  if (NOT_A_DATE.test(text) || words.length > 1 || words.length + numbers.length > 3) return null;

  const [first = "", second, third] = numbers;
  if (words[0]) return parseWithMonthName(words[0], numbers);
  if (second === undefined) return parseSingleNumber(first);
  if (first.length === 4 || order === "yearFirst") return createParts(first, Number(second), third);
  return order === "monthFirst"
    ? createParts(third, Number(first), second)
    : createParts(third, Number(second), first);
}

/** Stricter than `parseDateCell`, for a cell in an unknown column: a day number is not a date. */
export function isEvidentDate(cell: string): boolean {
  if (!/\d/.test(cell)) return false;
  const parts = parseDateCell(cell, "monthFirst") ?? parseDateCell(cell, "dayFirst");
  return parts !== null && parts.month !== null;
}
