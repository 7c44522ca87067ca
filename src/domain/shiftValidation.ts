import {
  getSessionInterval,
  hasLunch,
  listRecordedTimes,
  listUnpairedBlankFields,
  SESSION_FIELDS,
} from "./shift";
import { MINUTES_PER_DAY } from "./times";
import type { Shift } from "./types";
import type { ValidationCode } from "./validationCodes";

/** At most one error for each field. A valid shift has none. */
export type ShiftErrors = Partial<Record<keyof Shift, ValidationCode>>;

function validateModeFields(shift: Shift): ShiftErrors {
  const errors: ShiftErrors = {};
  if (shift.mode === "straight") {
    if (shift.amOut !== null) errors.amOut = "fieldNotInMode";
    if (shift.pmIn !== null) errors.pmIn = "fieldNotInMode";
  } else {
    if (shift.endsNextDay) errors.endsNextDay = "fieldNotInMode";
    if (shift.breakMinutes !== 0) errors.breakMinutes = "fieldNotInMode";
  }
  return errors;
}

/** Validates the shift of a work entry, in which a session may have one blank time. */
export function validateShift(shift: Shift): ShiftErrors {
  const errors: ShiftErrors = {};
  if (listRecordedTimes(shift).length === 0) errors.amIn = "shiftEmpty";
  if (shift.breakMinutes >= MINUTES_PER_DAY) errors.breakMinutes = "breakTooLong";
  if (hasLunch(shift) && shift.pmIn < shift.amOut) {
    errors.pmIn = "sessionsOverlap";
  }
  for (const session of SESSION_FIELDS[shift.mode]) {
    const interval = getSessionInterval(shift, session);
    if (!interval) continue;
    const duration = interval.end - interval.start;
    if (duration <= 0) errors[session.outField] = "timeOutNotAfterTimeIn";
    else if (duration > MINUTES_PER_DAY) errors[session.outField] = "shiftOver24Hours";
    else if (shift.breakMinutes >= duration) errors.breakMinutes = "breakTooLong";
  }
  return { ...errors, ...validateModeFields(shift) };
}

/** A weekday's shift may leave a whole session blank, but not one time of a session. */
export function validateWeekdayShift(shift: Shift): ShiftErrors {
  const errors = validateShift(shift);
  for (const field of listUnpairedBlankFields(shift)) errors[field] = "timeRequired";
  return errors;
}

/** The usual shift has every time of its mode. */
export function validateUsualShift(shift: Shift): ShiftErrors {
  const errors = validateShift(shift);
  for (const { inField, outField } of SESSION_FIELDS[shift.mode]) {
    if (shift[inField] === null) errors[inField] = "timeRequired";
    if (shift[outField] === null) errors[outField] = "timeRequired";
  }
  return errors;
}

export function isValidShift(shift: Shift): boolean {
  return Object.keys(validateShift(shift)).length === 0;
}
