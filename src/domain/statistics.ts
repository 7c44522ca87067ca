import { calculateCreditedMinutes } from "./credit";
import { addDays } from "./dates";
import { convertHoursToMinutes } from "./times";
import type { LocalDate, Logbook } from "./types";

const MAX_CHART_ENTRY_POINTS = 48;

/** The day with the most credited minutes; a tie goes to the earliest. Null without a completed day. */
export function findBestDay({
  entries,
  settings,
}: Pick<Logbook, "entries" | "settings">): DatedMinutes | null {
  let bestDay: DatedMinutes | null = null;
  for (const entry of entries) {
    const minutes = calculateCreditedMinutes(entry, settings);
    if (minutes > (bestDay?.minutes ?? 0)) bestDay = { date: entry.date, minutes };
  }
  return bestDay;
}

export interface DatedMinutes {
  date: LocalDate;
  minutes: number;
}

/**
 * Returns the running total, from the prior hours on the day before the first work entry to the
 * logged total on the last one. A long history is thinned to what a phone's chart can show.
 */
export function listCumulativeTotals({ entries, profile, settings }: Logbook): DatedMinutes[] {
  const workEntries = entries.filter(({ type }) => type === "work");
  const [firstEntry] = workEntries;
  if (!firstEntry) return [];

  const stride = Math.ceil(workEntries.length / MAX_CHART_ENTRY_POINTS);
  let minutes = convertHoursToMinutes(profile.priorHours);
  const points = [{ date: addDays(firstEntry.date, -1), minutes }];
  workEntries.forEach((entry, index) => {
    minutes += calculateCreditedMinutes(entry, settings);
    const laterEntryCount = workEntries.length - 1 - index;
    if (laterEntryCount % stride === 0) points.push({ date: entry.date, minutes });
  });
  return points;
}
