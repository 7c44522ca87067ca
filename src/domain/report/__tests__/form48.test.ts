import {
  buildDayOffEntry,
  buildStraightShift,
  buildWorkEntry,
  NIGHT_SHIFT,
  SPLIT_SHIFT,
} from "@/test/builders";
import { buildWorkdayEntries } from "@/test/reportFixtures";

import { renderText } from "./renderText";
import type { Weekday } from "../../types";

// In the text of a form, each row starts with its day of the month.

it("prints undertime in hours and minutes, with a total", () => {
  const text = renderText("form48", {
    entries: [
      buildWorkEntry({ date: "2027-01-11", amIn: "08:20", pmOut: "17:40" }),
      buildWorkEntry({ date: "2027-01-12", pmOut: "15:15" }),
    ],
  });

  expect(text).toContain("11 8:20 12:00 1:00 5:40 0 20 12 8:00 12:00 1:00 3:15 1 45 13");
  expect(text).toContain("Total 2 5 I certify");
});

it("prints work on a rest day without undertime", () => {
  const entries = [buildWorkEntry({ date: "2027-01-16", pmIn: null, pmOut: null })];

  expect(renderText("form48", { entries })).toContain("16 8:00 12:00 17 Sunday");
});

it("writes weekends, Holiday and Absent across their rows", () => {
  const entries = [
    buildDayOffEntry({ date: "2027-01-01" }),
    buildDayOffEntry({ date: "2027-01-04", type: "absent" }),
  ];

  expect(renderText("form48", { entries })).toContain("1 Holiday 2 Saturday 3 Sunday 4 Absent 5 6");
});

it("has a dash in the rows that the month lacks", () => {
  const entries = [buildWorkEntry({ date: "2027-02-01" })];

  expect(renderText("form48", { entries })).toContain("28 Sunday 29 — 30 — 31 — Total");
});

it("adds PM to an afternoon time in an A.M. column", () => {
  const entries = [buildWorkEntry({ amOut: "17:00", pmIn: null, pmOut: null })];

  expect(renderText("form48", { entries })).toContain("11 8:00 5:00 PM 12");
});

it("puts a night shift's departure under A.M. and its arrival under P.M.", () => {
  const entries = [buildWorkEntry({ ...NIGHT_SHIFT, scheduledShift: NIGHT_SHIFT })];

  expect(renderText("form48", { entries })).toContain("11 6:00 +1 10:00 12");
});

it("marks both times of an arrival after midnight for a night shift", () => {
  const entries = [
    buildWorkEntry({ ...buildStraightShift("00:10", "06:00"), scheduledShift: NIGHT_SHIFT }),
  ];

  expect(renderText("form48", { entries })).toContain("11 12:10 AM +1 6:00 +1 2 10 12");
});

it("marks and explains a deducted break", () => {
  const entries = [buildWorkEntry(buildStraightShift("08:00", "17:00", { breakMinutes: 60 }))];

  expect(renderText("form48", { entries })).toMatch(
    /11 ‡ 8:00 5:00 .* ‡ A break of 1h is deducted/,
  );
});

it("names the dates when the range omits entries of the month", () => {
  const range = { from: "2027-01-01", to: "2027-01-15" };

  const text = renderText("form48", { entries: buildWorkdayEntries(10) }, { range });

  expect(text).toMatch(/For the month of January 1 – 15, 2027 .* Training hours credited 40h/);
});

it("names the whole month when the range omits only a planned day off", () => {
  const entries = [buildWorkEntry(), buildDayOffEntry({ date: "2027-01-25" })];

  const text = renderText("form48", { entries }, { today: "2027-01-12" });

  expect(text).toContain("For the month of January 2027");
});

it("skips a month without entries", () => {
  const entries = [buildWorkEntry({ date: "2027-01-11" }), buildWorkEntry({ date: "2027-03-01" })];

  expect(renderText("form48", { entries })).toMatch(/Page 2 of 2$/);
});

it("takes the official hours from the month's entries, not from a later schedule", () => {
  const text = renderText("form48", { schedule: NIGHT_SHIFT, entries: [buildWorkEntry()] });

  expect(text).toContain("Regular days 8:00 AM–12:00 PM, 1:00 PM–5:00 PM Saturdays Day");
});

describe.each<[string, Weekday[]]>([
  ["is a workday", [1, 6]],
  ["is no longer a workday", [1]],
])("a Saturday with its own shift that %s", (_, workdays) => {
  const halfDay = { ...SPLIT_SHIFT, pmIn: null, pmOut: null };
  const text = renderText("form48", {
    schedule: { workdays },
    entries: [
      buildWorkEntry(),
      buildWorkEntry({ ...halfDay, date: "2027-01-16", amIn: "08:30", scheduledShift: halfDay }),
    ],
  });

  it("has official hours", () => {
    expect(text).toContain("Saturdays 8:00 AM–12:00 PM Day");
  });

  it("has undertime", () => {
    expect(text).toContain("16 8:30 12:00 0 30 17 Sunday");
  });
});

it("adds no Saturday hours to a month without a Saturday entry", () => {
  const text = renderText("form48", {
    schedule: { workdays: [1, 6] },
    entries: [buildWorkEntry()],
  });

  expect(text).toContain("Saturdays Day");
});

it("adds no undertime to a rest day after the usual shift changes", () => {
  const entries = [buildWorkEntry(), buildWorkEntry({ date: "2027-01-16", amIn: "09:00" })];

  expect(renderText("form48", { schedule: NIGHT_SHIFT, entries })).toContain("Total 0 0");
});
