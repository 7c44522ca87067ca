import { applyLogbookChange } from "@/src/domain/logbookChange";
import { resolveQuickLogTap } from "@/src/domain/quickLog";
import { getEntryScheduledShift } from "@/src/domain/schedule";
import type { LocalMoment, Logbook } from "@/src/domain/types";

import { buildWorkEntry } from "./builders";

/** "08:00" is on Monday 2027-01-11, and "01-12 06:00" names another date of 2027. */
export function parseMoment(text: string): LocalMoment {
  return { date: `2027-${text.length > 5 ? text.slice(0, 5) : "01-11"}`, time: text.slice(-5) };
}

/** Returns the logbook after a Quick Log tap at each moment. */
export function tapQuickLog(logbook: Logbook, moments: string[]): Logbook {
  return moments.reduce((current, moment) => {
    const result = resolveQuickLogTap(current, parseMoment(moment));
    if (result.type !== "record") return current;
    const { date, shift } = result.draft;
    const entry = buildWorkEntry({
      date,
      ...shift,
      scheduledShift: getEntryScheduledShift(current, date),
    });
    return applyLogbookChange(current, { savedEntries: [entry] });
  }, logbook);
}
