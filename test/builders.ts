import {
  BLANK_SHIFT,
  DEFAULT_PROFILE_DETAILS,
  DEFAULT_SCHEDULE,
  DEFAULT_SETTINGS,
} from "@/src/domain/defaults";
import { compareEntries, compareNotes } from "@/src/domain/ordering";
import { calculateWorkedMinutes, extractShift } from "@/src/domain/shift";
import type {
  DayEntry,
  DayOffEntry,
  Logbook,
  Note,
  Profile,
  Schedule,
  Settings,
  Shift,
  WorkEntry,
} from "@/src/domain/types";

const MONDAY = "2027-01-11";
const TIMESTAMPS = { createdAt: "2027-01-04T00:00:00.000Z", updatedAt: "2027-01-04T00:00:00.000Z" };

/** 08:00–12:00 and 13:00–17:00, Monday to Friday. */
export const SPLIT_SCHEDULE = DEFAULT_SCHEDULE;
export const SPLIT_SHIFT = extractShift(SPLIT_SCHEDULE);

export function buildStraightShift(
  amIn: string | null,
  pmOut: string | null,
  overrides: Partial<Shift> = {},
): Shift {
  return { ...BLANK_SHIFT, mode: "straight", amIn, pmOut, ...overrides };
}

export const NIGHT_SHIFT = buildStraightShift("22:00", "06:00", { endsNextDay: true });
/** 22:00–06:00, Monday to Friday. */
export const NIGHT_SCHEDULE: Schedule = { ...SPLIT_SCHEDULE, ...NIGHT_SHIFT };

/** Defaults to `SPLIT_SHIFT` on Monday 2027-01-11. `minutes` follows from the times. */
export function buildWorkEntry(overrides: Partial<Omit<WorkEntry, "minutes">> = {}): WorkEntry {
  const date = overrides.date ?? MONDAY;
  const entry = {
    id: `entry-${date}`,
    date,
    type: "work" as const,
    ...SPLIT_SHIFT,
    remark: "",
    isOvertimeApproved: false,
    scheduledShift: SPLIT_SHIFT,
    ...TIMESTAMPS,
    ...overrides,
  };
  return { ...entry, minutes: calculateWorkedMinutes(entry) };
}

/** Defaults to a Holiday on Monday 2027-01-11. */
export function buildDayOffEntry(overrides: Partial<DayOffEntry> = {}): DayOffEntry {
  const workEntry = buildWorkEntry({ date: overrides.date ?? MONDAY });
  return { ...workEntry, ...BLANK_SHIFT, type: "holiday", mode: null, minutes: 0, ...overrides };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    id: "note-1",
    date: MONDAY,
    category: "task",
    body: "Sorted the mail",
    ...TIMESTAMPS,
    ...overrides,
  };
}

interface LogbookOverrides {
  profile?: Partial<Profile>;
  schedule?: Partial<Schedule>;
  settings?: Partial<Settings>;
  entries?: readonly DayEntry[];
  notes?: readonly Note[];
}

/** Defaults to 486 required hours, `SPLIT_SCHEDULE`, and no entries or notes. */
export function buildLogbook(overrides: LogbookOverrides = {}): Logbook {
  return {
    profile: {
      ...DEFAULT_PROFILE_DETAILS,
      name: "Test Trainee",
      requiredHours: 486,
      createdAt: TIMESTAMPS.createdAt,
      ...overrides.profile,
    },
    schedule: { ...SPLIT_SCHEDULE, ...overrides.schedule },
    settings: { ...DEFAULT_SETTINGS, ...overrides.settings },
    entries: [...(overrides.entries ?? [])].sort(compareEntries),
    notes: [...(overrides.notes ?? [])].sort(compareNotes),
  };
}
