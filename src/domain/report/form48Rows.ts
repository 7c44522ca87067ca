import { getMonthRange, getWeekday } from "../dates";
import { formatCompactTime, formatTime } from "../formatDateTime";
import { MINUTES_PER_HOUR } from "../times";
import {
  TIME_FIELDS,
  type ClockTime,
  type DateRange,
  type DayEntry,
  type LocalMonth,
  type TimeFieldName,
  type Weekday,
  type WorkEntry,
} from "../types";
import { MARKERS, type Marker, type ReportDay, type TimeCell } from "./reportDay";
import { calculateUndertimeMinutes } from "./undertime";

export const FORM_48_ROW_COUNT = 31;
const WEEKEND_LABELS: Partial<Record<Weekday, string>> = { 6: "Saturday", 0: "Sunday" };

interface Form48Month {
  month: LocalMonth;
  period: DateRange;
  days: readonly ReportDay[];
  workdayEntries: readonly DayEntry[];
}

interface Form48Cell extends TimeCell {
  /** A time with both AM or PM and the next-day marker fits only in a smaller font. */
  hasSmallFont: boolean;
}

export interface Form48Row {
  dayOfMonth: number;
  markers: Marker[];
  /** Written across the row instead of `cells`. */
  label: string | null;
  /** A.M. arrival and departure, then P.M. arrival and departure. */
  cells: Form48Cell[];
  undertimeMinutes: number;
}

const BLANK_CELL: Form48Cell = { time: "", isNextDay: false, hasSmallFont: false };

/** Omits AM or PM unless the column's heading would make a reader assume the wrong one. */
function formatCellTime(time: ClockTime, column: TimeFieldName, uses24HourClock: boolean): string {
  const matchesHeading = column.startsWith("am")
    ? time >= "01:00" && time < "13:00"
    : time >= "12:00";
  return (matchesHeading ? formatCompactTime : formatTime)(time, uses24HourClock);
}

/** The times of a straight shift go under the half of the day in which they fall. */
function getColumn({ mode }: WorkEntry, field: TimeFieldName, time: ClockTime): TimeFieldName {
  if (mode === "split") return field;
  if (field === "amIn") return time < "12:00" ? "amIn" : "pmIn";
  return time <= "12:00" ? "amOut" : "pmOut";
}

function createTimeCells(
  entry: WorkEntry,
  nextDayFields: readonly TimeFieldName[],
  uses24HourClock: boolean,
): Form48Cell[] {
  const cells: Partial<Record<TimeFieldName, Form48Cell>> = {};
  for (const field of TIME_FIELDS) {
    const time = entry[field];
    if (time === null) continue;
    const column = getColumn(entry, field, time);
    const text = formatCellTime(time, column, uses24HourClock);
    const isNextDay = nextDayFields.includes(field);
    cells[column] = { time: text, isNextDay, hasSmallFont: isNextDay && /[AP]M/.test(text) };
  }
  return TIME_FIELDS.map((column) => cells[column] ?? BLANK_CELL);
}

function createDayCells(
  { entry, dayOffLabel, hoursMarkers, nextDayFields }: ReportDay,
  workdayEntries: readonly DayEntry[],
  uses24HourClock: boolean,
): Partial<Form48Row> {
  if (entry.type !== "work") return { label: dayOffLabel };
  return {
    markers: entry.breakMinutes > 0 ? [...hoursMarkers, MARKERS.deductedBreak] : hoursMarkers,
    cells: createTimeCells(entry, nextDayFields, uses24HourClock),
    // A rest day has no official hours: its `scheduledShift` is only a copy of the usual shift.
    undertimeMinutes: workdayEntries.includes(entry) ? calculateUndertimeMinutes(entry) : 0,
  };
}

/** Returns rows 1 to 31. A date outside `period` stays blank, and one that the month lacks has a dash. */
export function createForm48Rows(
  { month, period, days, workdayEntries }: Form48Month,
  uses24HourClock: boolean,
): Form48Row[] {
  const lastDate = getMonthRange(month).to;
  const dayByDate = new Map(days.map((day) => [day.entry.date, day]));
  const cells = TIME_FIELDS.map(() => BLANK_CELL);

  return Array.from({ length: FORM_48_ROW_COUNT }, (_, index) => {
    const row = { dayOfMonth: index + 1, markers: [], label: null, cells, undertimeMinutes: 0 };
    const date = `${month}-${String(row.dayOfMonth).padStart(2, "0")}`;
    const day = dayByDate.get(date);
    if (day) return { ...row, ...createDayCells(day, workdayEntries, uses24HourClock) };
    if (date > lastDate) return { ...row, label: "—" };
    if (date < period.from || date > period.to) return row;
    return { ...row, label: WEEKEND_LABELS[getWeekday(date)] ?? null };
  });
}

/** The form has one column for hours and one for minutes. */
export interface DurationParts {
  hours: number;
  minutes: number;
}

export function splitDuration(totalMinutes: number): DurationParts {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}
