import {
  addMonths,
  getWeekRange,
  listDates,
  listMonthWeeks,
  toInstant,
  toLocalMoment,
} from "../dates";

// Los Angeles changes its clocks on 2027-03-14 and 2027-11-07.

it("runs in a time zone other than UTC", () => {
  expect([-480, 480, -840]).toContain(new Date("2027-01-11T00:00Z").getTimezoneOffset());
});

it.each([
  [new Date(2027, 0, 11, 23, 59, 59), { date: "2027-01-11", time: "23:59" }],
  [new Date(2027, 0, 12, 0, 0), { date: "2027-01-12", time: "00:00" }],
])("toLocalMoment reads the local date on each side of midnight", (instant, expectedMoment) => {
  expect(toLocalMoment(instant)).toEqual(expectedMoment);
});

it.each(["2027-03-13", "2027-03-14", "2027-11-07"])("toInstant keeps 18:00 on %s", (date) => {
  expect(toInstant({ date, time: "18:00" }).getHours()).toBe(18);
});

it.each([
  ["2027-03-13", "2027-03-14", "2027-03-15"],
  ["2027-11-06", "2027-11-07", "2027-11-08"],
  ["2026-12-31", "2027-01-01", "2027-01-02"],
  ["2028-02-28", "2028-02-29", "2028-03-01"],
])("listDates steps from %s through %s to %s", (from, middle, to) => {
  expect(listDates({ from, to })).toEqual([from, middle, to]);
});

it("listDates returns no date for a reversed range", () => {
  expect(listDates({ from: "2027-01-12", to: "2027-01-10" })).toEqual([]);
});

it("getWeekRange ends the week on Sunday", () => {
  expect(getWeekRange("2027-03-14")).toEqual({ from: "2027-03-08", to: "2027-03-14" });
});

it("listMonthWeeks clips the first and the last week to the month", () => {
  const weeks = listMonthWeeks("2027-04");

  expect([weeks[0], weeks.at(-1)]).toEqual([
    { from: "2027-04-01", to: "2027-04-04" },
    { from: "2027-04-26", to: "2027-04-30" },
  ]);
});

it("addMonths stops at the first supported month", () => {
  expect(addMonths("2000-01", -1)).toBe("2000-01");
});
