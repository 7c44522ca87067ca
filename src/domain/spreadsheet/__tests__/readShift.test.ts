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
  ["7:00 PM,7:05", "19:00 07:05", 725, ["nextDay"]],
  ["17:00,07:00", "17:00 07:00", 840, ["nextDay"]],
  ["16:00,04:30", "16:00 04:30", 750, ["nextDay"]],
  ["05:00,11:00", "05:00 11:00", 360, ["earlyStart"]],
  ["08:00,05:00", "08:00 17:00", 540, ["readAsPm"]],
  ["01:00,05:00 PM", "13:00 17:00", 240, ["readAsPm"]],
  ["16:00,12 MN", "16:00 00:00", 480, ["nextDay"]],
  ["16:00,00:00", "16:00 00:00", 480, ["nextDay"]],
  ["16:00,24:00", "16:00 00:00", 480, ["nextDay"]],
  ["8:00,12:00,0:00,0:00", "08:00 12:00", 240, []],
  ["0,0,13:00,17:00", "13:00 17:00", 240, []],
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

it("reads a row regardless of the clock of other rows", () => {
  expect(readDay(`${createCsv("1:00,5:00 PM")}\n2027-01-12,8:00,17:00`).times).toBe("13:00 17:00");
});

it.each(["0:00,12:00,,", "10:00,12:00,13:00,0:00", "13:00,0", "00:00:00,12:00"])(
  "reports the zero in %j instead of reading midnight",
  (timeCells) => {
    expect(listRowProblems(createCsv(timeCells))).toEqual([{ rowNumber: 2, kind: "zeroTime" }]);
  },
);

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

it.each([
  ["8:00,12:00,1:00,5:00", 480, []],
  ["8:00,12:05,1:00,5:00", 485, ["breakIgnored"]],
  ["8:00,12:00,,", 240, ["breakIgnored"]],
  ["22:00,2:00,2:30,7:00", 510, ["nextDay", "straight", "breakIgnored"]],
])(
  "counts the sessions %j beside a break of 60 as %d minutes, marked %j",
  (timeCells, minutes, marks) => {
    expect(readDay(`Date,In,Out,In,Out,Break\n2027-01-11,${timeCells},60`)).toMatchObject({
      minutes,
      marks,
    });
  },
);
