import { BLANK_SHIFT } from "../defaults";
import {
  calculateWorkedMinutes,
  listRecordedTimes,
  listUnpairedBlankFields,
  LONG_DAY_MINUTES,
} from "../shift";
import { isValidShift } from "../shiftValidation";
import { MINUTES_PER_DAY, toClockTime, toMinutes } from "../times";
import type { Shift, ShiftMode } from "../types";
import {
  crossesMidnight,
  EARLIEST_USUAL_START,
  MIN_USUAL_DAY_MINUTES,
  resolveTimes,
  type ResolvedTime,
  type WrittenTime,
} from "./resolveTimes";

/** A reading that the user should check in the preview. */
export type ShiftMark =
  | "readAsPm"
  | "nextDay"
  | "straight"
  | "earlyStart"
  | "short"
  | "long"
  | "missingTime"
  | "breakIgnored";

/** A row's cells. Null is a value that the row does not state. */
export interface ShiftCells {
  /** The times that are not blank, in field order. */
  times: WrittenTime[];
  mode: ShiftMode | null;
  endsNextDay: boolean | null;
  breakMinutes: number;
}

export interface TimeLayout {
  hasSessionColumns: boolean;
}

interface ShiftReading {
  shift: Shift;
  marks: ShiftMark[];
}

function createWrittenShift(cells: ShiftCells, layout: TimeLayout): Shift {
  const hasOnlyOuterTimes = cells.times.map(({ field }) => field).join(" ") === "amIn pmOut";
  const shift: Shift = {
    ...BLANK_SHIFT,
    mode: cells.mode ?? (hasOnlyOuterTimes || !layout.hasSessionColumns ? "straight" : "split"),
    endsNextDay: cells.endsNextDay ?? false,
    breakMinutes: cells.breakMinutes,
  };
  for (const { field, minutes } of cells.times) shift[field] = toClockTime(minutes);
  return shift;
}

/** Returns null for times that cross midnight and cannot be a night shift. */
function applyResolvedTimes(writtenShift: Shift, times: ResolvedTime[]): Shift | null {
  const minutes = times.map(({ resolvedMinutes }) => resolvedMinutes);
  const [start = 0, lunchOut = 0, lunchIn = lunchOut] = minutes;
  const end = minutes.at(-1) ?? start;
  const lunchMinutes = lunchIn - lunchOut;

  const shift = { ...writtenShift };
  for (const { field, resolvedMinutes } of times) shift[field] = toClockTime(resolvedMinutes);
  // The sessions of a split day already exclude its lunch.
  if (shift.mode === "split") shift.breakMinutes = 0;
  if (!crossesMidnight(times)) return shift;

  if (end - start > LONG_DAY_MINUTES || listUnpairedBlankFields(shift).length > 0) return null;
  // Only a straight shift can end on the next day, so the gap between two sessions becomes its break.
  return {
    ...BLANK_SHIFT,
    mode: "straight",
    amIn: toClockTime(start),
    pmOut: toClockTime(end),
    endsNextDay: true,
    breakMinutes: lunchMinutes || shift.breakMinutes,
  };
}

function listMarks(shift: Shift, cells: ShiftCells, layout: TimeLayout): ShiftMark[] {
  const savedTimes = listRecordedTimes(shift).map(toMinutes);
  const unstatedTimes = cells.times.filter(({ clock }) => clock === "unstated");
  const isReadAsPm = ({ minutes, isInAfternoonColumn }: WrittenTime): boolean =>
    !isInAfternoonColumn &&
    savedTimes.includes(minutes + MINUTES_PER_DAY / 2) &&
    !savedTimes.includes(minutes);
  const startsEarly = (savedTimes[0] ?? 0) < EARLIEST_USUAL_START;
  const workedMinutes = calculateWorkedMinutes(shift);
  const isShort = workedMinutes > 0 && workedMinutes < MIN_USUAL_DAY_MINUTES;
  const deductedMinutes =
    shift.amOut && shift.pmIn ? toMinutes(shift.pmIn) - toMinutes(shift.amOut) : shift.breakMinutes;

  const marks: ShiftMark[] = [];
  if (unstatedTimes.some(isReadAsPm)) marks.push("readAsPm");
  if (shift.endsNextDay && !cells.endsNextDay) marks.push("nextDay");
  if (shift.mode === "straight" && !cells.mode && layout.hasSessionColumns) marks.push("straight");
  if (startsEarly && cells.times[0]?.clock === "unstated") marks.push("earlyStart");
  if (isShort && unstatedTimes.length > 0) marks.push("short");
  if (workedMinutes > LONG_DAY_MINUTES) marks.push("long");
  if (listUnpairedBlankFields(shift).length > 0) marks.push("missingTime");
  if (cells.breakMinutes > 0 && cells.breakMinutes !== deductedMinutes) marks.push("breakIgnored");
  return marks;
}

/** Returns null when no reading puts the times in order. The caller validates the shift. */
export function readShift(cells: ShiftCells, layout: TimeLayout): ShiftReading | null {
  const writtenShift = createWrittenShift(cells, layout);
  // An exported row states its mode, and its times are on the 24-hour clock even as `1:00`.
  const isExact = cells.endsNextDay || (cells.mode !== null && isValidShift(writtenShift));
  const shift = isExact
    ? writtenShift
    : applyResolvedTimes(writtenShift, resolveTimes(cells.times));
  if (!shift || (shift.endsNextDay && cells.endsNextDay === false)) return null;
  return { shift, marks: listMarks(shift, cells, layout) };
}
