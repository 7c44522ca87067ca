import { importCsv, importDrafts, listRowProblems, readCsvFixture } from "@/test/importCsv";

function createCsv(...rows: string[]) {
  return ["Date,In,Out,Status,Remark,Hours", ...rows].join("\n");
}

it.each([
  ["2027-01-11,HOLIDAY,HOLIDAY", "holiday"],
  ["2027-01-11,Special non-working holiday,", "holiday"],
  ["2027-01-11,-,absent", "absent"],
  ["2027-01-11,,,Sick leave", "absent"],
  ["2027-01-11,,,,Absent (fever)", "absent"],
  ["2027-01-11,,,,,ABSENT", "absent"],
  ["2027-12-25,Holiday", "holiday"],
  ["2027-01-11,Holiday - Rizal Day", "holiday"],
  ["2027-01-11,8:00,17:00,Present", "work"],
  ["2027-01-16,8:00,17:00,Weekend", "work"],
  ["2027-01-16,8:00,17:00,Saturday", "work"],
  ["2027-01-11,8:00,17:00,,Holiday duty", "work"],
])("reads %j as type %s", (row, type) => {
  expect(importDrafts(createCsv(row))).toMatchObject([{ type }]);
});

it.each([
  ["2027-02-30,8:00,17:00", { kind: "invalidCell", field: "date", value: "2027-02-30" }],
  ["Jam 11,ABSENT", { kind: "invalidCell", field: "date", value: "Jam 11" }],
  ["Jann 12,,,,,8", { kind: "invalidCell", field: "date", value: "Jann 12" }],
  [",8:00,17:00", { kind: "noDate" }],
  [",8:00,17:00,,Total inventory count", { kind: "noDate" }],
  ["2027-01-11,8:00,5:7O", { kind: "invalidCell", field: "pmOut", value: "5:7O" }],
  ["2027-01-11,,,,,8", { kind: "noTimes" }],
  ["2027-01-11,,,,Filed forms", { kind: "noTimes" }],
  ["2027-01-11,,,,Made holiday posters,8", { kind: "noTimes" }],
  ["2027-01-11,,,,Made holiday posters", { kind: "noTimes" }],
  ["2027-01-11,,,,Lab sent results", { kind: "noTimes" }],
  ["2027-01-11,,,,Covered for absent staff", { kind: "noTimes" }],
  ["2027-01-11,8:00,17:00,Day off", { kind: "dayOffWithTimes" }],
  ["2027-01-11,8:00,17:00,Absent", { kind: "dayOffWithTimes" }],
  ["2027-01-11,8:00,17:00,,ABSENT", { kind: "dayOffWithTimes" }],
  ["2027-01-11,8:00,17:00,,Sorted, filed,9", { kind: "misaligned" }],
  ["2027-01-11,8:00,4", { kind: "misaligned" }],
  ["2027-01-11,8:00,8:00", { kind: "invalidEntry", message: "timeOutNotAfterTimeIn" }],
  ["2027-06-02,8:00,17:00", { kind: "invalidEntry", message: "workInFuture" }],
])("reports %j as %j", (row, problem) => {
  expect(listRowProblems(createCsv(row))).toEqual([{ rowNumber: 2, ...problem }]);
});

it("reads a holiday that is written across the break column too", () => {
  expect(importDrafts("Date,In,Out,Break\n2027-01-11,HOLIDAY,HOLIDAY,HOLIDAY")).toMatchObject([
    { type: "holiday" },
  ]);
});

it("reports a remark of over 4,000 characters", () => {
  expect(listRowProblems(createCsv(`2027-01-11,8:00,17:00,,${"x".repeat(4001)}`))).toMatchObject([
    { message: "textTooLong" },
  ]);
});

it("numbers rows as a spreadsheet does, across empty rows and multi-line cells", () => {
  const text = createCsv('2027-01-11,8:00,17:00,,"Sorted\nFiled"', "", ",8:00,17:00");

  expect(listRowProblems(text)).toEqual([{ rowNumber: 4, kind: "noDate" }]);
});

it("lists titles, headings, rest days and totals as skipped", () => {
  const { skippedRows } = importCsv(readCsvFixture("two-row-header.csv"));

  expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2, 3, 7, 14, 15, 16]);
});

it("sorts the days by date", () => {
  const drafts = importDrafts(createCsv("2027-01-12,8:00,17:00", "2027-01-11,8:00,17:00"));

  expect(drafts.map(({ date }) => date)).toEqual(["2027-01-11", "2027-01-12"]);
});

describe("two rows with one date", () => {
  it("count once when they agree", () => {
    expect(
      importCsv(createCsv("2027-01-11,8:00,17:00", "2027-01-11,8:00 AM,5:00 PM")),
    ).toMatchObject({
      days: [{ row: { rowNumber: 2 } }],
      skippedRows: [{ rowNumber: 3 }],
    });
  });

  it("are both unreadable when they differ", () => {
    expect(listRowProblems(createCsv("2027-01-11,8:00,12:00", "2027-01-11,13:00,17:00"))).toEqual([
      { rowNumber: 2, kind: "duplicateDate", otherRowNumber: 3 },
      { rowNumber: 3, kind: "duplicateDate", otherRowNumber: 2 },
    ]);
  });
});
