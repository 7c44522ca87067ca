import type { ComponentType } from "react";

import type { LogbookChange } from "@/src/domain/logbookChange";
import type { LocalDate, Logbook } from "@/src/domain/types";

/** Each write is one transaction: it commits whole, or throws and changes nothing. */
export interface Repository {
  /** Returns null before onboarding. Throws if the stored data is invalid. */
  loadLogbook(): Logbook | null;
  commitChange(change: LogbookChange): void;
  replaceLogbook(logbook: Logbook): void;
}

export interface DatabaseFile {
  /** Opens or creates the database and applies pending migrations. May be called again to retry. */
  openRepository(): Promise<Repository>;
  /**
   * Renames an unreadable database, so that `openRepository` creates a new one. Resolves to a
   * function that discards the new database and renames the old one back.
   */
  quarantineFile(): Promise<() => void>;
}

export interface Clock {
  getNow(): Date;
}

export interface IdGenerator {
  createId(): string;
}

export interface ScheduledNotification {
  /** Scheduling an ID again replaces the pending notification that has it. */
  id: string;
  /** Must be in the future. */
  triggerAt: Date;
  title: string;
  body: string;
  /** The date whose editor a press opens. */
  date: LocalDate;
}

export interface NotificationScheduler {
  /** Does not prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  listPending(): Promise<ScheduledNotification[]>;
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotifications(ids: string[]): Promise<void>;
  /** Reports each press, including the one that launched the app. Returns the unsubscriber. */
  subscribeToPresses(onPress: (date: LocalDate) => void): () => void;
}

/** In points. */
export interface PageSize {
  width: number;
  height: number;
}

export interface PdfPrinter {
  /** Resolves to the URI of a PDF in the cache directory. */
  printToFile(html: string, pageSize: PageSize): Promise<string>;
}

export interface PdfViewerProps {
  /** A URI from `PdfPrinter.printToFile`. */
  uri: string;
  onError: (error: Error) => void;
}

/** The system may empty "cache". "snapshots" is inside the app's document directory. */
export type StorageDirectory = "cache" | "snapshots";

export interface StoredFile {
  name: string;
  uri: string;
}

export interface FileStore {
  /** Creates or overwrites a UTF-8 file, and resolves to its URI. */
  writeText(directory: StorageDirectory, name: string, text: string): Promise<string>;
  /** Decodes UTF-8. The result may start with a byte-order mark. */
  readText(uri: string): Promise<string>;
  /** Copies a file to `name` in the cache directory, overwriting, and resolves to the copy's URI. */
  copyToCache(uri: string, name: string): Promise<string>;
  listFiles(directory: StorageDirectory): Promise<StoredFile[]>;
  deleteFile(uri: string): Promise<void>;
}

export interface OutgoingFile extends StoredFile {
  mimeType: "application/pdf" | "application/json" | "text/csv";
}

export interface FileSharer {
  /** Opens the share sheet, which does not report cancellation: "opened" covers both outcomes. */
  shareFile(file: OutgoingFile): Promise<"opened" | "unavailable">;
  /** Copies the file to a directory that the user picks. Null on iOS, where the share sheet saves. */
  saveToDirectory: ((file: OutgoingFile) => Promise<"saved" | "cancelled">) | null;
}

export interface PickedFile extends StoredFile {
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Everything that differs between the phone, the dev entry and the tests. */
export interface AppServices {
  database: DatabaseFile;
  clock: Clock;
  idGenerator: IdGenerator;
  notificationScheduler: NotificationScheduler;
  pdfPrinter: PdfPrinter;
  PdfViewer: ComponentType<PdfViewerProps>;
  fileStore: FileStore;
  fileSharer: FileSharer;
  filePicker: FilePicker;
}
