import fc from "fast-check";

import { addDays } from "@/src/domain/dates";
import { BLANK_SHIFT } from "@/src/domain/defaults";
import { createEntry } from "@/src/domain/entry";
import { compareEntries } from "@/src/domain/ordering";
import { toClockTime } from "@/src/domain/times";
import {
  TIME_FIELDS,
  WEEKDAYS,
  type DayEntry,
  type Schedule,
  type Shift,
} from "@/src/domain/types";

import { buildStraightShift } from "./builders";

const minuteOfDayArbitrary = fc.noBias(fc.integer({ min: 0, max: 1439 }));

export const clockTimeArbitrary = minuteOfDayArbitrary.map(toClockTime);

/** 2026-12-01 to 2027-04-30, which spans a new year and a daylight-saving change. */
export const dateArbitrary = fc.nat(150).map((offset) => addDays("2026-12-01", offset));

export const timestampArbitrary = fc
  .date({ min: new Date(2026, 0), max: new Date(2028, 0), noInvalidDate: true })
  .map((instant) => instant.toISOString());

/** Any Unicode text, with a bias towards characters that HTML, SQL and CSV treat as syntax. */
export const userTextArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
    fc.constantFrom(...`a1 ,;"'=+-@<>&\\\n\t`),
  ),
  maxLength: 30,
});

const splitShiftArbitrary = fc
  .uniqueArray(clockTimeArbitrary, { minLength: 4, maxLength: 4 })
  .map((times): Shift => {
    const [amIn = null, amOut = null, pmIn = null, pmOut = null] = [...times].sort();
    return { ...BLANK_SHIFT, amIn, amOut, pmIn, pmOut };
  });

const straightShiftArbitrary = fc
  .tuple(minuteOfDayArbitrary, fc.integer({ min: 1, max: 1440 }), fc.nat(120))
  .map(([start, duration, breakMinutes]) =>
    buildStraightShift(toClockTime(start), toClockTime(start + duration), {
      endsNextDay: start + duration >= 1440,
      breakMinutes: Math.min(breakMinutes, duration - 1),
    }),
  );

const completeShiftArbitrary = fc.oneof(splitShiftArbitrary, straightShiftArbitrary);

const weekdayShiftArbitrary = fc.oneof(
  { arbitrary: completeShiftArbitrary, weight: 4 },
  splitShiftArbitrary.map((shift): Shift => ({ ...shift, pmIn: null, pmOut: null })),
  splitShiftArbitrary.map((shift): Shift => ({ ...shift, amIn: null, amOut: null })),
);

const workedShiftArbitrary = fc.oneof(
  { arbitrary: weekdayShiftArbitrary, weight: 4 },
  fc
    .tuple(completeShiftArbitrary, fc.constantFrom(...TIME_FIELDS))
    .map(([shift, blankField]): Shift => ({ ...shift, [blankField]: null })),
);

export const scheduleArbitrary = fc
  .tuple(
    completeShiftArbitrary,
    fc.subarray([...WEEKDAYS], { minLength: 1 }),
    fc.array(fc.tuple(fc.constantFrom(...WEEKDAYS), weekdayShiftArbitrary), { maxLength: 3 }),
  )
  .map(([usualShift, workdays, weekdayShifts]): Schedule => ({
    ...usualShift,
    workdays,
    weekdayShifts: Object.fromEntries(weekdayShifts),
  }));

export const creditRulesArbitrary = fc.record({
  countsScheduledHoursOnly: fc.boolean(),
  dailyCapMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
});

export const entryArbitrary: fc.Arbitrary<DayEntry> = fc
  .record({
    id: fc.noBias(fc.uuid()),
    date: dateArbitrary,
    type: fc.constantFrom("work", "work", "work", "holiday", "absent"),
    shift: workedShiftArbitrary,
    isOvertimeApproved: fc.boolean(),
    remark: userTextArbitrary,
    scheduledShift: weekdayShiftArbitrary,
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map((fields) => createEntry(fields, fields));

/** Valid as `Logbook.entries`. */
export const entriesArbitrary = fc
  .uniqueArray(entryArbitrary, { selector: (entry) => entry.date, maxLength: 60, size: "medium" })
  .map((entries) => [...entries].sort(compareEntries));
