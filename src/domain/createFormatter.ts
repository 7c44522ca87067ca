import { getDayOfMonth, getMonth } from "./dates";
import {
  formatCompactTime,
  formatDate,
  formatDateFromToday,
  formatTime,
  formatWeekday,
  type DateStyle,
} from "./formatDateTime";
import { listRecordedTimes } from "./shift";
import type {
  ClockTime,
  DateRange,
  Language,
  LocalDate,
  LocalMonth,
  Shift,
  Weekday,
} from "./types";

interface FormatterOptions {
  language: Language;
  uses24HourClock: boolean;
  today: LocalDate;
}

/** The functions of `formatDateTime`, bound to the user's preferences. */
export interface Formatter {
  uses24HourClock: boolean;
  /** Adds the year where it is not obvious. */
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Never has a year: `Mar 1 – 7` or `Mar 29 – Apr 4`. */
  formatWeek: (range: DateRange) => string;
  formatMonth: (month: LocalMonth) => string;
  formatWeekday: (weekday: Weekday, width: "short" | "long") => string;
  formatTime: (time: ClockTime) => string;
  formatCompactTime: (time: ClockTime) => string;
  /** The first and the last time of a scheduled shift: `8:00 AM – 5:00 PM`. */
  formatShiftSpan: (shift: Shift) => string;
}

export function createFormatter({ language, uses24HourClock, today }: FormatterOptions): Formatter {
  // A no-break space keeps AM or PM on the line of its time.
  const formatUnbrokenTime = (time: ClockTime): string =>
    formatTime(time, uses24HourClock).replace(" ", "\u00A0");

  return {
    uses24HourClock,
    formatDate: (date, style) => formatDateFromToday(date, style, { language, today }),
    formatWeek({ from, to }) {
      const start = formatDate(from, "short", language);
      const end =
        getMonth(from) === getMonth(to) ? getDayOfMonth(to) : formatDate(to, "short", language);
      return from === to ? start : `${start} – ${end}`;
    },
    formatMonth: (month) => formatDate(`${month}-01`, "month", language),
    formatWeekday: (weekday, width) => formatWeekday(weekday, width, language),
    formatTime: formatUnbrokenTime,
    formatCompactTime: (time) => formatCompactTime(time, uses24HourClock),
    formatShiftSpan: (shift) =>
      listRecordedTimes(shift)
        .filter((_, index, times) => index === 0 || index === times.length - 1)
        .map(formatUnbrokenTime)
        .join(" – "),
  };
}
