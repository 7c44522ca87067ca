import { compareNotes } from "@/src/domain/ordering";
import { profileSchema, scheduleSchema, settingsSchema } from "@/src/domain/schemas";
import type { DayEntry, Logbook } from "@/src/domain/types";

import { entriesTable, notesTable, profileTable, scheduleTable, settingsTable } from "./schema";
import type { SqliteDatabase } from "./types";

function isDayEntry(row: typeof entriesTable.$inferSelect): row is DayEntry {
  return row.type === "work" ? row.mode !== null : row.mode === null && row.minutes === 0;
}

/** Returns null before onboarding. Invalid rows throw; they never fall back to defaults. */
export function readLogbook(database: SqliteDatabase): Logbook | null {
  const [profile] = database.select().from(profileTable).all();
  const entries = database.select().from(entriesTable).orderBy(entriesTable.date).all();
  if (!profile && entries.length === 0) return null;
  if (!entries.every(isDayEntry)) {
    throw new Error("A row of day_entries has a mode or minutes that contradict its type.");
  }
  return {
    profile: profileSchema.parse(profile),
    schedule: scheduleSchema.parse(database.select().from(scheduleTable).get()),
    settings: settingsSchema.parse(database.select().from(settingsTable).get()),
    entries,
    notes: database.select().from(notesTable).all().sort(compareNotes),
  };
}
