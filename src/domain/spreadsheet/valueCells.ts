import { convertHoursToMinutes } from "../times";
import { SHIFT_MODES, type ShiftMode } from "../types";

/** What a sheet writes instead of times. A rest day gets no entry. */
export type DayLabel = "holiday" | "absent" | "restDay";

// Matched against the letters alone, because forms spread a word out: "H O L I D A Y".
const DAY_LABEL_PATTERNS: [DayLabel, RegExp][] = [
  ["absent", /absent|liban|^(on|sick|vacation|emergency)?leave$|^sick$|^excused$/],
  ["holiday", /holiday|pistaopisyal/],
  [
    "restDay",
    /^(sat(urday)?|sun(day)?|sabado|linggo|weekend|restday|(day)?off|no(duty|ojt|work)|walangpasok)$/,
  ],
];

const CLOCK_DURATION = /^(\d{1,2}):([0-5]\d)(?::00)?$/;
const DURATION_WITH_UNITS = /^(?:(\d+(?:\.\d+)?)h(?:(?:ou)?rs?)?)?(?:(\d+)m(?:in(?:ute)?s?)?)?$/;
const PLAIN_NUMBER = /^\d+(\.\d+)?$/;
/** Nobody logs a break of under 5 minutes, or of 5 hours or more. */
const MIN_UNLABELLED_BREAK_MINUTES = 5;

export function parseDayLabel(cell: string): DayLabel | null {
  const letters = cell.toLowerCase().replace(/[^a-z]+/g, "");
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
