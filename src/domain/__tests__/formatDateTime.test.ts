import { formatDate, formatDateFromToday, formatTime, formatWeekday } from "../formatDateTime";

it.each([
  ["00:05", "12:05 AM"],
  ["08:00", "8:00 AM"],
  ["12:00", "12:00 PM"],
  ["17:30", "5:30 PM"],
])("formatTime shows %s as %s on a 12-hour clock", (time, expectedText) => {
  expect(formatTime(time, false)).toBe(expectedText);
});

it("formatTime keeps 24-hour times on a 24-hour clock", () => {
  expect(formatTime("17:30", true)).toBe("17:30");
});

it("formatDate uses Filipino names", () => {
  expect(formatDate("2027-03-17", "full", "fil")).toBe("Miyerkules, Marso 17");
});

it.each([
  ["2027-04-29", "Apr 29"],
  ["2028-04-29", "Apr 29, 2028"],
])("formatDateFromToday shows %s as %s in 2027", (date, expectedText) => {
  expect(formatDateFromToday(date, "short", { language: "en", today: "2027-03-17" })).toBe(
    expectedText,
  );
});

it("formatWeekday names weekday 0 Sunday", () => {
  expect(formatWeekday(0, "long", "en")).toBe("Sunday");
});
