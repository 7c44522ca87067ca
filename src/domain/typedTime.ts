import { formatCompactTime } from "./formatDateTime";
import { MINUTES_PER_HOUR, toClockTime } from "./times";
import type { ClockTime } from "./types";

export interface TypedTime {
  hour: string;
  minute: string;
  /** Null on a 24-hour clock. */
  meridiem: "AM" | "PM" | null;
}

export function toTypedTime(time: ClockTime, uses24HourClock: boolean): TypedTime {
  const [hour = "", minute = ""] = formatCompactTime(time, uses24HourClock).split(":");
  const meridiem = time < "12:00" ? "AM" : "PM";
  return { hour, minute, meridiem: uses24HourClock ? null : meridiem };
}

/** Returns null for text that is not a time on the clock that `meridiem` implies. */
export function parseTypedTime({ hour, minute, meridiem }: TypedTime): ClockTime | null {
  const hourPattern = meridiem ? /^(0?[1-9]|1[0-2])$/ : /^([01]?\d|2[0-3])$/;
  if (!hourPattern.test(hour) || !/^[0-5]?\d$/.test(minute)) return null;
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === "PM" ? 12 : 0) : Number(hour);
  return toClockTime(hourOfDay * MINUTES_PER_HOUR + Number(minute));
}
