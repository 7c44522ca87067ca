import fc from "fast-check";

import { creditRulesArbitrary, dateArbitrary, entriesArbitrary } from "@/test/arbitraries";
import { buildLogbook, buildWorkEntry } from "@/test/builders";

import { getMonth, getMonthRange, listDates } from "../dates";
import { sliceEntries } from "../entryLookup";
import { groupEntriesByMonth, isUnloggedWorkday, summarizeMonthWeeks } from "../monthSummary";
import { calculateProgress, calculateTotals } from "../totals";

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

it("the weeks of any month add up to that month", () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      creditRulesArbitrary,
      dateArbitrary.map(getMonth),
      (entries, settings, month) => {
        const weeks = summarizeMonthWeeks(buildLogbook({ entries, settings }), month);
        const monthEntries = entries.filter(({ date }) => date.startsWith(month));

        expect(sumValues(weeks.map((week) => week.creditedMinutes))).toBe(
          calculateTotals(monthEntries, settings).creditedMinutes,
        );
      },
    ),
  );
});

it("the months of any logbook add up to its total", () => {
  fc.assert(
    fc.property(entriesArbitrary, creditRulesArbitrary, (entries, settings) => {
      const monthMinutes = groupEntriesByMonth(entries).map(
        ({ month }) =>
          calculateTotals(sliceEntries(entries, getMonthRange(month)), settings).creditedMinutes,
      );

      expect(sumValues(monthMinutes)).toBe(
        calculateProgress(buildLogbook({ entries, settings })).loggedMinutes,
      );
    }),
  );
});

it("summarizeMonthWeeks lists every date once", () => {
  const dates = summarizeMonthWeeks(buildLogbook(), "2027-03").flatMap(({ days }) =>
    days.map(({ date }) => date),
  );

  expect(dates).toEqual(listDates({ from: "2027-03-01", to: "2027-03-31" }));
});

it("groupEntriesByMonth puts the newest first", () => {
  const [december, earlyJanuary, lateJanuary] = [
    buildWorkEntry({ date: "2026-12-31" }),
    buildWorkEntry({ date: "2027-01-04" }),
    buildWorkEntry({ date: "2027-01-29" }),
  ];

  expect(groupEntriesByMonth([december, earlyJanuary, lateJanuary])).toEqual([
    { month: "2027-01", entries: [lateJanuary, earlyJanuary] },
    { month: "2026-12", entries: [december] },
  ]);
});

it("isUnloggedWorkday marks only past workdays after the first entry", () => {
  const logbook = buildLogbook({
    entries: [buildWorkEntry({ date: "2027-01-07" }), buildWorkEntry()],
  });

  const dates = listDates(getMonthRange("2027-01")).filter((date) =>
    isUnloggedWorkday(logbook, date, "2027-01-13"),
  );

  expect(dates).toEqual(["2027-01-08", "2027-01-12"]);
});
