import { addDays } from "./dates";
import { findEntry } from "./entryLookup";
import { getEntryScheduledShift, getScheduledShift, isWorkday } from "./schedule";
import { isNearerToEnd, listRecordedTimes, LONG_DAY_MINUTES } from "./shift";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinutes } from "./times";
import type { ClockTime, DayEntry, LocalDate, LocalMoment, ScheduleData, WorkEntry } from "./types";

/** How long after its scheduled end a night shift can be closed when no shift follows it. */
const REST_DAY_WINDOW_MINUTES = 8 * MINUTES_PER_HOUR;

/** True when the entry's last recorded time is on the day after its date. */
function isLastTimeOnNextDay(entry: WorkEntry, lastTime: string): boolean {
  if (entry.endsNextDay && entry.pmOut !== null) return true;
  // A time in before the night shift's scheduled end is a late arrival after midnight.
  const { endsNextDay, pmOut: scheduledEnd } = entry.scheduledShift;
  return endsNextDay && scheduledEnd !== null && (entry.amIn ?? lastTime) <= scheduledEnd;
}

/** `now` must be on the entry's date or the day after. Negative if that time is still ahead. */
export function countMinutesSinceLastTime(entry: WorkEntry, now: LocalMoment): number {
  const lastTime = listRecordedTimes(entry).at(-1) ?? now.time;
  const hasCrossedMidnight = now.date !== entry.date && !isLastTimeOnNextDay(entry, lastTime);
  return toMinutes(now.time) - toMinutes(lastTime) + (hasCrossedMidnight ? MINUTES_PER_DAY : 0);
}

/** True if `now` is nearer to a shift's `scheduledEnd` than to the start of today's shift. */
function isNearScheduledEnd(
  data: ScheduleData,
  now: LocalMoment,
  scheduledEnd: ClockTime,
): boolean {
  const distanceToEnd = Math.abs(toMinutes(now.time) - toMinutes(scheduledEnd));
  const [nextStart] = listRecordedTimes(getEntryScheduledShift(data, now.date));
  const todayType = findEntry(data.entries, now.date)?.type;
  const hasShiftToday = todayType ? todayType === "work" : isWorkday(data.schedule, now.date);
  if (!nextStart || !hasShiftToday)
    return distanceToEnd < REST_DAY_WINDOW_MINUTES || now.time < scheduledEnd;
  return distanceToEnd < Math.abs(toMinutes(now.time) - toMinutes(nextStart));
}

/** True for yesterday's open day shift that has plausibly run past midnight. */
function isInOvertime(entry: DayEntry | undefined, now: LocalMoment): boolean {
  if (entry?.mode !== "straight" || entry.pmOut !== null) return false;
  return (
    countMinutesSinceLastTime(entry, now) <= LONG_DAY_MINUTES &&
    isNearerToEnd(entry.scheduledShift, now.time)
  );
}

/**
 * Returns the date that a Quick Log tap at `now` belongs to: today, or yesterday while its shift
 * runs past midnight. Every earlier entry is over.
 */
export function findActiveDate(data: ScheduleData, now: LocalMoment): LocalDate {
  const yesterday = addDays(now.date, -1);
  const entry = findEntry(data.entries, yesterday);
  const hasStartedToday = findEntry(data.entries, now.date)?.type === "work";
  const { endsNextDay, pmOut: scheduledEnd } = getEntryScheduledShift(data, yesterday);

  function isYesterdayActive(): boolean {
    if (!endsNextDay || scheduledEnd === null) return !hasStartedToday && isInOvertime(entry, now);
    if (!entry) return isWorkday(data.schedule, yesterday) && now.time < scheduledEnd;
    if (entry.mode !== "straight" || !isNearScheduledEnd(data, now, scheduledEnd)) return false;
    if (entry.pmOut === null) return countMinutesSinceLastTime(entry, now) <= MINUTES_PER_DAY;
    // A shift that ended this morning stays active, so that a stray tap does not start a new day.
    return isLastTimeOnNextDay(entry, entry.pmOut) && !hasStartedToday;
  }

  return isYesterdayActive() ? yesterday : now.date;
}

/** Returns the date for "Log usual day": the active date, or an unlogged night that has just ended. */
export function findUsualDayDate(data: ScheduleData, now: LocalMoment): LocalDate {
  const yesterday = addDays(now.date, -1);
  const { endsNextDay, pmOut: scheduledEnd } = getScheduledShift(data.schedule, yesterday);
  const isUnloggedNight =
    endsNextDay && isWorkday(data.schedule, yesterday) && !findEntry(data.entries, yesterday);
  return isUnloggedNight && scheduledEnd && isNearScheduledEnd(data, now, scheduledEnd)
    ? yesterday
    : findActiveDate(data, now);
}
