import {
  alignSessionsToSchedule,
  calculateCreditedMinutes,
  calculateOverlapMinutes,
} from "../credit";
import { calculateWorkedMinutes, listSessionIntervals, type Interval } from "../shift";
import type { WorkEntry } from "../types";
import { fillOpenSessions } from "./openSessions";

function calculateSessionUndertime(scheduled: Interval, worked: Interval[]): number {
  const attended = worked.filter((session) => calculateOverlapMinutes([session], [scheduled]) > 0);
  const arrival = attended[0]?.start;
  const departure = attended.at(-1)?.end;
  if (arrival === undefined || departure === undefined) return scheduled.end - scheduled.start;
  return Math.max(0, arrival - scheduled.start) + Math.max(0, scheduled.end - departure);
}

/**
 * Returns late arrival plus early departure over the sessions of `entry.scheduledShift`. A missed
 * session counts in full. The blank time of an open session is neither late nor early. The result
 * is at most the scheduled minutes less the minutes worked within the schedule.
 */
export function calculateUndertimeMinutes(entry: WorkEntry): number {
  const worked = alignSessionsToSchedule(fillOpenSessions(entry));
  const minutes = listSessionIntervals(entry.scheduledShift).reduce(
    (total, scheduled) => total + calculateSessionUndertime(scheduled, worked),
    0,
  );
  const minutesWithinSchedule = calculateCreditedMinutes(
    { ...entry, isOvertimeApproved: false },
    { countsScheduledHoursOnly: true, dailyCapMinutes: null },
  );
  return Math.min(minutes, calculateWorkedMinutes(entry.scheduledShift) - minutesWithinSchedule);
}
