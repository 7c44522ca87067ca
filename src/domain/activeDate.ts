import { addDays } from "./dates";
import { findEntry } from "./entryLookup";
import { getEntryScheduledShift, isWorkday } from "./schedule";
import { listRecordedTimes } from "./shift";
import { MINUTES_PER_DAY, toMinutes } from "./times";
import type { LocalDate, LocalMoment, Logbook, WorkEntry } from "./types";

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

/**
 * Returns the date that a Quick Log tap at `now` belongs to. It is yesterday only if yesterday's
 * scheduled shift ends today. Every earlier entry is over.
 */
export function findActiveDate(
  logbook: Pick<Logbook, "entries" | "schedule">,
  now: LocalMoment,
): LocalDate {
  const yesterday = addDays(now.date, -1);
  const { endsNextDay, pmOut: scheduledEnd } = getEntryScheduledShift(logbook, yesterday);
  if (!endsNextDay || scheduledEnd === null) return now.date;

  const entry = findEntry(logbook.entries, yesterday);
  if (!entry) {
    const isLateTimeIn = isWorkday(logbook.schedule, yesterday) && now.time < scheduledEnd;
    return isLateTimeIn ? yesterday : now.date;
  }
  if (entry.mode !== "straight") return now.date;

  const [nextStart = now.time] = listRecordedTimes(getEntryScheduledShift(logbook, now.date));
  const distanceToEnd = Math.abs(toMinutes(now.time) - toMinutes(scheduledEnd));
  const distanceToStart = Math.abs(toMinutes(now.time) - toMinutes(nextStart));
  if (distanceToEnd >= distanceToStart) return now.date;

  if (entry.pmOut === null) {
    return countMinutesSinceLastTime(entry, now) <= MINUTES_PER_DAY ? yesterday : now.date;
  }
  // A shift that ended this morning stays active, so that a stray tap does not start a new day.
  const hasStartedToday = findEntry(logbook.entries, now.date)?.type === "work";
  return isLastTimeOnNextDay(entry, entry.pmOut) && !hasStartedToday ? yesterday : now.date;
}
