import { countDaysBetween, toLocalMoment } from "../dates";
import type { LocalDate, Logbook, Settings } from "../types";

const MIN_CHANGED_ENTRY_COUNT = 5;
const MAX_BACKUP_AGE_DAYS = 14;

/** Returns null if there has been no backup. */
export function countDaysSinceBackup({ lastBackupAt }: Settings, today: LocalDate): number | null {
  return lastBackupAt === null ? null : countDaysBetween(toLocalMoment(lastBackupAt).date, today);
}

export function isBackupDue({ entries, settings }: Logbook, today: LocalDate): boolean {
  if ((countDaysSinceBackup(settings, today) ?? Infinity) <= MAX_BACKUP_AGE_DAYS) return false;
  const changedEntries = entries.filter(
    ({ updatedAt }) => updatedAt > (settings.lastBackupAt ?? ""),
  );
  return changedEntries.length >= MIN_CHANGED_ENTRY_COUNT;
}
