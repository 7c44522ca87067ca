import { BLANK_SHIFT } from "./defaults";
import { getEntryScheduledShift, getScheduledShift } from "./schedule";
import { calculateWorkedMinutes, extractShift } from "./shift";
import type { DayEntry, EntryDraft, LocalDate, Schedule, ScheduleData } from "./types";

/** The part of an entry that the app decides. */
export type EntryMetadata = Pick<DayEntry, "id" | "scheduledShift" | "createdAt" | "updatedAt">;

/** Computes `minutes`, and clears the times of a Holiday or Absent day. */
export function createEntry(draft: EntryDraft, metadata: EntryMetadata): DayEntry {
  const { id, scheduledShift, createdAt, updatedAt } = metadata;
  const record = {
    id,
    date: draft.date,
    remark: draft.remark,
    scheduledShift,
    createdAt,
    updatedAt,
  };
  if (draft.type !== "work") {
    return {
      ...record,
      ...BLANK_SHIFT,
      type: draft.type,
      mode: null,
      minutes: 0,
      isOvertimeApproved: false,
    };
  }
  return {
    ...record,
    ...extractShift(draft.shift),
    type: "work",
    minutes: calculateWorkedMinutes(draft.shift),
    isOvertimeApproved: draft.isOvertimeApproved,
  };
}

/** The draft of a Holiday or Absent day carries its scheduled shift, ready for a change to Work. */
export function toEntryDraft(entry: DayEntry): EntryDraft {
  const { date, type, isOvertimeApproved, remark } = entry;
  const shift = entry.type === "work" ? extractShift(entry) : entry.scheduledShift;
  return { date, type, shift, isOvertimeApproved, remark };
}

/** Returns a work day with the times that are scheduled for `date`. */
export function createScheduledDraft(schedule: Schedule, date: LocalDate): EntryDraft {
  const shift = getScheduledShift(schedule, date);
  return { date, type: "work", shift, isOvertimeApproved: false, remark: "" };
}

/** A future date may be Holiday or Absent only. */
export function isFutureWork(draft: Pick<EntryDraft, "date" | "type">, today: LocalDate): boolean {
  return draft.type === "work" && draft.date > today;
}

/** Returns the entry that saving `draft` would give, for its hours. It has no ID or timestamps. */
export function previewEntry(draft: EntryDraft, data: ScheduleData): DayEntry {
  const scheduledShift = getEntryScheduledShift(data, draft.date);
  return createEntry(draft, { scheduledShift, id: "", createdAt: "", updatedAt: "" });
}
