import { calculateCreditedMinutes } from "./credit";
import { convertHoursToMinutes } from "./times";
import type { CreditRules, DayEntry, Logbook } from "./types";

export interface EntryTotals {
  creditedMinutes: number;
  /** Work entries with credited minutes. */
  completedDayCount: number;
  holidayCount: number;
  absentCount: number;
}

export interface Progress extends EntryTotals {
  /** Credited minutes plus the profile's prior hours. */
  loggedMinutes: number;
  requiredMinutes: number;
  remainingMinutes: number;
  /** Credited minutes for each completed day, not rounded. Null when no day is completed. */
  averageMinutes: number | null;
  isTargetReached: boolean;
}

/** The source of every total on a screen or in a report. */
export function calculateTotals(entries: readonly DayEntry[], rules: CreditRules): EntryTotals {
  const totals = { creditedMinutes: 0, completedDayCount: 0, holidayCount: 0, absentCount: 0 };
  for (const entry of entries) {
    const creditedMinutes = calculateCreditedMinutes(entry, rules);
    totals.creditedMinutes += creditedMinutes;
    if (creditedMinutes > 0) totals.completedDayCount += 1;
    if (entry.type === "holiday") totals.holidayCount += 1;
    if (entry.type === "absent") totals.absentCount += 1;
  }
  return totals;
}

export function calculateProgress({
  entries,
  profile,
  settings,
}: Pick<Logbook, "entries" | "profile" | "settings">): Progress {
  const totals = calculateTotals(entries, settings);
  const loggedMinutes = totals.creditedMinutes + convertHoursToMinutes(profile.priorHours);
  const requiredMinutes = convertHoursToMinutes(profile.requiredHours);
  return {
    ...totals,
    loggedMinutes,
    requiredMinutes,
    remainingMinutes: Math.max(0, requiredMinutes - loggedMinutes),
    averageMinutes:
      totals.completedDayCount > 0 ? totals.creditedMinutes / totals.completedDayCount : null,
    isTargetReached: loggedMinutes >= requiredMinutes,
  };
}
