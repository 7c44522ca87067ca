import fc from "fast-check";

import { clockTimeArbitrary, scheduleArbitrary } from "@/test/arbitraries";
import {
  buildDayOffEntry,
  buildLogbook,
  buildStraightShift,
  NIGHT_SCHEDULE,
  NIGHT_SHIFT,
  SPLIT_SHIFT,
} from "@/test/builders";
import { parseMoment, tapQuickLog } from "@/test/tapQuickLog";

import { toEntryDraft } from "../entry";
import { getNextQuickLogAction, resolveQuickLogTap } from "../quickLog";
import { entryDraftSchema } from "../schemas";
import { toClockTime } from "../times";

const SPLIT_LOGBOOK = buildLogbook();
const NIGHT_LOGBOOK = buildLogbook({ schedule: NIGHT_SCHEDULE });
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

  it("uses the usual pmIn as the threshold on a half day", () => {
    expect(tapQuickLog(HALF_DAY_LOGBOOK, ["13:10"]).entries).toMatchObject([
      { amIn: null, pmIn: "13:10" },
    ]);
  });
});

describe("on a 22:00–06:00 schedule", () => {
  it.each([
    ["closes yesterday's entry", ["21:55", "01-12 06:05"], { endsNextDay: true, minutes: 490 }],
    ["closes the entry before midnight", ["22:00", "23:30"], { endsNextDay: false, minutes: 90 }],
    ["logs a late time in on yesterday", ["01-12 00:10", "01-12 06:00"], { minutes: 350 }],
    ["ignores a double tap across midnight", ["23:59", "01-12 00:00"], { pmOut: null }],
    ["ignores a double tap on a late time in", ["01-12 00:10", "01-12 00:11"], { pmOut: null }],
    [
      "starts no new day just after the time out",
      ["22:00", "01-12 06:00", "01-12 06:20"],
      { minutes: 480 },
    ],
  ])("%s", (_, taps, expectedEntry) => {
    expect(tapQuickLog(NIGHT_LOGBOOK, taps).entries).toMatchObject([
      { date: "2027-01-11", ...expectedEntry },
    ]);
  });

  it("leaves yesterday open when the tap is nearer to today's start", () => {
    expect(tapQuickLog(NIGHT_LOGBOOK, ["22:00", "01-12 21:50"]).entries).toMatchObject([
      { date: "2027-01-11", pmOut: null },
      { date: "2027-01-12", amIn: "21:50" },
    ]);
  });

  it("does not close a shift that began with last night's time out", () => {
    const logbook = tapQuickLog(NIGHT_LOGBOOK, ["01-12 06:02"]);

    expect(resolveQuickLogTap(logbook, parseMoment("01-12 22:00"))).toEqual({
      type: "tooLong",
      date: "2027-01-12",
      minutes: 958,
    });
  });

  it("closes one weekday's night shift on a rest day, whatever the usual start", () => {
    const schedule = { ...buildStraightShift("06:00", "14:00"), weekdayShifts: { 5: NIGHT_SHIFT } };

    expect(
      tapQuickLog(buildLogbook({ schedule }), ["01-15 22:00", "01-16 06:00"]).entries,
    ).toMatchObject([{ minutes: 480 }]);
  });

  it("logs no late time in on a rest day", () => {
    expect(tapQuickLog(NIGHT_LOGBOOK, ["00:10"]).entries).toMatchObject([{ date: "2027-01-11" }]);
  });

  it("closes yesterday's entry when today is a Holiday", () => {
    const logbook = { ...NIGHT_LOGBOOK, entries: [buildDayOffEntry({ date: "2027-01-12" })] };

    expect(tapQuickLog(logbook, ["22:00", "01-12 06:00"]).entries[0]?.minutes).toBe(480);
  });

  it("counts wall-clock minutes across a daylight-saving change", () => {
    expect(tapQuickLog(NIGHT_LOGBOOK, ["03-13 22:00", "03-14 06:00"]).entries).toMatchObject([
      { minutes: 480 },
    ]);
  });
});

describe("on a straight 08:00–17:00 schedule with a break", () => {
  const logbook = buildLogbook({
    schedule: buildStraightShift("08:00", "17:00", { breakMinutes: 60 }),
  });

  it.each([
    ["12:30", 0],
    ["12:31", 60],
  ])("a time out at %s takes off %i minutes", (timeOut, breakMinutes) => {
    expect(tapQuickLog(logbook, ["08:00", timeOut]).entries).toMatchObject([{ breakMinutes }]);
  });
});

describe("on a straight schedule that ends the same day", () => {
  it.each([
    [
      "closes overtime past midnight",
      buildStraightShift("15:00", "23:00"),
      ["15:00", "01-12 00:10"],
      [550],
    ],
    [
      "closes an early arrival for a midnight start",
      buildStraightShift("00:00", "08:00"),
      ["23:55", "01-12 08:00"],
      [485],
    ],
    [
      "leaves a forgotten time out open",
      buildStraightShift("08:00", "17:00"),
      ["19:00", "01-12 07:55"],
      [0, 0],
    ],
  ])("%s", (_, schedule, taps, expectedMinutes) => {
    const { entries } = tapQuickLog(buildLogbook({ schedule }), taps);

    expect(entries.map(({ minutes }) => minutes)).toEqual(expectedMinutes);
  });
});

it("taps within ten minutes of any 8-hour straight shift give one entry with the time between them", () => {
  const offsetArbitrary = fc.integer({ min: -10, max: 10 });
  const toTap = (minutes: number) =>
    `01-${11 + Math.floor(minutes / 1440)} ${toClockTime(minutes)}`;
  fc.assert(
    fc.property(fc.nat(23), offsetArbitrary, offsetArbitrary, (hour, inOffset, outOffset) => {
      const start = 1440 + hour * 60;
      const schedule = buildStraightShift(toClockTime(start), toClockTime(start + 480), {
        endsNextDay: hour >= 16,
      });

      const { entries } = tapQuickLog(buildLogbook({ schedule }), [
        toTap(start + inOffset),
        toTap(start + 480 + outOffset),
      ]);

      expect(entries).toMatchObject([{ minutes: 480 + outOffset - inOffset }]);
    }),
    { numRuns: 2000 },
  );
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
