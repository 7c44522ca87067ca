import dayjs, { type Dayjs } from "dayjs";

import { MAX_DATE, MIN_DATE } from "./limits";
import type { DateRange, LocalDate, LocalMoment, LocalMonth, Timestamp, Weekday } from "./types";

export const DAYS_PER_WEEK = 7;
const DATE_PATTERN = "YYYY-MM-DD";

/** Returns local noon of `date`, because a daylight-saving change can skip midnight. */
export function toDayjs(date: LocalDate): Dayjs {
  return dayjs(`${date}T12:00`);
}

export function toLocalMoment(instant: Date | Timestamp): LocalMoment {
  const localTime = dayjs(instant);
  return { date: localTime.format(DATE_PATTERN), time: localTime.format("HH:mm") };
}

export function toInstant({ date, time }: LocalMoment): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toDayjs(date).add(dayCount, "day").format(DATE_PATTERN);
}

/** Returns `to` minus `from` in days: 0 for the same date, negative when `to` is earlier. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayjs(to).diff(toDayjs(from), "day");
}

export function getWeekday(date: LocalDate): Weekday {
  return toDayjs(date).day();
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const daysSinceMonday = (getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const from = addDays(date, -daysSinceMonday);
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns `month` itself if the result would be outside the supported dates. */
export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const date = toDayjs(`${month}-01`).add(monthCount, "month").format(DATE_PATTERN);
  return date >= MIN_DATE && date <= MAX_DATE ? getMonth(date) : month;
}

export function getMonthRange(month: LocalMonth): DateRange {
  const from = `${month}-01`;
  return { from, to: `${month}-${toDayjs(from).daysInMonth()}` };
}

/** Returns the dates in ascending order, or none when `to` is before `from`. */
export function listDates({ from, to }: DateRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns the month's weeks, Monday to Sunday. The first and the last are clipped to the month. */
export function listMonthWeeks(month: LocalMonth): DateRange[] {
  const monthRange = getMonthRange(month);
  const weeks: DateRange[] = [];
  let from = monthRange.from;
  while (from <= monthRange.to) {
    const sunday = getWeekRange(from).to;
    weeks.push({ from, to: sunday < monthRange.to ? sunday : monthRange.to });
    from = addDays(sunday, 1);
  }
  return weeks;
}
