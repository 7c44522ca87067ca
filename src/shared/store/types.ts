import type { LogbookChange } from "@/src/domain/logbookChange";
import type { Logbook, Timestamp } from "@/src/domain/types";

/** Reverts the action that returned it, except for records that have changed again since. */
export type Undo = () => void;

export interface ActionContext {
  getLogbook(): Logbook;
  getTimestamp(): Timestamp;
  createId(): string;
  commitChange(change: LogbookChange): void;
  replaceLogbook(logbook: Logbook): void;
}
