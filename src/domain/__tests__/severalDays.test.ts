import { buildLogbook, buildWorkEntry, SPLIT_SHIFT } from "@/test/builders";

import { isRangeTooLong, listSeveralDayDrafts } from "../severalDays";

const WEEK = { from: "2027-01-11", to: "2027-01-17" };

describe("listSeveralDayDrafts", () => {
  it("leaves out logged dates and future work", () => {
    const drafts = listSeveralDayDrafts(buildLogbook({ entries: [buildWorkEntry()] }), {
      range: WEEK,
      type: "work",
      today: "2027-01-13",
    });

    expect(drafts.map(({ date }) => date)).toEqual(["2027-01-12", "2027-01-13"]);
  });

  it("offers future workdays as Holidays", () => {
    expect(
      listSeveralDayDrafts(buildLogbook(), { range: WEEK, type: "holiday", today: "2027-01-01" }),
    ).toHaveLength(5);
  });

  it("uses a weekday's own shift", () => {
    const halfDay = { ...SPLIT_SHIFT, pmIn: null, pmOut: null };
    const logbook = buildLogbook({ schedule: { workdays: [5, 6], weekdayShifts: { 6: halfDay } } });

    const drafts = listSeveralDayDrafts(logbook, {
      range: WEEK,
      type: "work",
      today: "2027-02-01",
    });

    expect(drafts.map(({ shift }) => shift)).toEqual([SPLIT_SHIFT, halfDay]);
  });
});

it.each([
  ["2028-01-01", false],
  ["2028-01-02", true],
])("isRangeTooLong from 2027-01-01 to %s is %s", (to, expectedResult) => {
  expect(isRangeTooLong({ from: "2027-01-01", to })).toBe(expectedResult);
});
