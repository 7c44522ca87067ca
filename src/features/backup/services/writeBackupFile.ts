import { serializeBackup } from "@/src/domain/backup/backupFormat";
import { toLocalMoment } from "@/src/domain/dates";
import { toFileNamePart } from "@/src/domain/fileName";
import type { Logbook, Timestamp } from "@/src/domain/types";
import type { FileStore, OutgoingFile } from "@/src/services/types";

import { writeVerifiedBackup } from "./writeVerifiedBackup";

/** Writes a verified backup to the cache directory, ready to be shared or saved. */
export async function writeBackupFile(
  fileStore: FileStore,
  logbook: Logbook,
  exportedAt: Timestamp,
): Promise<OutgoingFile> {
  const name = `Sanay backup - ${toFileNamePart(logbook.profile.name)} - ${toLocalMoment(exportedAt).date}.json`;
  // A phone that restores this file has been backed up as of this file.
  const settings = { ...logbook.settings, lastBackupAt: exportedAt };
  const text = serializeBackup({ ...logbook, settings }, exportedAt);
  const file = await writeVerifiedBackup(fileStore, { directory: "cache", name }, text);
  return { ...file, mimeType: "application/json" };
}
