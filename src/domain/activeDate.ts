import { addDays } from "./dates";
import { findEntry } from "./entryLookup";
import { TAP_TOLERANCE_MINUTES } from "./plausibility";
import { getEntryScheduledShift, getScheduledShift, isWorkday } from "./schedule";
import { listRecordedTimes, LONG_DAY_MINUTES } from "./shift";
import { getClockDistance, MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinutes } from "./times";
import type { ClockTime, DayEntry, LocalDate, LocalMoment, ScheduleData, WorkEntry } from "./types";

/** How far from its scheduled end a day shift can be closed after midnight. */
const MAX_OVERTIME_MINUTES = 5 * MINUTES_PER_HOUR;

/** True when the entry's last recorded time is on the day after its date. */
function isLastTimeOnNextDay(entry: WorkEntry, lastTime: ClockTime): boolean {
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

function getTodayStart(data: ScheduleData, now: LocalMoment): ClockTime {
  return listRecordedTimes(getEntryScheduledShift(data, now.date))[0] ?? now.time;
}

/** True if `now` is nearer to last night's `scheduledEnd` than to the start of today's shift. */
function isNearScheduledEnd(
  data: ScheduleData,
  now: LocalMoment,
  scheduledEnd: ClockTime,
): boolean {
  const minutesAfterEnd = toMinutes(now.time) - toMinutes(scheduledEnd);
  const distanceToStart = Math.abs(toMinutes(now.time) - toMinutes(getTodayStart(data, now)));
  if (Math.abs(minutesAfterEnd) < distanceToStart) return true;

  // The usual start of a day without a shift must not take the night's time out.
  const todayType = findEntry(data.entries, now.date)?.type;
  const hasShiftToday = todayType ? todayType === "work" : isWorkday(data.schedule, now.date);
  return !hasShiftToday && minutesAfterEnd <= TAP_TOLERANCE_MINUTES;
}

/** True if yesterday's `entry` is an open day shift that has plausibly run past midnight. */
function isInOvertime(data: ScheduleData, now: LocalMoment, entry: DayEntry | undefined): boolean {
  if (entry?.mode !== "straight" || entry.pmOut !== null || !entry.scheduledShift.pmOut)
    return false;
  const distanceToEnd = getClockDistance(now.time, entry.scheduledShift.pmOut);
  const distanceToStart = getClockDistance(now.time, getTodayStart(data, now));
  return (
    distanceToEnd < Math.min(distanceToStart, MAX_OVERTIME_MINUTES) &&
    countMinutesSinceLastTime(entry, now) <= LONG_DAY_MINUTES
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
    if (!endsNextDay || scheduledEnd === null)
      return !hasStartedToday && isInOvertime(data, now, entry);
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
