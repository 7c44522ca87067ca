import type { Page } from "@playwright/test";

import { serializeBackup } from "@/src/domain/backup/backupFormat";

import { pickFile } from "../../openApp";
import { createSample } from "../../samples/createSample";
import { dismissSnapshotErrorBefore, pressControls, type GalleryState } from "../galleryState";

function pickOlderBackup(page: Page): Promise<void> {
  const exportedAt = new Date("2027-03-01T18:30");
  const text = serializeBackup(createSample("progress-50", exportedAt), exportedAt.toISOString());
  return pickFile(page, "Choose a backup file", "Sanay backup.json", text);
}

export const BACKUP_STATES: GalleryState[] = [
  { name: "backup-typical", route: "/backup" },
  { name: "backup-never", route: "/backup", options: { sample: "large" } },
  { name: "backup-saved", route: "/backup", prepare: pressControls("Save to folder") },
  {
    name: "backup-busy",
    route: "/backup",
    options: { stall: "disk" },
    prepare: pressControls("Share backup"),
  },
  {
    name: "backup-failed",
    route: "/backup",
    options: { fail: "disk" },
    prepare: dismissSnapshotErrorBefore(pressControls("Share backup")),
  },
  {
    name: "backup-sharing-unavailable",
    route: "/backup",
    options: { fail: "share" },
    prepare: pressControls("Share backup"),
  },
  { name: "reset-question", route: "/settings", prepare: pressControls("Reset all logs") },
  {
    name: "reset-after-backup",
    route: "/settings",
    prepare: pressControls("Reset all logs", "Back up first"),
  },
  {
    name: "restore-new-phone",
    route: "/",
    options: { sample: undefined },
    prepare: pressControls("Restore from backup"),
  },
  {
    name: "restore-automatic-copies",
    route: "/settings",
    prepare: pressControls("Reset all logs", "Reset", "Restore"),
  },
  { name: "restore-comparison", route: "/restore", prepare: pickOlderBackup },
  {
    name: "restore-invalid-file",
    route: "/restore",
    prepare: (page) => pickFile(page, "Choose a backup file", "notes.txt", "Not a backup"),
  },
  { name: "recovery", route: "/", options: { fail: "open" } },
  {
    name: "recovery-start-over",
    route: "/",
    options: { fail: "open" },
    prepare: pressControls("Retry", "Start over"),
  },
];
