import { countMinutesSinceLastTime, findActiveDate } from "./activeDate";
import { addDays } from "./dates";
import { BLANK_SHIFT } from "./defaults";
import { createScheduledDraft, toEntryDraft } from "./entry";
import { findEntry } from "./entryLookup";
import { isTimeInDoubtful } from "./plausibility";
import { findNextTimeField, hasLunch, listRecordedTimes } from "./shift";
import { closeStraightShift } from "./straightShift";
import type {
  ClockTime,
  DayOffEntry,
  EntryDraft,
  LocalDate,
  LocalMoment,
  Schedule,
  ScheduleData,
  TimeFieldName,
  WorkEntry,
} from "./types";

const MIN_MINUTES_BETWEEN_TAPS = 2;
const MIN_LUNCH_MINUTES = 20;

export type RecordingAction = "timeIn" | "lunchOut" | "lunchIn" | "timeOut";

export type QuickLogResult =
  | { type: "record"; action: RecordingAction; draft: EntryDraft }
  | { type: "tooSoon"; lastTime: ClockTime }
  | { type: "doubtfulTimeIn"; date: LocalDate }
  | { type: "complete"; date: LocalDate }
  | { type: "dayOff"; entry: DayOffEntry };

function getRecordingAction(entry: WorkEntry, field: TimeFieldName): RecordingAction {
  const isLunchScheduled = hasLunch(entry.scheduledShift);
  if (field === "amOut") return isLunchScheduled ? "lunchOut" : "timeOut";
  if (field === "pmIn") return isLunchScheduled ? "lunchIn" : "timeIn";
  return field === "amIn" ? "timeIn" : "timeOut";
}

function createFirstTapDraft(schedule: Schedule, date: LocalDate, time: ClockTime): EntryDraft {
  const draft = createScheduledDraft(schedule, date);
  const { mode, pmIn } = draft.shift;
  const lunchEnd = hasLunch(draft.shift) ? pmIn : (schedule.pmIn ?? pmIn);
  const isAfterLunch = mode === "split" && lunchEnd !== null && time >= lunchEnd;
  return { ...draft, shift: { ...BLANK_SHIFT, mode, [isAfterLunch ? "pmIn" : "amIn"]: time } };
}

function createLaterTapDraft(entry: WorkEntry, field: TimeFieldName, time: ClockTime): EntryDraft {
  const draft = toEntryDraft(entry);
  const shift =
    entry.mode === "straight"
      ? closeStraightShift(draft.shift, time, entry.scheduledShift)
      : { ...draft.shift, [field]: time };
  return { ...draft, shift };
}

/** Just after a half day, a tap is a repeat and not the start of an unscheduled afternoon. */
function findFieldToRecord(entry: WorkEntry, now: LocalMoment): TimeFieldName | null {
  const field = findNextTimeField(entry);
  const isHalfDayOver = field === "pmIn" && entry.scheduledShift.pmOut === null;
  return isHalfDayOver && countMinutesSinceLastTime(entry, now) < MIN_LUNCH_MINUTES ? null : field;
}

function rejectRepeatedTap(entry: WorkEntry, now: LocalMoment): QuickLogResult | null {
  const lastTime = listRecordedTimes(entry).at(-1);
  const isTooSoon = countMinutesSinceLastTime(entry, now) < MIN_MINUTES_BETWEEN_TAPS;
  return lastTime && isTooSoon ? { type: "tooSoon", lastTime } : null;
}

/** Decides what a tap at `now` does. A "record" result always carries a valid draft. */
export function resolveQuickLogTap(data: ScheduleData, now: LocalMoment): QuickLogResult {
  const date = findActiveDate(data, now);
  const entry = findEntry(data.entries, date);

  if (!entry) {
    // A double tap can straddle midnight.
    const previousEntry = findEntry(data.entries, addDays(now.date, -1));
    const rejection = previousEntry?.type === "work" ? rejectRepeatedTap(previousEntry, now) : null;
    const draft = createFirstTapDraft(data.schedule, date, now.time);
    return rejection ?? { type: "record", action: "timeIn", draft };
  }
  if (entry.type !== "work") return { type: "dayOff", entry };

  const field = findFieldToRecord(entry, now);
  if (!field) return { type: "complete", date };
  const rejection = rejectRepeatedTap(entry, now);
  if (rejection) return rejection;

  const draft = createLaterTapDraft(entry, field, now.time);
  if (isTimeInDoubtful(draft.shift, entry.scheduledShift)) return { type: "doubtfulTimeIn", date };
  return { type: "record", action: getRecordingAction(entry, field), draft };
}

/** Names the next accepted tap, for the button. Null on a Holiday or Absent day. */
export function getNextQuickLogAction(
  data: ScheduleData,
  now: LocalMoment,
): RecordingAction | "viewDay" | null {
  const entry = findEntry(data.entries, findActiveDate(data, now));
  if (!entry) return "timeIn";
  if (entry.type !== "work") return null;
  const field = findFieldToRecord(entry, now);
  return field ? getRecordingAction(entry, field) : "viewDay";
}
