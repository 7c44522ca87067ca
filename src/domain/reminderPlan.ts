import { findActiveDate } from "./activeDate";
import { addDays, listDates } from "./dates";
import { getDutyStatus } from "./dutyStatus";
import { findEntry } from "./entryLookup";
import { getEntryScheduledShift, isWorkday } from "./schedule";
import { listSessionIntervals } from "./shift";
import { MINUTES_PER_DAY, toClockTime } from "./times";
import type { LocalDate, LocalMoment, Logbook } from "./types";

const PLANNED_DAY_COUNT = 30;
const TIME_OUT_DELAY_MINUTES = 30;

export interface PlannedReminder {
  kind: "daily" | "timeOut";
  /** The date that the reminder is about. */
  date: LocalDate;
  triggerAt: LocalMoment;
}

function planDailyReminders(
  { entries, schedule, settings }: Logbook,
  today: LocalDate,
): PlannedReminder[] {
  return listDates({ from: today, to: addDays(today, PLANNED_DAY_COUNT - 1) })
    .filter((date) => !findEntry(entries, date))
    .filter((date) => !settings.remindsOnWorkdaysOnly || isWorkday(schedule, date))
    .map((date) => ({ kind: "daily", date, triggerAt: { date, time: settings.reminderTime } }));
}

function planTimeOutReminder(logbook: Logbook, now: LocalMoment): PlannedReminder[] {
  if (!logbook.settings.remindsToTimeOut || getDutyStatus(logbook, now) !== "onDuty") return [];
  const date = findActiveDate(logbook, now);
  const scheduledSessions = listSessionIntervals(getEntryScheduledShift(logbook, date));
  const minutes = Math.max(...scheduledSessions.map(({ end }) => end)) + TIME_OUT_DELAY_MINUTES;
  const triggerAt = {
    date: addDays(date, Math.floor(minutes / MINUTES_PER_DAY)),
    time: toClockTime(minutes),
  };
  return [{ kind: "timeOut", date, triggerAt }];
}

/** Returns every notification that should be pending. Each one triggers after `now`. */
export function planReminders(logbook: Logbook, now: LocalMoment): PlannedReminder[] {
  if (!logbook.settings.reminderOn) return [];
  return [...planTimeOutReminder(logbook, now), ...planDailyReminders(logbook, now.date)].filter(
    ({ triggerAt }) =>
      triggerAt.date > now.date || (triggerAt.date === now.date && triggerAt.time > now.time),
  );
}
