import fc from "fast-check";

import {
  buildDayOffEntry,
  buildLogbook,
  buildStraightShift,
  NIGHT_SCHEDULE,
  NIGHT_SHIFT,
} from "@/test/builders";
import { tapQuickLog } from "@/test/tapQuickLog";

import { toClockTime } from "../times";

const NIGHT_LOGBOOK = buildLogbook({ schedule: NIGHT_SCHEDULE });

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

describe("after one missed tap", () => {
  it.each([
    [
      "logs neither the day between two nights nor a 24-hour shift",
      NIGHT_SCHEDULE,
      ["01-12 06:02", "01-12 22:00", "01-13 06:00"],
      [0],
    ],
    [
      "does not log the day between two 12-hour nights",
      buildStraightShift("19:00", "07:00", { endsNextDay: true }),
      ["01-12 07:02", "01-12 19:00"],
      [0],
    ],
    [
      "does not take the next morning's time in for an evening's time out",
      {
        ...buildStraightShift("06:00", "14:00"),
        weekdayShifts: { 1: buildStraightShift("17:00", "22:00") },
      },
      ["17:00", "01-12 06:00", "01-12 14:00"],
      [0, 480],
    ],
    [
      "does not take a Saturday's time in for Friday night's time out",
      {
        ...buildStraightShift("08:00", "17:00"),
        weekdayShifts: { 5: buildStraightShift("16:00", "01:00", { endsNextDay: true }) },
      },
      ["01-15 16:00", "01-16 08:00", "01-16 17:00"],
      [0, 540],
    ],
  ])("Quick Log %s", (_, schedule, taps, expectedMinutes) => {
    expect(
      tapQuickLog(buildLogbook({ schedule }), taps).entries.map(({ minutes }) => minutes),
    ).toEqual(expectedMinutes);
  });
});

it("a day shift on a night schedule is logged as tapped", () => {
  expect(tapQuickLog(NIGHT_LOGBOOK, ["08:00", "17:00"]).entries).toMatchObject([{ minutes: 540 }]);
});
