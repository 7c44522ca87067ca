import * as z from "zod";

import { createEntry } from "../entry";
import { MAX_ENTRY_COUNT, MAX_NOTE_COUNT } from "../limits";
import { compareEntries, compareNotes } from "../ordering";
import { getScheduledShift } from "../schedule";
import type { Logbook, Timestamp } from "../types";
import { BACKUP_FORMAT_VERSION, backupSchema } from "./backupFormat";

export interface Backup {
  exportedAt: Timestamp;
  logbook: Logbook;
}

export type BackupProblem =
  | { kind: "empty" | "notJson" | "notBackup" | "tooManyRecords" }
  | { kind: "unknownVersion" | "missingPart" | "duplicateDate" | "duplicateId"; value: string }
  /** `path` leads to the value, such as ["entries", 2, "date"]. `message` is the schema's. */
  | { kind: "invalidValue"; path: PropertyKey[]; message: string };

export type BackupParseResult =
  { isValid: true; backup: Backup } | { isValid: false; problem: BackupProblem };

const versionSchema = z.object({ formatVersion: z.number() });
const recordCountSchema = z.object({
  entries: z.array(z.unknown()).max(MAX_ENTRY_COUNT),
  notes: z.array(z.unknown()).max(MAX_NOTE_COUNT),
});

function rejectBackup(problem: BackupProblem): BackupParseResult {
  return { isValid: false, problem };
}

function findDuplicate(values: string[]): string | undefined {
  return [...values].sort().find((value, index, sortedValues) => value === sortedValues[index + 1]);
}

function findEnvelopeProblem(json: unknown): BackupProblem | null {
  const version = versionSchema.safeParse(json).data?.formatVersion;
  if (version === undefined) return { kind: "notBackup" };
  if (version !== BACKUP_FORMAT_VERSION) return { kind: "unknownVersion", value: String(version) };
  const isOverLimit = recordCountSchema
    .safeParse(json)
    .error?.issues.some(({ code }) => code === "too_big");
  return isOverLimit ? { kind: "tooManyRecords" } : null;
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): BackupProblem {
  if (!issue) return { kind: "notBackup" };
  if (issue.path.length === 1) return { kind: "missingPart", value: String(issue.path[0]) };
  // An entry is flat in the file; only its draft nests the times under "shift".
  return {
    kind: "invalidValue",
    path: issue.path.filter((key) => key !== "shift"),
    message: issue.message,
  };
}

function validateBackup(json: unknown): BackupParseResult {
  const envelopeProblem = findEnvelopeProblem(json);
  if (envelopeProblem) return rejectBackup(envelopeProblem);
  const result = backupSchema.safeParse(json);
  if (!result.success) return rejectBackup(describeFirstIssue(result.error));

  const { exportedAt, profile, schedule, settings, notes } = result.data;
  const entries = result.data.entries.map((record) =>
    createEntry(record, {
      ...record,
      scheduledShift: record.scheduledShift ?? getScheduledShift(schedule, record.date),
    }),
  );
  const duplicateDate = findDuplicate(entries.map(({ date }) => date));
  if (duplicateDate) return rejectBackup({ kind: "duplicateDate", value: duplicateDate });
  const duplicateId =
    findDuplicate(entries.map(({ id }) => id)) ?? findDuplicate(notes.map(({ id }) => id));
  if (duplicateId) return rejectBackup({ kind: "duplicateId", value: duplicateId });

  const logbook = {
    profile,
    schedule,
    settings,
    entries: entries.sort(compareEntries),
    notes: notes.sort(compareNotes),
  };
  return { isValid: true, backup: { exportedAt, logbook } };
}

/** Accepts the file only if every record is valid. It recomputes each entry's `minutes`. */
export function parseBackup(text: string): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const jsonText = text.trim();
  if (jsonText === "") return rejectBackup({ kind: "empty" });
  try {
    return validateBackup(JSON.parse(jsonText));
  } catch (error) {
    if (error instanceof SyntaxError) return rejectBackup({ kind: "notJson" });
    throw error;
  }
}
