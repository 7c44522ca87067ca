import fc from "fast-check";
import Papa from "papaparse";

import { creditRulesArbitrary, entriesArbitrary } from "@/test/arbitraries";
import { buildDayOffEntry, buildWorkEntry, NIGHT_SHIFT, SPLIT_SHIFT } from "@/test/builders";
import { importDrafts } from "@/test/importCsv";

import { DEFAULT_SETTINGS } from "../../defaults";
import { createEntry } from "../../entry";
import type { CreditRules, DayEntry } from "../../types";
import type { DateAnswers } from "../resolveDates";
import { serializeCsv } from "../serializeCsv";

const nonEmptyEntriesArbitrary = entriesArbitrary.filter((entries) => entries.length > 0);

function exportRows(entries: DayEntry[], rules: CreditRules = DEFAULT_SETTINGS) {
  return Papa.parse<string[]>(serializeCsv(entries, rules), {
    delimiter: ",",
    skipEmptyLines: true,
  }).data;
}

/** Rebuilds each entry from its imported draft, with the metadata that a CSV file does not hold. */
function rebuildEntries(text: string, entries: DayEntry[], answers?: DateAnswers) {
  return importDrafts(text, answers).map((draft, index) =>
    createEntry(draft, entries[index] ?? buildWorkEntry()),
  );
}

/** Rewrites the cells as a spreadsheet program in a day-first locale does when it saves. */
function resaveExport(entries: DayEntry[]) {
  const rewriteCell = (cell: string) =>
    cell
      .replace(/^20(\d\d)-0?(\d+)-0?(\d+)$/, "$3/$2/$1")
      .replace(/^0(\d:\d\d)$/, "$1")
      .replace(/^yes$/, "TRUE")
      .replace(/^no$/, "FALSE");
  const rows = exportRows(entries).map((cells) => [
    ...cells.slice(0, -1).map(rewriteCell),
    cells.at(-1),
  ]);
  return `\uFEFF${Papa.unparse(rows, { delimiter: ";" })}`;
}

it("writes a byte-order mark, the header and one row for each entry", () => {
  const entries = [
    buildWorkEntry({
      amIn: "07:45",
      amOut: "12:05",
      pmIn: "12:40",
      pmOut: "17:10",
      remark: "Mail, forms",
    }),
    buildWorkEntry({
      ...NIGHT_SHIFT,
      date: "2027-01-12",
      breakMinutes: 30,
      isOvertimeApproved: true,
    }),
    buildDayOffEntry({ date: "2027-01-13" }),
  ];

  expect(
    serializeCsv(entries, { ...DEFAULT_SETTINGS, dailyCapMinutes: 480 }).split("\r\n"),
  ).toEqual([
    "\uFEFFDate,Type,Mode,AM in,AM out,PM in,PM out,Ends next day,Break minutes,Overtime approved,Worked hours,Credited hours,Remark",
    '2027-01-11,work,split,07:45,12:05,12:40,17:10,no,0,no,8.8333,8,"Mail, forms"',
    "2027-01-12,work,straight,22:00,,,06:00,yes,30,yes,7.5,7.5,",
    "2027-01-13,holiday,,,,,,no,0,no,0,0,",
    "",
  ]);
});

const ESCAPED_REMARKS = [
  "=2+3",
  "+63 call",
  "- sorted mail\n- filed",
  "@desk",
  "'tis",
  "'=1",
  " =1",
  "-",
  "1/2",
  "007",
  "Jan 5",
  "5 PM",
  "TRUE",
  "1e5",
  "(5)",
  ".5",
  "$5",
];

it.each(ESCAPED_REMARKS)("keeps the remark %j as text in a spreadsheet", (remark) => {
  expect(exportRows([buildWorkEntry({ remark })])[1]?.at(-1)).toBe(`'${remark}`);
});

describe("export then import", () => {
  it("reproduces any entries", () => {
    fc.assert(
      fc.property(nonEmptyEntriesArbitrary, creditRulesArbitrary, (entries, rules) => {
        expect(rebuildEntries(serializeCsv(entries, rules), entries)).toEqual(entries);
      }),
    );
  });

  it("reproduces any entries after a spreadsheet program has saved the file again", () => {
    fc.assert(
      fc.property(nonEmptyEntriesArbitrary, (entries) => {
        expect(rebuildEntries(resaveExport(entries), entries, { order: "dayFirst" })).toEqual(
          entries,
        );
      }),
    );
  });

  it.each([
    ...ESCAPED_REMARKS,
    "Absent",
    "Total",
    "N/A",
    "Filed forms ",
    ' "quoted"',
    "Line 1\r\nLine 2",
    "Moved:\nJan 5,8:00,9:00",
    "Encoded attendance for\nJan 4, 5, 6, 7, 8, 11, 12, 13, 14, 15, 18, 19, 20",
    "Pasted:\n2027-01-12,work,straight,22:00,,,06:00,yes,30,yes,7.5,7.5,",
    "Rooms 1;2;3;4;5;6;7;8;9;10;11;12;13;14",
    "8:00\t9:00\tMeeting\n".repeat(5),
    "x".repeat(4000),
  ])("reproduces remark %#", (remark) => {
    const entries = [buildWorkEntry({ remark })];

    expect(rebuildEntries(serializeCsv(entries, DEFAULT_SETTINGS), entries)).toEqual(entries);
  });

  it("reproduces an afternoon session in the early morning", () => {
    const entries = [buildWorkEntry({ amIn: null, amOut: null, pmIn: "01:00", pmOut: "05:00" })];

    expect(rebuildEntries(resaveExport(entries), entries, { order: "dayFirst" })).toEqual(entries);
  });

  it("reads a row that was added to the export on the 12-hour clock", () => {
    const text = `${serializeCsv([], DEFAULT_SETTINGS)}2027-01-11,work,split,8:00,12:00,1:00,5:00,no,0,no,,,`;

    expect(importDrafts(text)[0]?.shift).toEqual(SPLIT_SHIFT);
  });
});
