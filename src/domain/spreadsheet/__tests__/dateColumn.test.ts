import { importDrafts, listRowProblems, openCsv, readCsvFixture } from "@/test/importCsv";

import { findDateSpan, needsAnswer, readDateColumn } from "../inspectDateColumn";

function inspectCells(...dateCells: string[]) {
  return openCsv(["Date;In;Out", ...dateCells.map((cell) => `${cell};8:00;17:00`)].join("\n"))
    .dateColumn;
}

describe("day and month order", () => {
  it.each([
    [["1/11/2027", "1/13/2027"], ["monthFirst"]],
    [["11/01/27", "13/01/27"], ["dayFirst"]],
    [
      ["1/11/2027", "1/12/2027"],
      ["monthFirst", "dayFirst"],
    ],
    [
      ["1/13/2027", "14/1/2027"],
      ["monthFirst", "dayFirst"],
    ],
    [
      ["27-01-11", "27-01-12"],
      ["dayFirst", "yearFirst"],
    ],
  ])("%j allows %j", (cells, orders) => {
    expect(inspectCells(...cells).orders).toEqual(orders);
  });

  it.each(["1-15,,Total,27", "3/20,,"])("takes no evidence from %j, which is not a day", (row) => {
    const { dateColumn } = openCsv(`Date,In,Out,Hours\n01/02/2027,8:00,17:00,9\n${row}`);

    expect(dateColumn.orders).toEqual(["monthFirst", "dayFirst"]);
  });

  it("asks when a typo would spread one week over months", () => {
    expect(inspectCells("2/1", "2/2", "2/3", "22/4", "2/5").orders).toEqual([
      "monthFirst",
      "dayFirst",
    ]);
  });

  it("asks nothing when both orders give the same dates", () => {
    expect(needsAnswer(inspectCells("1/1/2027", "2027-01-04", "Jan 5, 2027"), {})).toBe(false);
  });

  it("applies the chosen order", () => {
    expect(readDateColumn(inspectCells("11/01/27", "12/01/27"), { order: "dayFirst" })).toEqual([
      "2027-01-11",
      "2027-01-12",
    ]);
  });

  it("shows the span that a choice would give", () => {
    expect(findDateSpan(inspectCells("12/01/27", "11/01/27"), { order: "monthFirst" })).toEqual({
      from: "2027-11-01",
      to: "2027-12-01",
    });
  });
});

describe("dates without a year", () => {
  it("asks for the year", () => {
    expect(inspectCells("Jan 11", "12-Jan").missingPart).toBe("year");
  });

  it("continues into the next year", () => {
    expect(readDateColumn(inspectCells("Dec 28", "Jan 4"), { year: 2026 })).toEqual([
      "2026-12-28",
      "2027-01-04",
    ]);
  });

  it("continues into the previous year when the newest date is first", () => {
    expect(readDateColumn(inspectCells("Jan 4", "Dec 28"), { year: 2027 })).toEqual([
      "2027-01-04",
      "2026-12-28",
    ]);
  });

  it("takes the year from another row", () => {
    expect(readDateColumn(inspectCells("Dec 28", "Jan 4, 2027"), {})).toEqual([
      "2026-12-28",
      "2027-01-04",
    ]);
  });

  it("counts back from a later row that has the year", () => {
    expect(readDateColumn(inspectCells("Sep 7", "Dec 28", "Jan 4, 2027"), {})).toEqual([
      "2026-09-07",
      "2026-12-28",
      "2027-01-04",
    ]);
  });
});

describe("day numbers", () => {
  it("asks for the month", () => {
    expect(inspectCells("11", "12").missingPart).toBe("month");
  });

  it("reads a Form 48 in the chosen month", () => {
    expect(importDrafts(readCsvFixture("form-48.csv"), { month: "2027-01" })).toMatchObject([
      { date: "2027-01-01", type: "holiday" },
      {
        date: "2027-01-04",
        shift: { amIn: "08:20", amOut: "12:00", pmIn: "13:00", pmOut: "17:40" },
      },
      { date: "2027-01-05", type: "absent" },
    ]);
  });

  it("takes the month and the year from their own columns", () => {
    const { dateColumn } = openCsv(
      "Year,Month,Day,In,Out\n2027,Jan,11,8:00,17:00\n,Feb,12,8:00,17:00\n,,15,8:00,17:00",
    );

    expect(readDateColumn(dateColumn, {})).toEqual(["2027-01-11", "2027-02-12", "2027-02-15"]);
  });

  it("reads a number in the Month column as the month", () => {
    expect(importDrafts("Month,Day,Year,In,Out\n2,1,2027,8:00,17:00")).toMatchObject([
      { date: "2027-02-01" },
    ]);
  });

  it("reports the rows under the heading of a second month", () => {
    const text = "Day,In,Out\nJanuary\n11,8:00,17:00\nFebruary\n15,8:00,17:00";

    expect(listRowProblems(text, { month: "2027-01" })).toEqual([
      { rowNumber: 5, kind: "noMonth" },
    ]);
  });

  it("gives no date to the rows of a second month", () => {
    expect(readDateColumn(inspectCells("28", "1", "29"), { month: "2027-01" })).toEqual([
      "2027-01-28",
      null,
      null,
    ]);
  });
});
