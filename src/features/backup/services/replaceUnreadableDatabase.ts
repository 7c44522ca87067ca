import { getSnapshotFileName } from "@/src/domain/backup/snapshotRetention";
import type { Logbook } from "@/src/domain/types";
import type { AppServices, FileStore } from "@/src/services/types";

import { listSnapshots } from "./snapshots";

/** Later daily snapshots would displace the last one of the unreadable database. */
async function preserveLatestDailySnapshot(fileStore: FileStore): Promise<void> {
  const latest = (await listSnapshots(fileStore)).find(({ reason }) => reason === "daily");
  if (!latest) return;
  const name = getSnapshotFileName({ ...latest, reason: "recovery" });
  await fileStore.writeText("snapshots", name, await fileStore.readText(latest.uri));
}

/** Starts a new database with `logbook`, or an empty one. On failure the old file is back in place. */
export async function replaceUnreadableDatabase(
  { database, fileStore }: Pick<AppServices, "database" | "fileStore">,
  logbook: Logbook | null,
): Promise<void> {
  await preserveLatestDailySnapshot(fileStore);
  const revertQuarantine = await database.quarantineFile();
  try {
    const repository = await database.openRepository();
    if (logbook) repository.replaceLogbook(logbook);
  } catch (error) {
    revertQuarantine();
    throw error;
  }
}
