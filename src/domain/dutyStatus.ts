import { countMinutesSinceLastTime, findActiveDate } from "./activeDate";
import { findEntry } from "./entryLookup";
import { findNextTimeField, getAfternoonMiddle } from "./shift";
import { toMinutes } from "./times";
import type { LocalDate, LocalMoment, ScheduleData } from "./types";

export type DutyStatus = "notLogged" | "onDuty" | "atLunch" | "done" | "holiday" | "absent";

/** Describes the day that `findActiveDate` returns. */
export function getDutyStatus(data: ScheduleData, now: LocalMoment): DutyStatus {
  const entry = findEntry(data.entries, findActiveDate(data, now));
  if (!entry) return "notLogged";
  if (entry.type !== "work") return entry.type;

  const nextField = findNextTimeField(entry);
  if (nextField === "amOut" || nextField === "pmOut") return "onDuty";
  const afternoonMiddle = getAfternoonMiddle(entry.scheduledShift);
  const isAtLunch =
    nextField === "pmIn" && afternoonMiddle !== null && toMinutes(now.time) < afternoonMiddle;
  return isAtLunch ? "atLunch" : "done";
}

/** Returns the date of the entry that is still being logged, if there is one. */
export function findDateInProgress(data: ScheduleData, now: LocalMoment): LocalDate | null {
  const status = getDutyStatus(data, now);
  return status === "onDuty" || status === "atLunch" ? findActiveDate(data, now) : null;
}

/** Returns how long the open session has lasted, or 0 when the trainee is not on duty. */
export function countOpenSessionMinutes(data: ScheduleData, now: LocalMoment): number {
  const entry = findEntry(data.entries, findActiveDate(data, now));
  if (entry?.type !== "work" || getDutyStatus(data, now) !== "onDuty") return 0;
  return Math.max(0, countMinutesSinceLastTime(entry, now));
}
