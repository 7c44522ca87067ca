import { toLocalMoment } from "../dates";

const SNAPSHOT_REASONS = ["daily", "restore", "reset", "import", "schedule", "recovery"] as const;
const DAILY_SNAPSHOT_COUNT = 7;
const SAFETY_SNAPSHOT_COUNT = 3;

/** "daily", or the destructive action that the snapshot precedes. */
export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number];

export interface SnapshotLabel {
  reason: SnapshotReason;
  takenAt: Date;
}

export function getSnapshotFileName({ reason, takenAt }: SnapshotLabel): string {
  return `${reason}-${takenAt.getTime()}.json`;
}

/** Returns null for a file that is not a snapshot. */
export function parseSnapshotFileName(fileName: string): SnapshotLabel | null {
  const [, reasonText, epochMs] = /^(\w+)-(\d+)\.json$/.exec(fileName) ?? [];
  const reason = SNAPSHOT_REASONS.find((candidate) => candidate === reasonText);
  return reason ? { reason, takenAt: new Date(Number(epochMs)) } : null;
}

/** Keeps the latest daily snapshot of seven dates, and three others. Pass the newest first. */
export function listExpiredSnapshots<Snapshot extends SnapshotLabel>(
  snapshots: Snapshot[],
): Snapshot[] {
  const dailySnapshots = snapshots.filter(({ reason }) => reason === "daily");
  const dailyDates = dailySnapshots.map(({ takenAt }) => toLocalMoment(takenAt).date);
  const retainedSnapshots = [
    ...[...new Set(dailyDates)]
      .slice(0, DAILY_SNAPSHOT_COUNT)
      .map((date) => dailySnapshots[dailyDates.indexOf(date)]),
    ...snapshots.filter(({ reason }) => reason !== "daily").slice(0, SAFETY_SNAPSHOT_COUNT),
  ];
  return snapshots.filter((snapshot) => !retainedSnapshots.includes(snapshot));
}
