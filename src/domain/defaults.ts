import type { Profile, Schedule, Settings, Shift } from "./types";

export const BLANK_SHIFT = {
  mode: "split",
  amIn: null,
  amOut: null,
  pmIn: null,
  pmOut: null,
  endsNextDay: false,
  breakMinutes: 0,
} as const satisfies Shift;

export const DEFAULT_TIMES = { amIn: "08:00", amOut: "12:00", pmIn: "13:00", pmOut: "17:00" };

export const DEFAULT_SCHEDULE: Schedule = {
  ...BLANK_SHIFT,
  ...DEFAULT_TIMES,
  workdays: [1, 2, 3, 4, 5],
  weekdayShifts: {},
};

/** The profile fields that onboarding does not ask for. */
export const DEFAULT_PROFILE_DETAILS: Omit<Profile, "name" | "requiredHours" | "createdAt"> = {
  school: "",
  course: "",
  company: "",
  supervisorName: "",
  supervisorPosition: "",
  priorHours: 0,
  deadlineDate: null,
};

export const DEFAULT_SETTINGS: Settings = {
  countsScheduledHoursOnly: false,
  dailyCapMinutes: null,
  reminderOn: false,
  reminderTime: "18:00",
  remindsOnWorkdaysOnly: false,
  remindsToTimeOut: false,
  theme: "system",
  language: "system",
  celebrated: false,
  lastBackupAt: null,
  reportStyle: "table",
  paperSize: "a4",
  hasSignatureLines: true,
};
