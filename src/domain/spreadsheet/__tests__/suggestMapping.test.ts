import { openCsv } from "@/test/importCsv";

import { assignColumn, findMappingProblem } from "../columnMapping";
import { listUnmappedTimeColumns } from "../suggestMapping";

const FOUR_TIMES = { date: 0, amIn: 1, amOut: 2, pmIn: 3, pmOut: 4 };
const FOUR_TIMES_ROW = "2027-01-11,8:00,12:00,13:00,17:00";

it.each([
  "date,amIn,amOut,pmIn,pmOut",
  "DATE,AMIN,AMOUT,PMIN,PMOUT",
  "Date,In,Out,In,Out",
  "Date,Time-in (AM),Time-out (AM),Time-in (PM),Time-out (PM)",
  "Date,Clock in,Break start,Break end,Clock out",
  "Date,Time in,Lunch in,Lunch out,Time out",
  "Date,Time in,Lunch,Back,Time out",
  "Petsa,Pasok sa umaga,Labas sa umaga,Pasok sa hapon,Uwi",
  ",Morning,,Afternoon,\nDate,Time in,Time out,Time in,Time out",
  "Attendance date,Time in (24 hrs),Time out (24 hrs),Attendance in,Attendance out",
  "Start date:,Assigned to: Records,Required hours:\nDate,In,Out,In,Out",
  "Date,Time,,,\n,AM,,PM,\n,In,Out,In,Out",
  "Date,,AM,,PM\n,In,Out,In,Out",
  "Fecha,Entrada,Salida,Entrada,Salida",
  "",
])("finds the date and four times under %j", (header) => {
  expect(openCsv(`${header}\n${FOUR_TIMES_ROW}`).mapping).toEqual(FOUR_TIMES);
});

it("follows the labels when the columns are not in time order", () => {
  const { mapping } = openCsv(
    "Date,Time in,,Time out,\n,AM,PM,AM,PM\n2027-01-11,8:00,1:00,12:00,5:00",
  );

  expect(mapping).toEqual({ date: 0, amIn: 1, pmIn: 2, amOut: 3, pmOut: 4 });
});

it("finds lunch columns that follow the time out", () => {
  const { mapping } = openCsv(
    "Date,Time in,Time out,Lunch out,Lunch in\n2027-01-11,8:00,5:00,12:00,1:00",
  );

  expect(mapping).toEqual({ date: 0, amIn: 1, pmOut: 2, amOut: 3, pmIn: 4 });
});

it("does not take durations for times", () => {
  const { mapping } = openCsv("Date,Start,End,Break,Total\n2027-01-11,8:00,17:00,1:00,8:00");

  expect(mapping).toEqual({ date: 0, amIn: 1, pmOut: 2, breakMinutes: 3, hours: 4 });
});

it.each([
  ["Hours of break", "breakMinutes"],
  ["Hours less lunch", "hours"],
  ["Hours net of lunch", "hours"],
])("maps %j to %s", (label, field) => {
  expect(openCsv(`Date,In,Out,${label}\n2027-01-11,8:00,17:00,1`).mapping).toHaveProperty(field, 3);
});

it("ignores columns whose labels only resemble a field", () => {
  const { mapping } = openCsv(
    "Day,Date,Assigned to,In,Out,Mode,Hours left,In-charge\n1,2027-01-11,Records,8:00,17:00,On-site,478,",
  );

  expect(mapping).toEqual({ date: 1, amIn: 3, pmOut: 4 });
});

it("lists overtime columns as times that would be left out", () => {
  const { sheet, mapping } = openCsv(
    `Date,In,Out,In,Out,OT in,OT out\n${FOUR_TIMES_ROW},18:00,20:00`,
  );

  expect(listUnmappedTimeColumns(sheet, mapping).map(({ label }) => label)).toEqual([
    "OT in",
    "OT out",
  ]);
});

it("does not join the times of two tables side by side", () => {
  const { mapping } = openCsv(
    "Date,In,Out,,Date,In,Out\n2027-01-11,8:00,12:00,,2027-02-11,13:00,17:00",
  );

  expect(mapping).toEqual({ date: 0, amIn: 1, pmOut: 2 });
});

it("takes an assigned column away from its previous field", () => {
  expect(assignColumn({ date: 0, amIn: 1, pmOut: 2 }, "amIn", 2)).toEqual({ date: 0, amIn: 2 });
});

it.each([
  [FOUR_TIMES, null],
  [{ date: 0, amIn: 1, pmOut: 2 }, null],
  [{ amIn: 1, pmOut: 2 }, "noDate"],
  [{ date: 0, amIn: 1, amOut: 2, pmOut: 4 }, "unpairedTimes"],
  [{ date: 0, amIn: 1, pmIn: 3 }, "unpairedTimes"],
])("the problem of mapping %j is %j", (mapping, problem) => {
  expect(findMappingProblem(mapping)).toBe(problem);
});
