import fc from "fast-check";

import { clockTimeArbitrary, scheduleArbitrary } from "@/test/arbitraries";
import { buildDayOffEntry, buildLogbook, SPLIT_SHIFT } from "@/test/builders";
import { parseMoment, tapQuickLog } from "@/test/tapQuickLog";

import { toEntryDraft } from "../entry";
import { getNextQuickLogAction, resolveQuickLogTap } from "../quickLog";
import { entryDraftSchema } from "../schemas";

const SPLIT_LOGBOOK = buildLogbook();
const HALF_DAY_LOGBOOK = buildLogbook({
  schedule: { weekdayShifts: { 1: { ...SPLIT_SHIFT, pmIn: null, pmOut: null } } },
});
const FULL_DAY_TAPS = ["08:00", "12:00", "13:00", "17:00"];

describe("on a split schedule", () => {
  it.each([
    ["fills the four times in order", FULL_DAY_TAPS, { ...SPLIT_SHIFT, minutes: 480 }],
    [
      "starts in the afternoon after lunch",
      ["13:05", "17:00"],
      { amIn: null, amOut: null, pmIn: "13:05", pmOut: "17:00", minutes: 235 },
    ],
    ["starts in the afternoon exactly at pmIn", ["13:00"], { amIn: null, pmIn: "13:00" }],
    ["starts in the morning during lunch", ["12:30"], { amIn: "12:30", pmIn: null }],
    [
      "ignores a tap in the same minute",
      ["08:00", "12:00", "12:00", "13:00", "17:00"],
      { minutes: 480 },
    ],
    [
      "ignores a tap one minute later",
      ["07:58", "07:59", "12:00"],
      { amIn: "07:58", amOut: "12:00" },
    ],
    ["accepts a tap two minutes later", ["07:58", "08:00"], { amOut: "08:00" }],
    ["ignores a tap before the last time", ["09:00", "08:00"], { amIn: "09:00", amOut: null }],
    ["ignores a double tap across midnight", ["13:00", "23:59", "01-12 00:00"], { pmOut: "23:59" }],
  ])("%s", (_, taps, expectedEntry) => {
    expect(tapQuickLog(SPLIT_LOGBOOK, taps).entries).toMatchObject([expectedEntry]);
  });

  it("names the last time when it ignores a tap", () => {
    const result = resolveQuickLogTap(tapQuickLog(SPLIT_LOGBOOK, ["07:58"]), parseMoment("07:59"));

    expect(result).toEqual({ type: "tooSoon", lastTime: "07:58" });
  });

  it("reports a complete day on the fifth tap", () => {
    const result = resolveQuickLogTap(
      tapQuickLog(SPLIT_LOGBOOK, FULL_DAY_TAPS),
      parseMoment("17:00"),
    );

    expect(result).toEqual({ type: "complete", date: "2027-01-11" });
  });

  it("is blocked on a Holiday", () => {
    const logbook = buildLogbook({ entries: [buildDayOffEntry()] });

    expect(resolveQuickLogTap(logbook, parseMoment("08:00")).type).toBe("dayOff");
  });

  it("starts a new day instead of closing yesterday", () => {
    expect(tapQuickLog(SPLIT_LOGBOOK, ["13:00", "01-12 08:00"]).entries).toMatchObject([
      { date: "2027-01-11", pmOut: null },
      { date: "2027-01-12", amIn: "08:00" },
    ]);
  });

  it("starts no afternoon right after a half day", () => {
    expect(tapQuickLog(HALF_DAY_LOGBOOK, ["08:00", "12:00", "12:05"]).entries).toMatchObject([
      { pmIn: null },
    ]);
  });

  it("starts an unscheduled afternoon after a half day and a lunch", () => {
    expect(
      tapQuickLog(HALF_DAY_LOGBOOK, ["08:00", "12:00", "12:55", "17:00"]).entries,
    ).toMatchObject([{ minutes: 485 }]);
  });

  it("uses the usual pmIn as the threshold on a half day", () => {
    expect(tapQuickLog(HALF_DAY_LOGBOOK, ["13:10"]).entries).toMatchObject([
      { amIn: null, pmIn: "13:10" },
    ]);
  });
});

describe("getNextQuickLogAction", () => {
  it.each([
    [0, "timeIn"],
    [1, "lunchOut"],
    [2, "lunchIn"],
    [3, "timeOut"],
    [4, "viewDay"],
  ])("after %i taps is %s", (tapCount, expectedAction) => {
    const logbook = tapQuickLog(SPLIT_LOGBOOK, FULL_DAY_TAPS.slice(0, tapCount));

    expect(getNextQuickLogAction(logbook, parseMoment("17:30"))).toBe(expectedAction);
  });

  it("is timeOut for the second tap of a half day", () => {
    expect(
      getNextQuickLogAction(tapQuickLog(HALF_DAY_LOGBOOK, ["08:00"]), parseMoment("12:00")),
    ).toBe("timeOut");
  });
});

describe("any sequence of taps", () => {
  const tapArbitrary = fc
    .tuple(fc.constantFrom("01-11", "01-12", "01-13"), clockTimeArbitrary)
    .map((parts) => parts.join(" "));
  const tapsArbitrary = fc.array(tapArbitrary, { maxLength: 14 });

  it("produces only valid entries, even if the clock goes backwards", () => {
    fc.assert(
      fc.property(scheduleArbitrary, tapsArbitrary, fc.boolean(), (schedule, taps, isOrdered) => {
        const { entries } = tapQuickLog(
          buildLogbook({ schedule }),
          isOrdered ? [...taps].sort() : taps,
        );

        expect(
          entries.filter((entry) => !entryDraftSchema.safeParse(toEntryDraft(entry)).success),
        ).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });
});
