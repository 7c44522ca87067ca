import { buildNote } from "@/test/builders";

import { groupNotesByPeriod } from "../notePeriods";
import { filterNotes } from "../noteSearch";

describe("filterNotes", () => {
  const task = buildNote({ id: "a", body: "Filed the Parañaque invoices" });
  const learning = buildNote({
    id: "b",
    category: "learning",
    body: "Invoices are filed by date (always)",
  });

  it.each([
    ["ignores letter case and accents", [], "PARANAQUE", [task]],
    ["matches words in any order", [], "invoices  filed", [task, learning]],
    ["treats punctuation as text", [], "(always", [learning]],
    ["combines the category and the query", ["learning" as const], "invoices", [learning]],
  ])("%s", (_, categories, query, expectedNotes) => {
    expect(filterNotes([task, learning], { categories, query })).toEqual(expectedNotes);
  });
});

it("groupNotesByPeriod groups recent notes by week and older notes by month", () => {
  const notes = [
    "2027-01-14",
    "2027-01-11",
    "2027-01-10",
    "2027-01-04",
    "2027-01-03",
    "2026-12-31",
  ].map((date) => buildNote({ date }));

  const groups = groupNotesByPeriod(notes, "2027-01-13").map((group) => [
    group.period,
    group.notes.length,
  ]);

  expect(groups).toEqual([
    ["upcoming", 1],
    ["thisWeek", 1],
    ["lastWeek", 2],
    ["month", 1],
    ["month", 1],
  ]);
});
