import { calculateProgress } from "./totals";
import type { Logbook } from "./types";

export function isCelebrationDue(logbook: Logbook): boolean {
  return !logbook.settings.celebrated && calculateProgress(logbook).isTargetReached;
}

/** Clears `celebrated` when the total is below the target. Otherwise returns `logbook` itself. */
export function rearmCelebration(logbook: Logbook): Logbook {
  if (!logbook.settings.celebrated || calculateProgress(logbook).isTargetReached) return logbook;
  return { ...logbook, settings: { ...logbook.settings, celebrated: false } };
}
