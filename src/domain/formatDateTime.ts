import filipinoLocale from "dayjs/locale/tl-ph";

import { countDaysBetween, toDayjs } from "./dates";
import type { ClockTime, Language, LocalDate, Weekday } from "./types";

const DAYJS_LOCALES: Record<Language, string | ILocale> = { en: "en", fil: filipinoLocale };

const OBVIOUS_YEAR_DAYS = 180;

const DATE_PATTERNS = {
  /** Mar 17 */
  short: "MMM D",
  /** Mar 17, 2027 */
  shortWithYear: "MMM D, YYYY",
  /** Wed, Mar 17 */
  shortWithWeekday: "ddd, MMM D",
  /** March 17 */
  long: "MMMM D",
  /** March 17, 2027 */
  longWithYear: "MMMM D, YYYY",
  /** Wed, March 17 */
  longWithWeekday: "ddd, MMMM D",
  /** Wednesday, March 17 */
  full: "dddd, MMMM D",
  /** March 2027 */
  month: "MMMM YYYY",
  /** Mar 2027 */
  shortMonth: "MMM YYYY",
  /** Wed */
  weekday: "ddd",
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return toDayjs(date).locale(DAYJS_LOCALES[language]).format(DATE_PATTERNS[style]);
}

/** Like `formatDate`, but adds the year where it is not obvious: another year, over 180 days away. */
export function formatDateFromToday(
  date: LocalDate,
  style: DateStyle,
  { language, today }: { language: Language; today: LocalDate },
): string {
  const year = date.slice(0, 4);
  const isYearObvious =
    today.startsWith(year) || Math.abs(countDaysBetween(today, date)) <= OBVIOUS_YEAR_DAYS;
  const needsYear = DATE_PATTERNS[style].endsWith("D") && !isYearObvious;
  return formatDate(date, style, language) + (needsYear ? `, ${year}` : "");
}

export function formatWeekday(
  weekday: Weekday,
  width: "short" | "long",
  language: Language,
): string {
  const dateOnWeekday = toDayjs("2027-01-10").day(weekday);
  return dateOnWeekday.locale(DAYJS_LOCALES[language]).format(width === "short" ? "ddd" : "dddd");
}

/** Omits AM and PM, for a label that already names the part of the day: `5:00` or `17:00`. */
export function formatCompactTime(time: ClockTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  return `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
}

/** `5:00 PM` or `17:00`. */
export function formatTime(time: ClockTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  return `${formatCompactTime(time, false)} ${time < "12:00" ? "AM" : "PM"}`;
}
