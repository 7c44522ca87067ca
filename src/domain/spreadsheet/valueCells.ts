import { convertHoursToMinutes } from "../times";
import { SHIFT_MODES, type ShiftMode } from "../types";

/** What a sheet writes instead of times. A rest day gets no entry. */
export type DayLabel = "holiday" | "absent" | "restDay";

const WEEKEND_LABEL = /^(sat(urday)?|sun(day)?|sabado|linggo|weekend)$/;
const DAY_LABEL_PATTERNS: [DayLabel, RegExp][] = [
  ["absent", /^(absent|(naka)?liban|lumiban|(on)?(sick|vacation|emergency)?leave|sick|excused)$/],
  ["holiday", /^((regular|special|legal|national|local|public|nonworking)*holiday|pistaopisyal)$/],
  ["restDay", /^(restday|(day)?off|no(duty|ojt|work)|walangpasok)$/],
  ["restDay", WEEKEND_LABEL],
];
/** Starts the reason in "Absent (fever)" or "Holiday - Rizal Day". */
const REASON_SEPARATOR = /\b ?[(,:;]| [-–—] /;

const CLOCK_DURATION = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const DURATION_WITH_UNITS = /^(?:(\d+(?:\.\d+)?)h(?:(?:ou)?rs?)?)?(?:(\d+)m(?:in(?:ute)?s?)?)?$/;
const PLAIN_NUMBER = /^\d+(\.\d+)?$/;
/** Nobody logs a break of under 5 minutes, or of 5 hours or more. */
const MIN_UNLABELLED_BREAK_MINUTES = 5;

/** Keeps only letters, because forms spread a word out: "H O L I D A Y". */
function toLabelLetters(cell: string): string {
  const [label = ""] = cell.split(REASON_SEPARATOR, 1);
  return label.toLowerCase().replace(/[^a-z]+/g, "");
}

/** A weekend is a rest day only in a row without times. */
export function isWeekendLabel(cell: string): boolean {
  return WEEKEND_LABEL.test(toLabelLetters(cell));
}

export function parseDayLabel(cell: string): DayLabel | null {
  const letters = toLabelLetters(cell);
  return DAY_LABEL_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null;
}

export function parseModeCell(cell: string): ShiftMode | null {
  return SHIFT_MODES.find((mode) => mode === cell.trim().toLowerCase()) ?? null;
}

export function parseBooleanCell(cell: string): boolean | null {
  if (/^(yes|y|true|1|oo)$/i.test(cell.trim())) return true;
  return /^(no|n|false|0|hindi)$/i.test(cell.trim()) ? false : null;
}

/** Parses `1:30`, `1h 30m`, `90 mins` or `1.5` into minutes. A plain number is hours. */
export function parseDurationCell(cell: string): number | null {
  const text = cell.toLowerCase().replace(/\s+/g, "").replace(",", ".");
  if (PLAIN_NUMBER.test(text)) return convertHoursToMinutes(Number(text));
  const match = CLOCK_DURATION.exec(text) ?? DURATION_WITH_UNITS.exec(text);
  if (!match || text === "") return null;
  return convertHoursToMinutes(Number(match[1] ?? 0)) + Number(match[2] ?? 0);
}

/** A plain number takes its unit from `columnLabel`, or else from its size: `1` is an hour, `60` too. */
export function parseBreakCell(cell: string, columnLabel: string): number | null {
  const text = cell.trim().replace(",", ".");
  if (!PLAIN_NUMBER.test(text) || /hour|hr|oras/i.test(columnLabel)) return parseDurationCell(text);
  const isMinutes = /min/i.test(columnLabel) || Number(text) >= MIN_UNLABELLED_BREAK_MINUTES;
  return isMinutes ? Math.round(Number(text)) : parseDurationCell(text);
}
