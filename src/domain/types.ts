/** A date in the phone's time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type LocalMonth = string;
/** A wall-clock time, as 24-hour `HH:mm`. String order is chronological order. */
export type ClockTime = string;
/** ISO 8601 in UTC. */
export type Timestamp = string;

export interface LocalMoment {
  date: LocalDate;
  time: ClockTime;
}

/** Both bounds are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** In display order, Monday first. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export const SHIFT_MODES = ["split", "straight"] as const;
export const TIME_FIELDS = ["amIn", "amOut", "pmIn", "pmOut"] as const;
export const ENTRY_TYPES = ["work", "holiday", "absent"] as const;
export const NOTE_CATEGORIES = ["task", "learning", "reminder"] as const;
export const THEME_SETTINGS = ["system", "light", "dark"] as const;
export const LANGUAGE_SETTINGS = ["system", "en", "fil"] as const;
export const REPORT_STYLES = ["table", "detailed", "form48", "journal"] as const;
export const PAPER_SIZES = ["a4", "letter", "long", "legal"] as const;

export type Weekday = (typeof WEEKDAYS)[number];
export type ShiftMode = (typeof SHIFT_MODES)[number];
export type TimeFieldName = (typeof TIME_FIELDS)[number];
export type EntryType = (typeof ENTRY_TYPES)[number];
export type NoteCategory = (typeof NOTE_CATEGORIES)[number];
export type ThemeSetting = (typeof THEME_SETTINGS)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Language = Exclude<LanguageSetting, "system">;
export type ReportStyle = (typeof REPORT_STYLES)[number];
export type PaperSize = (typeof PAPER_SIZES)[number];

/** A straight shift stores its time in as `amIn` and its time out as `pmOut`. */
export interface Shift {
  mode: ShiftMode;
  amIn: ClockTime | null;
  amOut: ClockTime | null;
  pmIn: ClockTime | null;
  pmOut: ClockTime | null;
  /** Straight shifts only. */
  endsNextDay: boolean;
  /** Straight shifts only. */
  breakMinutes: number;
}

export interface Profile {
  name: string;
  school: string;
  course: string;
  company: string;
  supervisorName: string;
  supervisorPosition: string;
  requiredHours: number;
  /** Hours credited outside the app. They count towards the total, not the days or the average. */
  priorHours: number;
  deadlineDate: LocalDate | null;
  createdAt: Timestamp;
}

/** The inherited fields are the usual shift. */
export interface Schedule extends Shift {
  workdays: Weekday[];
  weekdayShifts: Partial<Record<Weekday, Shift>>;
}

interface EntryRecord {
  id: string;
  date: LocalDate;
  /** Time worked. Every total uses `calculateCreditedMinutes` instead. */
  minutes: number;
  remark: string;
  isOvertimeApproved: boolean;
  /** The shift that was scheduled for `date` when the entry was created. */
  scheduledShift: Shift;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The times of a work day, with the shift that they are measured against. */
export interface RecordedShift extends Shift {
  scheduledShift: Shift;
}

export interface WorkEntry extends EntryRecord, Shift {
  type: "work";
}

export interface DayOffEntry extends EntryRecord {
  type: "holiday" | "absent";
  mode: null;
  amIn: null;
  amOut: null;
  pmIn: null;
  pmOut: null;
  endsNextDay: false;
  breakMinutes: 0;
}

export type DayEntry = WorkEntry | DayOffEntry;

/** The part of an entry that the user decides. `shift` is ignored unless `type` is "work". */
export interface EntryDraft {
  date: LocalDate;
  type: EntryType;
  shift: Shift;
  isOvertimeApproved: boolean;
  remark: string;
}

export interface NoteDraft {
  date: LocalDate;
  category: NoteCategory;
  body: string;
}

export interface Note extends NoteDraft {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface CreditRules {
  countsScheduledHoursOnly: boolean;
  dailyCapMinutes: number | null;
}

export interface Settings extends CreditRules {
  reminderOn: boolean;
  reminderTime: ClockTime;
  remindsOnWorkdaysOnly: boolean;
  remindsToTimeOut: boolean;
  theme: ThemeSetting;
  language: LanguageSetting;
  celebrated: boolean;
  lastBackupAt: Timestamp | null;
  reportStyle: ReportStyle;
  paperSize: PaperSize;
  hasSignatureLines: boolean;
}

/** Everything that the app saves. */
export interface Logbook {
  profile: Profile;
  schedule: Schedule;
  settings: Settings;
  /** Ascending by date, at most one for each date. */
  entries: readonly DayEntry[];
  /** In the order of `compareNotes`: newest first. */
  notes: readonly Note[];
}

/** What the rules about dates and shifts need of a logbook. */
export type ScheduleData = Pick<Logbook, "entries" | "schedule">;
