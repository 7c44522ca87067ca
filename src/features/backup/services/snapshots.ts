import { serializeBackup } from "@/src/domain/backup/backupFormat";
import {
  getSnapshotFileName,
  listExpiredSnapshots,
  parseSnapshotFileName,
  type SnapshotLabel,
  type SnapshotReason,
} from "@/src/domain/backup/snapshotRetention";
import type { Logbook } from "@/src/domain/types";
import type { AppServices, FileStore, StoredFile } from "@/src/services/types";

import { writeVerifiedBackup } from "./writeVerifiedBackup";

export interface Snapshot extends SnapshotLabel, StoredFile {}

/** Newest first. */
export async function listSnapshots(fileStore: FileStore): Promise<Snapshot[]> {
  const files = await fileStore.listFiles("snapshots");
  return files
    .flatMap((file) => {
      const label = parseSnapshotFileName(file.name);
      return label ? [{ ...file, ...label }] : [];
    })
    .sort((left, right) => right.takenAt.getTime() - left.takenAt.getTime());
}

/** Rejects unless a verified copy is on disk. Await it before any destructive action. */
export async function takeSnapshot(
  { fileStore, clock }: Pick<AppServices, "fileStore" | "clock">,
  logbook: Logbook,
  reason: SnapshotReason,
): Promise<void> {
  const label = { reason, takenAt: clock.getNow() };
  const name = getSnapshotFileName(label);
  const text = serializeBackup(logbook, label.takenAt.toISOString());
  const file = await writeVerifiedBackup(fileStore, { directory: "snapshots", name }, text);

  // The new snapshot goes first even if the phone's clock was set back.
  const otherSnapshots = (await listSnapshots(fileStore)).filter(
    (snapshot) => snapshot.name !== name,
  );
  for (const { uri } of listExpiredSnapshots([{ ...file, ...label }, ...otherSnapshots])) {
    await fileStore.deleteFile(uri);
  }
}
