import { addDays, toInstant } from "@/src/domain/dates";
import { BLANK_SHIFT, DEFAULT_SCHEDULE } from "@/src/domain/defaults";
import { createEntry, createScheduledDraft } from "@/src/domain/entry";
import { getScheduledShift, isWorkday } from "@/src/domain/schedule";
import { toClockTime, toMinutes } from "@/src/domain/times";
import type {
  ClockTime,
  DayEntry,
  EntryDraft,
  EntryType,
  LocalDate,
  LocalMoment,
  Schedule,
} from "@/src/domain/types";

import { SAMPLE_REMARKS } from "./sampleText";

const TIME_IN_OFFSETS = [0, -4, 0, 0, 6, 0, -2];
const TIME_OUT_OFFSETS = [-15, 56, 0, 0, 0, 5, 0, -20, 0, 0, 0, 12, -10];
const TODAY_TAPS = { amIn: "07:58", amOut: "12:02", pmIn: "12:59", pmOut: "17:03" };

export function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no element for index ${index}.`);
  return item;
}

function offsetTime(time: ClockTime | null, minutes: number): ClockTime | null {
  return time && toClockTime(toMinutes(time) + minutes);
}

function createSampleEntry(schedule: Schedule, draft: EntryDraft): DayEntry {
  const { date } = draft;
  const createdAt = toInstant({ date, time: "17:30" }).toISOString();
  const scheduledShift = getScheduledShift(schedule, date);
  return createEntry(draft, {
    id: `entry-${date}`,
    scheduledShift,
    createdAt,
    updatedAt: createdAt,
  });
}

function getSampleType(index: number): EntryType {
  if (index % 29 === 4) return "holiday";
  return index % 41 === 2 ? "absent" : "work";
}

/** Returns entries for the `entryCount` workdays before `today`, with slightly untidy times. */
export function createHistory(
  schedule: Schedule,
  today: LocalDate,
  entryCount: number,
): DayEntry[] {
  const entries: DayEntry[] = [];
  for (let date = addDays(today, -1); entries.length < entryCount; date = addDays(date, -1)) {
    if (!isWorkday(schedule, date)) continue;
    const index = entries.length;
    const draft = createScheduledDraft(schedule, date);
    const type = getSampleType(index);
    const shift = {
      ...draft.shift,
      amIn: offsetTime(draft.shift.amIn, pickCyclically(TIME_IN_OFFSETS, index)),
      pmOut: offsetTime(draft.shift.pmOut, pickCyclically(TIME_OUT_OFFSETS, index)),
    };
    const remark = type === "work" ? pickCyclically(SAMPLE_REMARKS, index) : "";
    entries.push(createSampleEntry(schedule, { ...draft, type, shift, remark }));
  }
  return entries.reverse();
}

/** Returns the entry that Quick Log would have made by `now`: none before the first tap. */
export function createTodayEntries(now: LocalMoment): DayEntry[] {
  const taps = Object.entries(TODAY_TAPS).filter(([, time]) => time <= now.time);
  if (taps.length === 0 || !isWorkday(DEFAULT_SCHEDULE, now.date)) return [];
  const shift = { ...BLANK_SHIFT, ...Object.fromEntries(taps) };
  return [
    createSampleEntry(DEFAULT_SCHEDULE, {
      ...createScheduledDraft(DEFAULT_SCHEDULE, now.date),
      shift,
    }),
  ];
}
