import { buildNote, buildWorkEntry, NIGHT_SHIFT } from "@/test/builders";
import { buildWorkdayEntries } from "@/test/reportFixtures";

import { renderText } from "./renderText";

it("prints a day's remark, then its Task notes in the order written", () => {
  const text = renderText("journal", {
    entries: [buildWorkEntry({ remark: "Front desk" })],
    notes: [
      buildNote({ body: "Second task", createdAt: "2027-01-11T05:00:00.000Z" }),
      buildNote({ body: "First task", createdAt: "2027-01-11T01:00:00.000Z" }),
    ],
  });

  expect(text).toContain("Mon, Jan 11 Front desk First task Second task 8h");
});

it("prints Learning notes after the week's days", () => {
  const text = renderText("journal", {
    entries: buildWorkdayEntries(2),
    notes: [buildNote({ category: "learning", body: "Ask early" })],
  });

  expect(text).toContain("Tue, Jan 12 8h What I learned Ask early Week 1 total 16h");
});

it("never prints a Reminder note", () => {
  const notes = [buildNote({ category: "reminder", body: "Private" })];

  expect(renderText("journal", { entries: [buildWorkEntry()], notes })).not.toContain("Private");
});

it("prints a Task note on a date without an entry", () => {
  const notes = [buildNote({ date: "2027-01-08", body: "Orientation" })];

  expect(renderText("journal", { entries: [buildWorkEntry()], notes })).toContain(
    "Before week 1 January 8 – 10, 2027 Fri, Jan 8 Orientation",
  );
});

describe("a range in the second week", () => {
  const text = renderText(
    "journal",
    {
      profile: { priorHours: 100 },
      entries: buildWorkdayEntries(15),
      notes: [buildNote({ date: "2027-01-11", body: "Earlier task" })],
    },
    { range: { from: "2027-01-18", to: "2027-01-24" } },
  );

  it("keeps the week's number", () => {
    expect(text).toContain("Week 2 January 18 – 24, 2027");
  });

  it("includes prior hours and the first week in the cumulative total", () => {
    expect(text).toContain("Week 2 total 40h Cumulative total 180h");
  });

  it("omits the notes of other weeks", () => {
    expect(text).not.toContain("Earlier task");
  });
});

it("labels a week as partial when the range omits some of its hours", () => {
  const range = { from: "2027-01-14", to: "2027-01-17" };

  const text = renderText("journal", { entries: buildWorkdayEntries(5) }, { range });

  expect(text).toContain("Week 1, part in this period 16h Cumulative total 40h");
});

it("has no footnote for the next-day marker, which it does not print", () => {
  expect(renderText("journal", { entries: [buildWorkEntry(NIGHT_SHIFT)] })).not.toContain("+1");
});

it("numbers weeks in whole numbers across a daylight-saving change", () => {
  const entries = [buildWorkEntry({ date: "2027-03-08" }), buildWorkEntry({ date: "2027-03-15" })];

  expect(renderText("journal", { entries })).toContain("Week 2 March 15, 2027");
});
