import { MINUTES_PER_HOUR } from "../times";

export interface ParsedTime {
  /** Minutes since midnight, as written: `5:00` is 300. */
  minutes: number;
  /** "unstated" is an hour from 1 to 12 without AM or PM, which can be in either half of the day. */
  clock: "12-hour" | "24-hour" | "unstated";
  /** True for `07:00`, which suggests the 24-hour clock without proving it. */
  hasLeadingZero: boolean;
}

const TIME = /^(\d{1,2})(?:([:.]?)([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)?\s*([a-z][a-z.\s]{0,8})?$/;
const BLANK_CELL = /^(?:[-–—_:\s]*|n\/?a)$/i;

// "NN" and "MN" are the Philippine abbreviations of noon and midnight.
const AM_SUFFIX = /^(am?|mn|midnight)$/;
const PM_SUFFIX = /^(pm?|nn|noon)$/;
const MILITARY_SUFFIX = /^(h|hrs)$/;

/** True for an empty cell and for placeholders such as `-`, `--:--` and `N/A`. */
export function isBlankCell(cell: string): boolean {
  return BLANK_CELL.test(cell.trim());
}

/** True for `0` and `0:00`, which a formula shows for an empty time. */
export function isZeroCell(cell: string): boolean {
  return /^0+(:00)*$/.test(cell.trim());
}

/** Parses `17:00`, `17:00:00`, `5:00 PM`, `5pm`, `12 NN`, `1700H` or `5`. Drops seconds. */
export function parseTimeCell(cell: string): ParsedTime | null {
  const match = TIME.exec(cell.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, separator, minuteText, suffixText = ""] = match;
  const hour = Number(hourText);
  const suffix = suffixText.replace(/[.\s]/g, "");
  const createCell = (hourOfDay: number, clock: ParsedTime["clock"]): ParsedTime => ({
    minutes: hourOfDay * MINUTES_PER_HOUR + Number(minuteText ?? 0),
    clock,
    hasLeadingZero: match[0].startsWith("0"),
  });

  if (AM_SUFFIX.test(suffix)) return hour <= 12 ? createCell(hour % 12, "12-hour") : null;
  if (PM_SUFFIX.test(suffix)) return hour <= 23 ? createCell((hour % 12) + 12, "12-hour") : null;
  // Without AM or PM, `8.50` can be 08:50 or eight and a half hours.
  if (hour > 24 || separator === ".") return null;
  if (MILITARY_SUFFIX.test(suffix) && minuteText) return createCell(hour % 24, "24-hour");
  if (suffix !== "") return null;
  return createCell(hour % 24, hour >= 1 && hour <= 12 ? "unstated" : "24-hour");
}

/** Stricter than `parseTimeCell`, for a cell in an unknown column: a plain number is not a time. */
export function isEvidentTime(cell: string): boolean {
  return /[:a-z]/i.test(cell) && parseTimeCell(cell) !== null;
}
