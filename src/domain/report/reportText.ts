import { getDayOfMonth, getMonth } from "../dates";
import { toFileNamePart } from "../fileName";
import { formatDate, formatTime, type DateStyle } from "../formatDateTime";
import { listSessionIntervals } from "../shift";
import { toClockTime } from "../times";
import type { DateRange, LocalDate, Shift } from "../types";

/** Reports are in English, whatever the app's language. */
export function formatReportDate(date: LocalDate, style: DateStyle): string {
  return formatDate(date, style, "en");
}

/** Names a shared month or year once: `March 1 – 15, 2027`, `March 29 – April 4, 2027`. */
export function formatPeriod({ from, to }: DateRange): string {
  const end = formatReportDate(to, "longWithYear");
  const year = to.slice(0, 4);
  if (from === to) return end;
  if (!from.startsWith(year)) return `${formatReportDate(from, "longWithYear")} – ${end}`;
  const start = formatReportDate(from, "long");
  return `${start} – ${getMonth(from) === getMonth(to) ? `${getDayOfMonth(to)}, ${year}` : end}`;
}

/** `8:00 AM–12:00 PM, 1:00 PM–5:00 PM`. */
export function formatSessions(shift: Shift, uses24HourClock: boolean): string {
  return listSessionIntervals(shift)
    .map(({ start, end }) =>
      [start, end].map((minutes) => formatTime(toClockTime(minutes), uses24HourClock)).join("–"),
    )
    .join(", ");
}

/** The document's title, and its file name without the extension. */
export function formatReportName(traineeName: string, { from, to }: DateRange): string {
  return ["OJT report", toFileNamePart(traineeName), `${from} to ${to}`]
    .filter(Boolean)
    .join(" - ");
}
