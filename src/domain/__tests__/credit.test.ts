import fc from "fast-check";

import { creditRulesArbitrary, entryArbitrary } from "@/test/arbitraries";
import { buildStraightShift, buildWorkEntry, NIGHT_SHIFT } from "@/test/builders";

import { calculateCreditedMinutes } from "../credit";

const NO_RULE = { countsScheduledHoursOnly: false, dailyCapMinutes: null };
const SCHEDULED_ONLY = { countsScheduledHoursOnly: true, dailyCapMinutes: null };
const CAP_480 = { countsScheduledHoursOnly: false, dailyCapMinutes: 480 };
const BOTH_RULES = { countsScheduledHoursOnly: true, dailyCapMinutes: 480 };

const LONG_DAY = { amIn: "07:45", amOut: "12:05", pmIn: "12:40", pmOut: "17:10" };
const LATE_DAY = { amIn: "08:20", pmOut: "17:40" };

describe("calculateCreditedMinutes", () => {
  it.each([
    ["every minute without a rule", LONG_DAY, NO_RULE, 530, 530],
    ["no minute outside the schedule", LONG_DAY, SCHEDULED_ONLY, 530, 480],
    ["no late departure against a late arrival", LATE_DAY, SCHEDULED_ONLY, 500, 460],
    ["at most the daily cap", LATE_DAY, CAP_480, 500, 480],
    [
      "approved overtime under both rules",
      { pmOut: "19:00", isOvertimeApproved: true },
      BOTH_RULES,
      600,
      600,
    ],
    [
      "a full day when the break equals the scheduled lunch",
      buildStraightShift("08:00", "17:00", { breakMinutes: 60 }),
      SCHEDULED_ONLY,
      480,
      480,
    ],
    [
      "less when the break exceeds the scheduled lunch",
      buildStraightShift("08:00", "17:00", { breakMinutes: 90 }),
      SCHEDULED_ONLY,
      450,
      450,
    ],
    [
      "nothing for a shift outside the schedule",
      buildStraightShift("18:00", "22:00", { breakMinutes: 30 }),
      SCHEDULED_ONLY,
      210,
      0,
    ],
    [
      "an arrival after midnight on a night shift",
      { ...buildStraightShift("00:10", "06:00"), scheduledShift: NIGHT_SHIFT },
      SCHEDULED_ONLY,
      350,
      350,
    ],
    [
      "an arrival before midnight for a midnight start",
      {
        ...buildStraightShift("23:55", "08:00", { endsNextDay: true }),
        scheduledShift: buildStraightShift("00:00", "08:00"),
      },
      SCHEDULED_ONLY,
      485,
      480,
    ],
    [
      "no skipped break beyond the scheduled minutes",
      {
        ...buildStraightShift("08:00", "17:00"),
        scheduledShift: buildStraightShift("08:00", "17:00", { breakMinutes: 60 }),
      },
      SCHEDULED_ONLY,
      540,
      480,
    ],
  ])("credits %s", (_, fields, rules, workedMinutes, creditedMinutes) => {
    const entry = buildWorkEntry(fields);

    expect([entry.minutes, calculateCreditedMinutes(entry, rules)]).toEqual([
      workedMinutes,
      creditedMinutes,
    ]);
  });

  it("returns a value from 0 to the worked minutes for any entry and rules", () => {
    fc.assert(
      fc.property(entryArbitrary, creditRulesArbitrary, (entry, rules) => {
        const creditedMinutes = calculateCreditedMinutes(entry, rules);

        expect(creditedMinutes).toBeGreaterThanOrEqual(0);
        expect(creditedMinutes).toBeLessThanOrEqual(entry.minutes);
      }),
      { numRuns: 2000 },
    );
  });
});
