import * as z from "zod";

import { parseHoursText } from "./hoursText";
import { MAX_DATE, MAX_HOURS, MAX_PROFILE_FIELD_LENGTH, MAX_TEXT_LENGTH, MIN_DATE } from "./limits";
import {
  validateShift,
  validateUsualShift,
  validateWeekdayShift,
  type ShiftErrors,
} from "./shiftValidation";
import { MINUTES_PER_DAY } from "./times";
import {
  ENTRY_TYPES,
  LANGUAGE_SETTINGS,
  NOTE_CATEGORIES,
  PAPER_SIZES,
  REPORT_STYLES,
  SHIFT_MODES,
  THEME_SETTINGS,
  WEEKDAYS,
} from "./types";

// Every custom message in this file is a ValidationCode.

function addShiftIssues(errors: ShiftErrors, context: z.RefinementCtx, path: string[] = []): void {
  for (const [field, message] of Object.entries(errors)) {
    context.addIssue({ code: "custom", message, path: [...path, field] });
  }
}

export const localDateSchema = z.iso
  .date("dateInvalid")
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, "dateInvalid");

export const timestampSchema = z.iso.datetime({ offset: true, error: "dateInvalid" });

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "timeInvalid");
const longTextSchema = z.string().max(MAX_TEXT_LENGTH, "textTooLong");
const profileTextSchema = z.string().trim().max(MAX_PROFILE_FIELD_LENGTH, "profileFieldTooLong");

const shiftSchema = z.object({
  mode: z.enum(SHIFT_MODES),
  amIn: clockTimeSchema.nullable(),
  amOut: clockTimeSchema.nullable(),
  pmIn: clockTimeSchema.nullable(),
  pmOut: clockTimeSchema.nullable(),
  endsNextDay: z.boolean(),
  breakMinutes: z.int().min(0),
});

export const scheduledShiftSchema = shiftSchema.superRefine((shift, context) =>
  addShiftIssues(validateWeekdayShift(shift), context),
);

export const scheduleSchema = shiftSchema
  .extend({
    workdays: z.array(z.literal(WEEKDAYS)).min(1, "workdayRequired"),
    weekdayShifts: z.partialRecord(z.literal(WEEKDAYS), scheduledShiftSchema),
  })
  .superRefine((schedule, context) => addShiftIssues(validateUsualShift(schedule), context));

/** Omits the rule on future dates (`isFutureWork`), which does not apply to a backup. */
export const entryDraftSchema = z
  .object({
    date: localDateSchema,
    type: z.enum(ENTRY_TYPES),
    shift: shiftSchema,
    isOvertimeApproved: z.boolean(),
    remark: longTextSchema,
  })
  .superRefine((draft, context) => {
    if (draft.type === "work") addShiftIssues(validateShift(draft.shift), context, ["shift"]);
  });

export const noteDraftSchema = z.object({
  date: localDateSchema,
  category: z.enum(NOTE_CATEGORIES),
  body: longTextSchema.regex(/\S/, "noteBodyRequired"),
});

export const profileSchema = z.object({
  name: profileTextSchema.min(1, "nameRequired"),
  school: profileTextSchema,
  course: profileTextSchema,
  company: profileTextSchema,
  supervisorName: profileTextSchema,
  supervisorPosition: profileTextSchema,
  // Progress shows one decimal, so a finer target could not be shown exactly.
  requiredHours: z.number("requiredHoursInvalid").min(1).max(MAX_HOURS).multipleOf(0.1),
  priorHours: z.number("priorHoursInvalid").min(0).max(MAX_HOURS),
  deadlineDate: localDateSchema.nullable(),
  createdAt: timestampSchema,
});

/** The profile as its forms hold it, with hours as typed text. Blank prior hours are 0. */
export const profileFormSchema = profileSchema.omit({ createdAt: true }).extend({
  requiredHours: z.string().transform(parseHoursText).pipe(profileSchema.shape.requiredHours),
  priorHours: z
    .string()
    .transform((text) => parseHoursText(text.trim() || "0"))
    .pipe(profileSchema.shape.priorHours),
});

export const settingsSchema = z.object({
  countsScheduledHoursOnly: z.boolean(),
  dailyCapMinutes: z.int("dailyCapInvalid").min(1).max(MINUTES_PER_DAY).nullable(),
  reminderOn: z.boolean(),
  reminderTime: clockTimeSchema,
  remindsOnWorkdaysOnly: z.boolean(),
  remindsToTimeOut: z.boolean(),
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  celebrated: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  reportStyle: z.enum(REPORT_STYLES),
  paperSize: z.enum(PAPER_SIZES),
  hasSignatureLines: z.boolean(),
});
