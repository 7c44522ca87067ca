/** Validators and schemas report these codes as messages. The UI translates them. */
const VALIDATION_CODES = [
  "timeOutNotAfterTimeIn",
  "sessionsOverlap",
  "shiftOver24Hours",
  "breakTooLong",
  "fieldNotInMode",
  "timeRequired",
  "shiftEmpty",
  "timeInvalid",
  "dateInvalid",
  "workInFuture",
  "workdayRequired",
  "nameRequired",
  "profileFieldTooLong",
  "textTooLong",
  "noteBodyRequired",
  "requiredHoursInvalid",
  "priorHoursInvalid",
  "dailyCapInvalid",
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

export function isValidationCode(message: string): message is ValidationCode {
  return VALIDATION_CODES.some((code) => code === message);
}
