import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinutes } from "./times";
import {
  TIME_FIELDS,
  type ClockTime,
  type Shift,
  type ShiftMode,
  type TimeFieldName,
} from "./types";

/** Longer than almost any real training day. */
export const LONG_DAY_MINUTES = 14 * MINUTES_PER_HOUR;

export interface SessionFields {
  name: "morning" | "afternoon" | "shift";
  inField: TimeFieldName;
  outField: TimeFieldName;
}

/** The sessions of each mode, in order, with the fields that store their times. */
export const SESSION_FIELDS: Record<ShiftMode, readonly SessionFields[]> = {
  split: [
    { name: "morning", inField: "amIn", outField: "amOut" },
    { name: "afternoon", inField: "pmIn", outField: "pmOut" },
  ],
  straight: [{ name: "shift", inField: "amIn", outField: "pmOut" }],
};

/** Minutes since midnight of the shift's date. A value over 1,440 is on the next day. */
export interface Interval {
  start: number;
  end: number;
}

/** Copies only the shift fields of an entry or a schedule. */
export function extractShift(source: Shift): Shift {
  const { mode, amIn, amOut, pmIn, pmOut, endsNextDay, breakMinutes } = source;
  return { mode, amIn, amOut, pmIn, pmOut, endsNextDay, breakMinutes };
}

/** Returns the times that are not blank, in field order. */
export function listRecordedTimes(shift: Shift): ClockTime[] {
  return TIME_FIELDS.map((field) => shift[field]).filter((time) => time !== null);
}

/** Returns null when either time of the session is blank. */
export function getSessionInterval(shift: Shift, session: SessionFields): Interval | null {
  const timeIn = shift[session.inField];
  const timeOut = shift[session.outField];
  if (timeIn === null || timeOut === null) return null;
  const dayOffset = shift.endsNextDay ? MINUTES_PER_DAY : 0;
  return { start: toMinutes(timeIn), end: toMinutes(timeOut) + dayOffset };
}

/** Returns the sessions that have both times, in order. */
export function listSessionIntervals(shift: Shift): Interval[] {
  return SESSION_FIELDS[shift.mode]
    .map((session) => getSessionInterval(shift, session))
    .filter((interval) => interval !== null);
}

/** Returns the blank field of each session that has exactly one time. */
export function listUnpairedBlankFields(shift: Shift): TimeFieldName[] {
  return SESSION_FIELDS[shift.mode]
    .filter(({ inField, outField }) => (shift[inField] === null) !== (shift[outField] === null))
    .map(({ inField, outField }) => (shift[inField] === null ? inField : outField));
}

/** A session with a blank time counts 0, as does one whose time out precedes its time in. */
export function calculateSessionMinutes(shift: Shift, session: SessionFields): number {
  const interval = getSessionInterval(shift, session);
  return interval ? Math.max(0, interval.end - interval.start - shift.breakMinutes) : 0;
}

export function calculateWorkedMinutes(shift: Shift): number {
  return SESSION_FIELDS[shift.mode].reduce(
    (total, session) => total + calculateSessionMinutes(shift, session),
    0,
  );
}

/** Returns the middle of the afternoon in minutes since midnight, or null if there is no afternoon. */
export function getAfternoonMiddle({ pmIn, pmOut }: Shift): number | null {
  return pmIn === null || pmOut === null ? null : (toMinutes(pmIn) + toMinutes(pmOut)) / 2;
}

/** Returns the time fields that `mode` uses, in order. */
export function listTimeFields(mode: ShiftMode): TimeFieldName[] {
  return SESSION_FIELDS[mode].flatMap(({ inField, outField }) => [inField, outField]);
}

/** Returns the field after the last recorded time, or null when that time ends the shift. */
export function findNextTimeField(shift: Shift): TimeFieldName | null {
  const fields = listTimeFields(shift.mode);
  return fields[fields.findLastIndex((field) => shift[field] !== null) + 1] ?? null;
}

export function hasLunch(shift: Shift): shift is Shift & { amOut: ClockTime; pmIn: ClockTime } {
  return shift.amOut !== null && shift.pmIn !== null;
}

export function isSameShift(left: Shift, right: Shift): boolean {
  return JSON.stringify(extractShift(left)) === JSON.stringify(extractShift(right));
}
