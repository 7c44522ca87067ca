import { addDays, toInstant, toLocalMoment } from "@/src/domain/dates";
import {
  BLANK_SHIFT,
  DEFAULT_PROFILE_DETAILS,
  DEFAULT_SCHEDULE,
  DEFAULT_SETTINGS,
} from "@/src/domain/defaults";
import { compareNotes } from "@/src/domain/ordering";
import type { LocalDate, Logbook, Note, Schedule } from "@/src/domain/types";

import { createHistory, createTodayEntries, pickCyclically } from "./sampleEntries";
import { LONG_PROFILE, SAMPLE_NOTES, SAMPLE_PROFILE } from "./sampleText";

export const SAMPLE_NAMES = [
  "empty",
  "progress-50",
  "progress-99",
  "complete",
  "needs-review",
  "night-shift",
  "long-text",
  "large",
] as const;

const NIGHT_SCHEDULE: Schedule = {
  ...DEFAULT_SCHEDULE,
  ...BLANK_SHIFT,
  mode: "straight",
  amIn: "22:00",
  pmOut: "06:00",
  endsNextDay: true,
  breakMinutes: 30,
};

function createNotes(dates: LocalDate[]): Note[] {
  const notes = [...dates].reverse().map((date, index) => {
    const createdAt = toInstant({ date, time: "18:00" }).toISOString();
    return {
      ...pickCyclically(SAMPLE_NOTES, index),
      id: `note-${date}`,
      date,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return notes.sort(compareNotes);
}

function createLogbook(today: LocalDate, entryCount: number, schedule = DEFAULT_SCHEDULE): Logbook {
  const entries = createHistory(schedule, today, entryCount);
  const createdAt = toInstant({ date: entries[0]?.date ?? today, time: "07:00" }).toISOString();
  return {
    profile: { ...SAMPLE_PROFILE, deadlineDate: null, createdAt },
    schedule,
    settings: DEFAULT_SETTINGS,
    entries,
    notes: createNotes(entries.slice(-12).map(({ date }) => date)),
  };
}

/** Every sample ends at `instant`, so it looks current under any clock. */
export function createSample(
  name: (typeof SAMPLE_NAMES)[number],
  instant: Date,
  largeEntryCount = 1000,
): Logbook {
  const now = toLocalMoment(instant);
  switch (name) {
    case "empty": {
      const logbook = createLogbook(now.date, 0);
      return { ...logbook, profile: { ...logbook.profile, ...DEFAULT_PROFILE_DETAILS } };
    }
    case "progress-50": {
      const logbook = createLogbook(now.date, 32);
      const lastBackupAt = toInstant({ ...now, date: addDays(now.date, -16) }).toISOString();
      return {
        ...logbook,
        profile: { ...logbook.profile, deadlineDate: addDays(now.date, 51) },
        settings: { ...DEFAULT_SETTINGS, reminderOn: true, lastBackupAt },
        entries: [...logbook.entries, ...createTodayEntries(now)],
      };
    }
    case "progress-99":
      return createLogbook(now.date, 65);
    case "complete":
      return {
        ...createLogbook(now.date, 66),
        settings: { ...DEFAULT_SETTINGS, celebrated: true },
      };
    case "needs-review": {
      const logbook = createLogbook(now.date, 32);
      const lastDate = logbook.entries.at(-1)?.date ?? now.date;
      const openEntries = createTodayEntries({ date: lastDate, time: "14:00" });
      return { ...logbook, entries: [...logbook.entries.slice(0, -1), ...openEntries] };
    }
    case "night-shift":
      return createLogbook(now.date, 20, NIGHT_SCHEDULE);
    case "long-text": {
      const { profile, entries, notes, ...logbook } = createLogbook(now.date, 32);
      return {
        ...logbook,
        profile: { ...profile, ...LONG_PROFILE, deadlineDate: addDays(now.date, 30) },
        entries: entries.map((entry) => ({
          ...entry,
          remark: entry.remark && `${entry.remark}. `.repeat(12),
        })),
        notes: notes.map((note) => ({ ...note, body: `${note.body} `.repeat(12) })),
      };
    }
    case "large": {
      const logbook = createLogbook(now.date, largeEntryCount);
      const notes = createNotes(logbook.entries.map(({ date }) => date));
      return { ...logbook, profile: { ...logbook.profile, requiredHours: 10_000 }, notes };
    }
  }
}
