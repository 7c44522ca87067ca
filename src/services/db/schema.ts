import { sql } from "drizzle-orm";
import { check, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import {
  ENTRY_TYPES,
  LANGUAGE_SETTINGS,
  NOTE_CATEGORIES,
  PAPER_SIZES,
  REPORT_STYLES,
  SHIFT_MODES,
  THEME_SETTINGS,
  type Schedule,
  type Shift,
} from "@/src/domain/types";

const shiftTimeColumns = {
  amIn: text("am_in"),
  amOut: text("am_out"),
  pmIn: text("pm_in"),
  pmOut: text("pm_out"),
  endsNextDay: integer("ends_next_day", { mode: "boolean" }).notNull(),
  breakMinutes: integer("break_minutes").notNull(),
};

export const profileTable = sqliteTable("profile", {
  id: integer("id").primaryKey(),
  name: text("name").notNull(),
  school: text("school").notNull(),
  course: text("course").notNull(),
  company: text("company").notNull(),
  supervisorName: text("supervisor_name").notNull(),
  supervisorPosition: text("supervisor_position").notNull(),
  requiredHours: real("required_hours").notNull(),
  priorHours: real("prior_hours").notNull(),
  deadlineDate: text("deadline_date"),
  createdAt: text("created_at").notNull(),
});

export const scheduleTable = sqliteTable("schedule", {
  id: integer("id").primaryKey(),
  mode: text("mode", { enum: SHIFT_MODES }).notNull(),
  ...shiftTimeColumns,
  lunchEndForQuickLog: text("lunch_end_for_quick_log").generatedAlwaysAs(sql`pm_in`),
  workdays: text("workdays", { mode: "json" }).$type<Schedule["workdays"]>().notNull(),
  weekdayShifts: text("weekday_shifts", { mode: "json" })
    .$type<Schedule["weekdayShifts"]>()
    .notNull(),
});

export const settingsTable = sqliteTable("settings", {
  id: integer("id").primaryKey(),
  countsScheduledHoursOnly: integer("counts_scheduled_hours_only", { mode: "boolean" }).notNull(),
  dailyCapMinutes: integer("daily_cap_minutes"),
  reminderOn: integer("reminder_on", { mode: "boolean" }).notNull(),
  reminderTime: text("reminder_time").notNull(),
  remindsOnWorkdaysOnly: integer("reminds_on_workdays_only", { mode: "boolean" }).notNull(),
  remindsToTimeOut: integer("reminds_to_time_out", { mode: "boolean" }).notNull(),
  theme: text("theme", { enum: THEME_SETTINGS }).notNull(),
  language: text("language", { enum: LANGUAGE_SETTINGS }).notNull(),
  celebrated: integer("celebrated", { mode: "boolean" }).notNull(),
  lastBackupAt: text("last_backup_at"),
  reportStyle: text("report_style", { enum: REPORT_STYLES }).notNull(),
  paperSize: text("paper_size", { enum: PAPER_SIZES }).notNull(),
  hasSignatureLines: integer("has_signature_lines", { mode: "boolean" }).notNull(),
});

export const entriesTable = sqliteTable(
  "day_entries",
  {
    id: text("id").primaryKey(),
    date: text("date").notNull().unique(),
    type: text("type", { enum: ENTRY_TYPES }).notNull(),
    mode: text("mode", { enum: SHIFT_MODES }),
    ...shiftTimeColumns,
    minutes: integer("minutes").notNull(),
    remark: text("remark").notNull(),
    isOvertimeApproved: integer("is_overtime_approved", { mode: "boolean" }).notNull(),
    scheduledShift: text("scheduled_shift", { mode: "json" }).$type<Shift>().notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
  },
  () => [check("minutes_within_one_day", sql`minutes BETWEEN 0 AND 1440`)],
);

export const notesTable = sqliteTable("notes", {
  id: text("id").primaryKey(),
  date: text("date").notNull(),
  category: text("category", { enum: NOTE_CATEGORIES }).notNull(),
  body: text("body").notNull(),
  createdAt: text("created_at").notNull(),
  updatedAt: text("updated_at").notNull(),
});
