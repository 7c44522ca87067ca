import * as z from "zod";

import { BLANK_SHIFT, DEFAULT_PROFILE_DETAILS, DEFAULT_SETTINGS } from "../defaults";
import {
  entryDraftSchema,
  noteDraftSchema,
  profileSchema,
  scheduledShiftSchema,
  scheduleSchema,
  settingsSchema,
  timestampSchema,
} from "../schemas";
import type { Logbook, Timestamp } from "../types";

export const BACKUP_FORMAT_VERSION = 1;

export function serializeBackup(
  { profile, schedule, settings, entries, notes }: Logbook,
  exportedAt: Timestamp,
): string {
  return JSON.stringify({
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    profile: { id: 1, ...profile },
    schedule: { ...schedule, lunchEndForQuickLog: schedule.pmIn },
    settings,
    entries,
    notes,
  });
}

const recordSchema = z.looseObject({});
const metadataShape = {
  id: z.string().min(1),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};
const SHIFT_DEFAULTS = { endsNextDay: false, breakMinutes: 0 };

/** Reshapes a record of the file into the input of `schema`, which is the one that its form uses. */
function adaptRecord<Output>(
  adapt: (record: Record<string, unknown>) => unknown,
  schema: z.ZodType<Output>,
): z.ZodType<Output> {
  return recordSchema.transform(adapt).pipe(schema);
}

function adaptSchedule(record: Record<string, unknown>): unknown {
  const unusedLunch = record.mode === "straight" && { amOut: null, pmIn: null };
  return { ...SHIFT_DEFAULTS, weekdayShifts: {}, ...record, ...unusedLunch };
}

function adaptEntry(record: Record<string, unknown>): unknown {
  const shift = record.type === "work" ? { ...SHIFT_DEFAULTS, ...record } : BLANK_SHIFT;
  return { isOvertimeApproved: false, ...record, shift };
}

/** Validates every record, drops unknown keys, and supplies the defaults of optional fields. */
export const backupSchema = z.object({
  profile: adaptRecord((record) => ({ ...DEFAULT_PROFILE_DETAILS, ...record }), profileSchema),
  schedule: adaptRecord(adaptSchedule, scheduleSchema),
  settings: adaptRecord((record) => ({ ...DEFAULT_SETTINGS, ...record }), settingsSchema),
  entries: z.array(
    adaptRecord(
      adaptEntry,
      entryDraftSchema.safeExtend({
        ...metadataShape,
        scheduledShift: scheduledShiftSchema.optional(),
      }),
    ),
  ),
  notes: z.array(noteDraftSchema.extend(metadataShape)),
  exportedAt: timestampSchema,
});
