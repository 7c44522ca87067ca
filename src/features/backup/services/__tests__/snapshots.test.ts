import { createMemoryFileStore } from "@/dev/standIns/memoryFileStore";
import type { SnapshotReason } from "@/src/domain/backup/snapshotRetention";
import type { FileStore } from "@/src/services/types";
import { buildLogbook } from "@/test/builders";

import { listSnapshots, takeSnapshot } from "../snapshots";

function takeSnapshotAt(fileStore: FileStore, localTime: string, reason: SnapshotReason = "daily") {
  return takeSnapshot(
    { fileStore, clock: { getNow: () => new Date(localTime) } },
    buildLogbook(),
    reason,
  );
}

async function listSnapshotDays(fileStore: FileStore) {
  return (await listSnapshots(fileStore)).map(({ takenAt }) => takenAt.getDate());
}

describe("takeSnapshot", () => {
  it("keeps the last seven days of use", async () => {
    const fileStore = createMemoryFileStore();

    for (const day of [10, 11, 12, 15, 18, 19, 25, 31])
      await takeSnapshotAt(fileStore, `2027-01-${day}T18:00`);

    expect(await listSnapshotDays(fileStore)).toEqual([31, 25, 19, 18, 15, 12, 11]);
  });

  it("replaces the daily snapshot of the same date", async () => {
    const fileStore = createMemoryFileStore();

    await takeSnapshotAt(fileStore, "2027-01-11T08:00");
    await takeSnapshotAt(fileStore, "2027-01-11T17:00");

    expect(await listSnapshots(fileStore)).toMatchObject([
      { takenAt: new Date("2027-01-11T17:00") },
    ]);
  });

  it("keeps three snapshots from before destructive actions, apart from the daily ones", async () => {
    const fileStore = createMemoryFileStore();

    await takeSnapshotAt(fileStore, "2027-01-10T08:00");
    for (const day of [11, 12, 13, 14])
      await takeSnapshotAt(fileStore, `2027-01-${day}T18:00`, "reset");

    expect(await listSnapshotDays(fileStore)).toEqual([14, 13, 12, 10]);
  });

  it("keeps the new snapshot when the clock was set back", async () => {
    const fileStore = createMemoryFileStore();

    for (const day of [21, 22, 23, 10])
      await takeSnapshotAt(fileStore, `2027-01-${day}T18:00`, "reset");

    expect(await listSnapshotDays(fileStore)).toEqual([23, 22, 10]);
  });

  it("rejects a write of zero bytes, and keeps the earlier snapshot instead", async () => {
    const fileStore = createMemoryFileStore();
    const faultyStore: FileStore = {
      ...fileStore,
      writeText: (directory, name) => fileStore.writeText(directory, name, ""),
    };
    await takeSnapshotAt(fileStore, "2027-01-11T08:00");

    await expect(takeSnapshotAt(faultyStore, "2027-01-11T17:00")).rejects.toThrow(
      "read back as 0 characters",
    );

    expect(await listSnapshots(fileStore)).toMatchObject([
      { takenAt: new Date("2027-01-11T08:00") },
    ]);
  });
});
