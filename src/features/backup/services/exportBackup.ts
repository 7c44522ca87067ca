import { serializeBackup } from "@/src/domain/backup/backupFormat";
import { toLocalMoment } from "@/src/domain/dates";
import { toFileNamePart } from "@/src/domain/fileName";
import type { Logbook, Timestamp } from "@/src/domain/types";
import type { AppServices, FileSharer } from "@/src/services/types";

import { writeVerifiedBackup } from "./writeVerifiedBackup";

export type BackupOutcome =
  { status: "exported"; exportedAt: Timestamp } | { status: "unavailable" | "cancelled" };

/** `FileSharer.shareFile` or `FileSharer.saveToDirectory`. */
export type DeliverFile = FileSharer["shareFile"] | NonNullable<FileSharer["saveToDirectory"]>;

/** Writes a verified backup file and hands it to `deliverFile`. The caller saves `lastBackupAt`. */
export async function exportBackup(
  { fileStore, clock }: Pick<AppServices, "fileStore" | "clock">,
  logbook: Logbook,
  deliverFile: DeliverFile,
): Promise<BackupOutcome> {
  const exportedAt = clock.getNow().toISOString();
  const name = `Sanay backup - ${toFileNamePart(logbook.profile.name)} - ${toLocalMoment(exportedAt).date}.json`;
  // A phone that restores this file has been backed up as of this file.
  const text = serializeBackup(
    { ...logbook, settings: { ...logbook.settings, lastBackupAt: exportedAt } },
    exportedAt,
  );
  const file = await writeVerifiedBackup(fileStore, { directory: "cache", name }, text);

  const status = await deliverFile({ ...file, mimeType: "application/json" });
  return status === "opened" || status === "saved"
    ? { status: "exported", exportedAt }
    : { status };
}
