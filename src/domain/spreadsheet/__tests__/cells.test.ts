import { parseDateCell } from "../dateCell";
import { parseTimeCell } from "../timeCell";
import { parseBreakCell } from "../valueCells";

describe("parseTimeCell", () => {
  it.each([
    "17:00",
    "17:00:00",
    "5:00 PM",
    "5:00:00\u202FPM",
    " 5pm ",
    "5 p.m.",
    "5.00 pm",
    "1700",
    "1700H",
  ])("reads %j as 17:00", (cell) => expect(parseTimeCell(cell)?.minutes).toBe(17 * 60));

  it.each([
    ["12:00 NN", 720],
    ["12:30 PM", 750],
    ["12:30 AM", 30],
    ["12 MN", 0],
    ["24:00", 0],
  ])("reads %j as minute %d of the day", (cell, minutes) => {
    expect(parseTimeCell(cell)?.minutes).toBe(minutes);
  });

  it.each(["25:00", "8:60", "8:5", "17:00 AM", "8.50", "0.3333", "8h", "8:00-12:00", "#VALUE!"])(
    "rejects %j",
    (cell) => expect(parseTimeCell(cell)).toBeNull(),
  );
});

describe("parseDateCell", () => {
  it.each([
    "2027-01-11",
    "2027/1/11",
    "20270111",
    "1/11/2027",
    "01.11.27",
    "Jan 11, 2027",
    "JANUARY 11th 2027",
    "11-Jan-27",
    "Monday, January 11, 2027",
    "1/11/2027 (Mon)",
    "Lunes, Enero 11, 2027",
    "1/11/2027 0:00",
    "2027-01-11T00:00:00",
    "46398",
  ])("reads %j as January 11, 2027", (cell) => {
    expect(parseDateCell(cell, "monthFirst")).toEqual({ year: 2027, month: 1, day: 11 });
  });

  it.each([
    "January 2027",
    "Week 1",
    "Jan 11-15",
    "Jan 11-15, 2027",
    "1/11/202",
    "8.5",
    "2027-01-10T16:00:00Z",
  ])("rejects %j", (cell) => expect(parseDateCell(cell, "monthFirst")).toBeNull());
});

it.each([
  ["60", "Break", 60],
  ["1", "Break", 60],
  ["1", "Break minutes", 1],
  ["0,5", "Break (hrs)", 30],
  ["1:00", "Break minutes", 60],
  ["1 hr 30 mins", "Lunch", 90],
  ["12:00-1:00", "Lunch", null],
])("parseBreakCell reads %j under %j as %j minutes", (cell, label, minutes) => {
  expect(parseBreakCell(cell, label)).toBe(minutes);
});
