import { buildStraightShift, SPLIT_SHIFT } from "@/test/builders";

import { BLANK_SHIFT } from "../defaults";
import { calculateWorkedMinutes } from "../shift";
import { validateShift, validateUsualShift, validateWeekdayShift } from "../shiftValidation";

describe("calculateWorkedMinutes", () => {
  it("adds the sessions of a split shift", () => {
    expect(calculateWorkedMinutes({ ...SPLIT_SHIFT, pmIn: "12:30" })).toBe(510);
  });

  it("counts 0 for a session with one blank time", () => {
    expect(calculateWorkedMinutes({ ...SPLIT_SHIFT, pmOut: null })).toBe(240);
  });

  it.each([
    ["22:00", "06:00"],
    ["16:00", "00:00"],
  ])("counts 480 minutes from %s to %s on the next day", (timeIn, timeOut) => {
    const shift = buildStraightShift(timeIn, timeOut, { endsNextDay: true });

    expect(calculateWorkedMinutes(shift)).toBe(480);
  });

  it("subtracts the break of a straight shift", () => {
    const shift = buildStraightShift("08:00", "17:00", { breakMinutes: 60 });

    expect(calculateWorkedMinutes(shift)).toBe(480);
  });
});

describe("validateShift", () => {
  it.each([
    ["a session with one blank time", { ...SPLIT_SHIFT, pmOut: null }],
    ["an afternoon that starts as the morning ends", { ...SPLIT_SHIFT, pmIn: "12:00" }],
    ["exactly 24 hours", buildStraightShift("08:00", "08:00", { endsNextDay: true })],
  ])("accepts %s", (_, shift) => {
    expect(validateShift(shift)).toEqual({});
  });

  it.each([
    ["no time at all", BLANK_SHIFT, { amIn: "shiftEmpty" }],
    ["amOut before amIn", { ...SPLIT_SHIFT, amOut: "07:00" }, { amOut: "timeOutNotAfterTimeIn" }],
    ["pmOut equal to pmIn", { ...SPLIT_SHIFT, pmOut: "13:00" }, { pmOut: "timeOutNotAfterTimeIn" }],
    ["pmIn before amOut", { ...SPLIT_SHIFT, pmIn: "11:59" }, { pmIn: "sessionsOverlap" }],
    [
      "a night shift without endsNextDay",
      buildStraightShift("22:00", "06:00"),
      { pmOut: "timeOutNotAfterTimeIn" },
    ],
    [
      "25 hours",
      buildStraightShift("08:00", "09:00", { endsNextDay: true }),
      { pmOut: "shiftOver24Hours" },
    ],
    [
      "a break as long as the shift",
      buildStraightShift("08:00", "09:00", { breakMinutes: 60 }),
      { breakMinutes: "breakTooLong" },
    ],
    [
      "a break in a split shift",
      { ...SPLIT_SHIFT, breakMinutes: 30 },
      { breakMinutes: "fieldNotInMode" },
    ],
    [
      "a lunch time in a straight shift",
      buildStraightShift("08:00", null, { amOut: "17:00" }),
      { amOut: "fieldNotInMode" },
    ],
  ])("rejects %s", (_, shift, expectedErrors) => {
    expect(validateShift(shift)).toEqual(expectedErrors);
  });
});

describe("validateWeekdayShift", () => {
  it("accepts a blank afternoon", () => {
    expect(validateWeekdayShift({ ...SPLIT_SHIFT, pmIn: null, pmOut: null })).toEqual({});
  });

  it("rejects an open session", () => {
    expect(validateWeekdayShift({ ...SPLIT_SHIFT, pmOut: null })).toEqual({
      pmOut: "timeRequired",
    });
  });
});

describe("validateUsualShift", () => {
  it("rejects a blank afternoon", () => {
    const errors = validateUsualShift({ ...SPLIT_SHIFT, pmIn: null, pmOut: null });

    expect(errors).toEqual({ pmIn: "timeRequired", pmOut: "timeRequired" });
  });
});
