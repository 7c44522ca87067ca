import { buildDayOffEntry, buildLogbook, NIGHT_SCHEDULE, SPLIT_SCHEDULE } from "@/test/builders";
import { parseMoment, tapQuickLog } from "@/test/tapQuickLog";

import { listDates } from "../dates";
import { planReminders } from "../reminderPlan";
import type { Logbook } from "../types";

const REMINDER_ON = { reminderOn: true, reminderTime: "18:00" };

function listPlannedDates(logbook: Logbook, moment: string) {
  return planReminders(logbook, parseMoment(moment)).map(({ date }) => date);
}

describe("planReminders", () => {
  it("plans nothing while the reminder is off", () => {
    expect(
      listPlannedDates(
        tapQuickLog(buildLogbook({ settings: { remindsToTimeOut: true } }), ["08:00"]),
        "09:00",
      ),
    ).toEqual([]);
  });

  it("plans the next 30 dates", () => {
    expect(listPlannedDates(buildLogbook({ settings: REMINDER_ON }), "09:00")).toEqual(
      listDates({ from: "2027-01-11", to: "2027-02-09" }),
    );
  });

  it("skips today once the reminder time has come", () => {
    expect(listPlannedDates(buildLogbook({ settings: REMINDER_ON }), "18:00")[0]).toBe(
      "2027-01-12",
    );
  });

  it("skips a future Holiday", () => {
    const logbook = buildLogbook({
      settings: REMINDER_ON,
      entries: [buildDayOffEntry({ date: "2027-01-12" })],
    });

    expect(listPlannedDates(logbook, "09:00").slice(0, 2)).toEqual(["2027-01-11", "2027-01-13"]);
  });

  it("skips rest days with remindsOnWorkdaysOnly", () => {
    const logbook = buildLogbook({ settings: { ...REMINDER_ON, remindsOnWorkdaysOnly: true } });

    expect(listPlannedDates(logbook, "01-15 09:00").slice(0, 2)).toEqual([
      "2027-01-15",
      "2027-01-18",
    ]);
  });

  it.each([
    [
      "30 minutes after the scheduled end",
      SPLIT_SCHEDULE,
      ["08:00"],
      "09:00",
      [parseMoment("17:30")],
    ],
    [
      "on the next day for a night shift",
      NIGHT_SCHEDULE,
      ["22:00"],
      "22:05",
      [parseMoment("01-12 06:30")],
    ],
    ["only while a session is open", SPLIT_SCHEDULE, ["08:00", "12:00"], "12:05", []],
  ])("plans the time-out reminder %s", (_, schedule, taps, moment, expectedTriggers) => {
    const logbook = tapQuickLog(
      buildLogbook({ schedule, settings: { ...REMINDER_ON, remindsToTimeOut: true } }),
      taps,
    );

    const reminders = planReminders(logbook, parseMoment(moment)).filter(
      ({ kind }) => kind === "timeOut",
    );

    expect(reminders.map(({ triggerAt }) => triggerAt)).toEqual(expectedTriggers);
  });
});
