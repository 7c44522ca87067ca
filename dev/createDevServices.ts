import { randomUUID } from "expo-crypto";
import type { SqlJsStatic } from "sql.js";

import type { AppServices, Clock, FileStore } from "@/src/services/types";

import type { DevOptions } from "./devOptions";
import { createBrowserDatabase } from "./standIns/browserDatabase";
import { createBrowserFilePicker, createBrowserFileSharer } from "./standIns/browserFiles";
import { createBrowserPdfServices } from "./standIns/browserPdf";
import { createMemoryFileStore } from "./standIns/memoryFileStore";
import { createRecordingScheduler } from "./standIns/recordingScheduler";

function createRunningClock(startTime: string | undefined): Clock {
  const offsetMs = startTime ? new Date(startTime).getTime() - Date.now() : 0;
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

function injectDiskFault(fileStore: FileStore, { fail, stall }: DevOptions): FileStore {
  if (fail === "disk") {
    return {
      ...fileStore,
      writeText: () => Promise.reject(new Error("ENOSPC: no space left on device")),
    };
  }
  return stall === "disk"
    ? { ...fileStore, writeText: () => new Promise(() => undefined) }
    : fileStore;
}

export function createDevServices(options: DevOptions, sqlJs: Promise<SqlJsStatic>): AppServices {
  const clock = createRunningClock(options.now);
  const fileStore = createMemoryFileStore();
  const notificationScheduler = createRecordingScheduler(clock);
  notificationScheduler.isPermissionGranted = options.notifications !== "denied";
  if (options.fail === "schedule") {
    notificationScheduler.scheduleNotification = () =>
      Promise.reject(new Error("The alarm service is unavailable."));
  }
  return {
    clock,
    notificationScheduler,
    idGenerator: { createId: randomUUID },
    database: createBrowserDatabase(sqlJs, options, clock),
    fileStore: injectDiskFault(fileStore, options),
    filePicker: createBrowserFilePicker(fileStore),
    fileSharer: createBrowserFileSharer(fileStore, options),
    ...createBrowserPdfServices(fileStore, options),
  };
}
