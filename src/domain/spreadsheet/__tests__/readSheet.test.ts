import { SPLIT_SHIFT } from "@/test/builders";
import { importDrafts, listRowProblems, readCsvFixture } from "@/test/importCsv";

import { readSheet } from "../readSheet";
import { EXPORT_HEADER } from "../serializeCsv";

const CLEAN_CSV = readCsvFixture("clean.csv");

function findProblem(text: string, name = "hours.csv") {
  const result = readSheet({ name, text });
  return result.isValid ? null : result.problem;
}

it("reads the days of a clean file", () => {
  expect(importDrafts(CLEAN_CSV)).toMatchObject([
    { date: "2027-01-11", type: "work", shift: SPLIT_SHIFT, remark: "Orientation" },
    {
      date: "2027-01-12",
      shift: { amIn: "07:45", amOut: "12:05", pmIn: "12:40", pmOut: "17:10" },
      remark: "Sorted mail, filed forms",
    },
    { date: "2027-01-13", type: "holiday" },
    { date: "2027-01-14", shift: { amIn: null, amOut: null, pmIn: "13:05", pmOut: "17:00" } },
    { date: "2027-01-15", shift: { amIn: "08:00", amOut: "12:00", pmIn: null, pmOut: null } },
  ]);
});

it.each([
  ["a two-row header, titles and a total", readCsvFixture("two-row-header.csv")],
  ["cells typed without quotes", readCsvFixture("typed.csv")],
  [
    "a date and times above a two-row header",
    `Start;2027-01-04;8:00;17:00\n${readCsvFixture("two-row-header.csv")}`,
  ],
  ["a space before each quoted time", CLEAN_CSV.replace(/\d\d:\d\d/g, ' "$&"')],
  ["tabs", CLEAN_CSV.replace(/,(?! )/g, "\t")],
  ["a space after each delimiter", CLEAN_CSV.replace(/,(?! )/g, ", ")],
  ["a sep= line", `sep=;\n${CLEAN_CSV.replace(/,(?! )/g, ";")}`],
  ["a byte-order mark", `\uFEFF${CLEAN_CSV}`],
  ["CRLF", CLEAN_CSV.replaceAll("\n", "\r\n")],
  ["CR", CLEAN_CSV.replaceAll("\n", "\r")],
  ["both CRLF and LF", CLEAN_CSV.replace("\n", "\r\n")],
  ["seconds", CLEAN_CSV.replace(/\d\d:\d\d/g, "$&:00")],
  ["a repeated header", CLEAN_CSV.replace("2027-01-14", `${CLEAN_CSV.split("\n")[0]}\n$&`)],
  ["a total beside a date", `${CLEAN_CSV}2027-01-15,Total,45:00`],
  ["totals that resemble times", `${CLEAN_CSV}TOTAL HOURS,9,9`],
  ["a total under the last time", `${CLEAN_CSV}Total hours,,,,24:45,,`],
])("reads the same days from a file with %s", (_, text) => {
  expect(importDrafts(text)).toEqual(importDrafts(CLEAN_CSV));
  expect(listRowProblems(text)).toEqual([]);
});

it.each([
  "Jan 11,2027,20:00,6:00",
  "Monday, January 11, 2027,20:00,6:00",
  "Jan 11, 2027,2000,0600",
  "Jan 11,2000,0600",
])("tells the year from the time in of %j", (row) => {
  expect(importDrafts(`Date,In,Out,Notes\n${row}`, { year: 2027 })).toMatchObject([
    { date: "2027-01-11", shift: { amIn: "20:00", pmOut: "06:00" } },
  ]);
});

it.each([
  "Start date,2027-01-04,8:00 AM,5:00 PM",
  "Start date,End date,Required hours,Total hours,Status",
  "Start,End,Required hours,Total hours,Status",
])("reads %j above the header as a title", (title) => {
  expect(importDrafts(`${title}\nDate,In,Out,Break\n2027-01-11,8:00,17:00,60`)).toMatchObject([
    { date: "2027-01-11", shift: { breakMinutes: 60 } },
  ]);
});

describe("a number after an unquoted month and day", () => {
  it.each([
    "Date,In,Out,Notes\nJan 13, 2027,0800,-",
    "Date,In,Out,Remarks (school year)\nJan 13, 2027,8:00,17:00",
    'Day, Date, In, Out\nWed, "Jan 13, 2027", 8:00, 17:00',
  ])("is the year in %j", (text) => {
    expect(importDrafts(text)).toMatchObject([{ date: "2027-01-13", shift: { amIn: "08:00" } }]);
  });

  it("stays in its own Year column", () => {
    expect(importDrafts("Date,Year,In,Out\nJan 13,2027,8:00,17:00", { year: 2027 })).toMatchObject([
      { shift: { amIn: "08:00" } },
    ]);
  });

  it("is a time when other rows have a time there", () => {
    const drafts = importDrafts("Date,In,Out\nJan 12,1958,0600\nJan 13,2027,-", { year: 2027 });

    expect(drafts.map(({ shift }) => shift.amIn)).toEqual(["19:58", "20:27"]);
  });
});

it("keeps the first row of a file without a header", () => {
  const drafts = importDrafts("2027-01-11,ABSENT,\n2027-01-12,8:00,17:00");

  expect(drafts.map(({ date }) => date)).toEqual(["2027-01-11", "2027-01-12"]);
});

describe("refused files", () => {
  it.each(["hours.xlsx", "HOURS.XLS", "hours.numbers", "hours.ods"])("%s is a workbook", (name) => {
    expect(findProblem("PK", name)).toEqual({ kind: "workbook" });
  });

  it.each(["latin1", "utf16le"] as const)("%s text is not UTF-8", (encoding) => {
    const text = Buffer.from(`${CLEAN_CSV}Parañaque`, encoding).toString("utf8");

    expect(findProblem(text)).toEqual({ kind: "notUtf8" });
  });

  it.each(["", "\n,,\n", "Date,Time in,Time out\n"])("%j is empty", (text) => {
    expect(findProblem(text)).toEqual({ kind: "empty" });
  });

  it("prose is not a table", () => {
    expect(findProblem("Buy bond paper")).toEqual({ kind: "notTable" });
  });

  it.each([
    ["never closes", '"Filed', "Sorted"],
    ["closes in a later quoted cell", '"Filed', '"Sorted, filed"'],
    ["is closed by a second ditto mark", '"', '"'],
  ])("names the row of a quote that %s", (_, firstRemark, secondRemark) => {
    const text = `Date,In,Out,Remark\n\n2027-01-11,8:00,17:00,${firstRemark}\n2027-01-12,8:00,17:00,${secondRemark}\n`;

    expect(findProblem(text)).toEqual({ kind: "unclosedQuote", rowNumber: 3 });
  });

  it("names the row of a ditto mark that was typed into an export", () => {
    const row = '2027-01-11,work,straight,08:00,,,17:00,no,0,no,9,9,"\n';

    expect(findProblem(`${EXPORT_HEADER.join()}\n${row}${row}`)).toEqual({
      kind: "unclosedQuote",
      rowNumber: 2,
    });
  });

  it("accepts 10,000 rows", () => {
    expect(findProblem("2027-01-11,8:00,17:00\n".repeat(10_000))).toBeNull();
  });

  it.each([
    ["10,001 rows", "2027-01-11,8:00,17:00\n".repeat(10_001)],
    ["101 columns", `2027-01-11${",8:00".repeat(100)}`],
  ])("%s are over the limit", (_, text) => {
    expect(findProblem(text)).toEqual({ kind: "tooManyCells" });
  });
});
