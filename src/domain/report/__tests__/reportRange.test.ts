import { buildDayOffEntry, buildLogbook, buildNote, buildWorkEntry } from "@/test/builders";

import { addPeriods, getFullRange } from "../reportRange";
import { formatPeriod, formatReportName } from "../reportText";

it.each([
  ["table", "2027-01-11"],
  ["journal", "2027-01-16"],
] as const)("ends the full range of the %s style on %s", (reportStyle, expectedDate) => {
  const logbook = buildLogbook({
    settings: { reportStyle },
    entries: [buildWorkEntry({ date: "2027-01-04" }), buildWorkEntry({ date: "2027-01-11" })],
    notes: [
      buildNote({ date: "2027-01-16", category: "learning" }),
      buildNote({ date: "2027-01-17", category: "reminder" }),
      buildNote({ date: "2027-02-01", category: "task" }),
    ],
  });

  expect(getFullRange(logbook, "2027-01-20")).toEqual({ from: "2027-01-04", to: expectedDate });
});

it("ends the full range before planned days off", () => {
  const entries = [
    buildWorkEntry({ date: "2027-01-11" }),
    buildDayOffEntry({ date: "2027-01-12" }),
    buildDayOffEntry({ date: "2027-02-03", type: "absent" }),
    buildDayOffEntry({ date: "2027-04-09" }),
  ];

  expect(getFullRange(buildLogbook({ entries }), "2027-01-12").to).toBe("2027-01-12");
});

it("extends the full range to a work entry after today", () => {
  const entries = [buildWorkEntry({ date: "2027-01-11" }), buildWorkEntry({ date: "2027-01-13" })];

  expect(getFullRange(buildLogbook({ entries }), "2027-01-12").to).toBe("2027-01-13");
});

it("steps from a long month to the whole of a short one", () => {
  const range = addPeriods("month", { from: "2027-01-01", to: "2027-01-31" }, 1);

  expect(range).toEqual({ from: "2027-02-01", to: "2027-02-28" });
});

it("does not step outside the supported dates", () => {
  const firstWeek = { from: "2000-01-03", to: "2000-01-09" };

  expect(addPeriods("week", firstWeek, -1)).toEqual(firstWeek);
});

it.each([
  ["2027-03-01", "2027-03-01", "March 1, 2027"],
  ["2027-03-01", "2027-03-15", "March 1 – 15, 2027"],
  ["2027-03-29", "2027-04-04", "March 29 – April 4, 2027"],
  ["2026-03-01", "2027-03-15", "March 1, 2026 – March 15, 2027"],
])("formats %s to %s as %s", (from, to, expectedText) => {
  expect(formatPeriod({ from, to })).toBe(expectedText);
});

it.each([
  ["Niño: R&D/<Lab>", "OJT report - Niño R&D Lab - 2027-01-04 to 2027-01-11"],
  ["???", "OJT report - 2027-01-04 to 2027-01-11"],
])("omits the characters of %s that file systems reject", (name, expectedName) => {
  expect(formatReportName(name, { from: "2027-01-04", to: "2027-01-11" })).toBe(expectedName);
});
