import fc from "fast-check";

import {
  clockTimeArbitrary,
  dateArbitrary,
  entriesArbitrary,
  scheduleArbitrary,
} from "@/test/arbitraries";
import {
  buildDayOffEntry,
  buildLogbook,
  buildStraightShift,
  buildWorkEntry,
} from "@/test/builders";
import { parseMoment } from "@/test/tapQuickLog";

import { findDateInProgress } from "../dutyStatus";
import { findEntry } from "../entryLookup";
import { calculateDeadlinePace, estimateFinishDate } from "../estimate";
import { isWorkday } from "../schedule";
import { calculateProgress } from "../totals";
import type { LocalMoment, Logbook } from "../types";

const MONDAY = buildWorkEntry();
const FRIDAY = buildWorkEntry({ date: "2027-01-15" });
const TUESDAY_MORNING = buildWorkEntry({ date: "2027-01-12", pmIn: null, pmOut: null });

function getEstimateDates(logbook: Logbook, now: LocalMoment) {
  return { today: now.date, dateInProgress: findDateInProgress(logbook, now) };
}

function estimateAt(logbook: Logbook, moment: string) {
  return estimateFinishDate(logbook, getEstimateDates(logbook, parseMoment(moment)));
}

describe("estimateFinishDate", () => {
  it("steps through the workdays at the average", () => {
    const logbook = buildLogbook({
      entries: [MONDAY, buildWorkEntry({ date: "2027-01-12", pmOut: "15:00" })],
    });

    expect(estimateAt(logbook, "01-12 18:00")).toEqual({ status: "estimated", date: "2027-04-16" });
  });

  it.each([
    ["at lunch", TUESDAY_MORNING, "01-12 12:30"],
    ["after a full day", buildWorkEntry({ date: "2027-01-12" }), "01-12 18:00"],
  ])("gives 2027-04-05 on the second day %s", (_, tuesday, moment) => {
    expect(estimateAt(buildLogbook({ entries: [MONDAY, tuesday] }), moment)).toMatchObject({
      date: "2027-04-05",
    });
  });

  it("uses the day in progress when it is the only one", () => {
    const logbook = buildLogbook({ profile: { requiredHours: 12 }, entries: [TUESDAY_MORNING] });

    expect(estimateAt(logbook, "01-12 12:30")).toMatchObject({ date: "2027-01-14" });
  });

  it("skips a future Holiday", () => {
    const logbook = buildLogbook({
      profile: { requiredHours: 24 },
      entries: [FRIDAY, buildDayOffEntry({ date: "2027-01-18" })],
    });

    expect(estimateAt(logbook, "01-15 18:00")).toMatchObject({ date: "2027-01-20" });
  });

  it.each([
    ["noAverage", buildLogbook()],
    ["done", buildLogbook({ profile: { requiredHours: 8 }, entries: [MONDAY] })],
    ["tooFar", buildLogbook({ entries: [buildWorkEntry(buildStraightShift("08:00", "08:05"))] })],
  ])("has no date when its status is %s", (status, logbook) => {
    expect(estimateAt(logbook, "18:00")).toEqual({ status });
  });

  it("always falls on a workday that is not a Holiday or Absent", () => {
    const momentArbitrary = fc.record({ date: dateArbitrary, time: clockTimeArbitrary });
    fc.assert(
      fc.property(
        entriesArbitrary,
        scheduleArbitrary,
        momentArbitrary,
        fc.integer({ min: 1, max: 80 }),
        (entries, schedule, now, remainingHours) => {
          const requiredHours =
            Math.ceil(calculateProgress(buildLogbook({ entries })).loggedMinutes / 60) +
            remainingHours;
          const logbook = buildLogbook({ entries, schedule, profile: { requiredHours } });
          const estimate = estimateFinishDate(logbook, getEstimateDates(logbook, now));
          fc.pre(estimate.status === "estimated");

          expect(isWorkday(schedule, estimate.date)).toBe(true);
          expect(findEntry(entries, estimate.date)?.type ?? "work").toBe("work");
        },
      ),
    );
  });
});

describe("calculateDeadlinePace", () => {
  function getPaceAfterFriday(requiredHours: number, deadlineDate: string) {
    const logbook = buildLogbook({ profile: { requiredHours, deadlineDate }, entries: [FRIDAY] });
    return calculateDeadlinePace(logbook, { today: "2027-01-15", dateInProgress: null });
  }

  it("needs 9 hours a day for 90 hours in 10 workdays, which is 2 workdays late", () => {
    expect(getPaceAfterFriday(98, "2027-01-29")).toEqual({
      neededMinutesPerDay: 540,
      remainingWorkdayCount: 10,
      workdaysEarly: -2,
    });
  });

  it("rounds the needed hours up to a tenth", () => {
    expect(getPaceAfterFriday(98.1, "2027-01-29")?.neededMinutesPerDay).toBe(546);
  });

  it("counts the workdays between an early finish and the deadline", () => {
    expect(getPaceAfterFriday(24, "2027-01-31")?.workdaysEarly).toBe(8);
  });

  it("has no daily figure after the deadline", () => {
    expect(getPaceAfterFriday(98, "2027-01-10")).toMatchObject({
      neededMinutesPerDay: null,
      remainingWorkdayCount: 0,
    });
  });

  it("is null once the target is reached", () => {
    expect(getPaceAfterFriday(8, "2027-01-29")).toBeNull();
  });
});
