import { importCsv, listRowProblems } from "@/test/importCsv";

import { calculateWorkedMinutes, listRecordedTimes } from "../../shift";

function createCsv(timeCells: string) {
  const header = timeCells.split(",").length === 2 ? "In,Out" : "AM in,AM out,PM in,PM out";
  return `Date,${header}\n2027-01-11,${timeCells}`;
}

function readDay(text: string) {
  const [day] = importCsv(text).days;
  if (!day) throw new Error(`No day was read from ${text}.`);
  const { shift } = day.draft;
  return {
    times: listRecordedTimes(shift).join(" "),
    minutes: calculateWorkedMinutes(shift),
    marks: day.marks,
  };
}

it.each([
  ["8:00,17:00", "08:00 17:00", 540, []],
  ["8:00,12:00", "08:00 12:00", 240, []],
  ["8:00,5:00", "08:00 17:00", 540, ["readAsPm"]],
  ["13:00,5:00", "13:00 17:00", 240, ["readAsPm"]],
  ["12:30,5:00", "12:30 17:00", 270, ["readAsPm"]],
  ["1:00,5:00", "13:00 17:00", 240, ["readAsPm"]],
  ["5:00,2:00", "05:00 14:00", 540, ["readAsPm", "earlyStart"]],
  ["16:00,1:00", "16:00 01:00", 540, ["nextDay"]],
  ["16:00,12:00", "16:00 00:00", 480, ["nextDay"]],
  ["19:00,7:05", "19:00 07:05", 725, ["nextDay"]],
  ["10:00 PM,6:00 AM", "22:00 06:00", 480, ["nextDay"]],
  ["8:00,8:30", "08:00 08:30", 30, ["short"]],
  ["12:00 AM,5:00 PM", "00:00 17:00", 1020, ["long"]],
  ["8:00,-", "08:00", 0, ["missingTime"]],
  ["08:00,12:00,01:00,05:00", "08:00 12:00 13:00 17:00", 480, []],
  ["9:00,1:00,2:00,6:00", "09:00 13:00 14:00 18:00", 480, ["readAsPm"]],
  ["6:00,10:00,11:00,3:00", "06:00 10:00 11:00 15:00", 480, []],
  [",,6:00,9:00", "18:00 21:00", 180, []],
  [",,4:00,12:00", "16:00 00:00", 480, ["nextDay", "straight"]],
  ["8:00,,,8:30", "08:00 20:30", 750, ["straight"]],
  ["22:00,2:00,3:00,7:00", "22:00 07:00", 480, ["nextDay", "straight"]],
  ["8:00,12:00,ABSENT,", "08:00 12:00", 240, []],
])("reads %j as %s, %d minutes, marked %j", (timeCells, times, minutes, marks) => {
  expect(readDay(createCsv(timeCells))).toEqual({ times, minutes, marks });
});

it("keeps an early start in a sheet that uses the 24-hour clock", () => {
  expect(readDay(`${createCsv("3:00,11:00")}\n2027-01-12,5:00,13:00`).times).toBe("03:00 11:00");
});

it.each([
  "8:00 AM,5:00 AM",
  "8:00 AM,12:00 AM",
  "8:00 AM,12:00 PM,1:00 AM,5:00 AM",
  "8:00,13:00,12:30,17:00",
])("reports %j as out of order instead of reading a night shift", (timeCells) => {
  expect(listRowProblems(createCsv(timeCells))).toEqual([{ rowNumber: 2, kind: "timeOrder" }]);
});

it("does not read a night shift where the sheet says that the day does not end the next day", () => {
  expect(listRowProblems("Date,In,Out,Ends next day\n2027-01-11,22:00,6:00,no")).toEqual([
    { rowNumber: 2, kind: "timeOrder" },
  ]);
});

it("takes a break off a straight shift", () => {
  expect(readDay("Date,In,Out,Break\n2027-01-11,8:00,17:00,60").minutes).toBe(480);
});

it("does not take lunch off twice when a break column repeats it", () => {
  expect(readDay("Date,In,Out,In,Out,Break\n2027-01-11,8:00,12:00,1:00,5:00,60").minutes).toBe(480);
});

it("reports a break that is not the lunch of a split day", () => {
  expect(listRowProblems("Date,In,Out,In,Out,Break\n2027-01-11,8:00,12:00,1:00,5:00,15")).toEqual([
    { rowNumber: 2, kind: "breakInSplitDay" },
  ]);
});
