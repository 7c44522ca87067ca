import fc from "fast-check";

import { creditRulesArbitrary, entriesArbitrary } from "@/test/arbitraries";
import {
  buildLogbook,
  buildNote,
  buildStraightShift,
  buildWorkEntry,
  NIGHT_SHIFT,
} from "@/test/builders";
import { buildTestReport, buildWorkdayEntries, COMPLETE_PROFILE } from "@/test/reportFixtures";

import { renderText } from "./renderText";
import { getMonth } from "../../dates";
import { REPORT_STYLES } from "../../types";

/** Parses the hours cell, such as `7h 45m`, of each table row of `rowClass`. */
function listPrintedMinutes(html: string, rowClass: string) {
  const rows = html.split(`<tr class="${rowClass}">`).slice(1);
  return rows.map((row) => {
    const match = /<td class="hours">(?:<span[^>]*>)?(?:(\d+)h)? ?(?:(\d+)m)?(?<=[hm])</.exec(row);
    if (!match) throw new Error(`A row of class ${rowClass} has no duration in its hours cell.`);
    return Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0);
  });
}

function sumPrintedRows(html: string) {
  return listPrintedMinutes(html, "row").reduce((total, minutes) => total + minutes);
}

describe("the totals", () => {
  it("add up exactly: twenty days of 7h 45m are 155h", () => {
    const text = renderText("table", { entries: buildWorkdayEntries(20, { pmOut: "16:45" }) });

    expect(text).toContain("January 2027 total 116h 15m");
    expect(text).toContain("February 2027 total 38h 45m Total for this period 155h");
  });

  it("count prior hours and earlier entries before the range, and later entries nowhere", () => {
    const text = renderText(
      "table",
      { profile: { priorHours: 10.5 }, entries: buildWorkdayEntries(5) },
      { range: { from: "2027-01-12", to: "2027-01-13" } },
    );

    expect(text).toContain(
      "Before this period 18h 30m This period 16h Total completed 34h 30m Required 486h Remaining 451h 30m",
    );
  });

  it("label a month as partial when the range omits some of its hours", () => {
    const range = { from: "2027-01-12", to: "2027-01-13" };

    const text = renderText("table", { entries: buildWorkdayEntries(5) }, { range });

    expect(text).toContain("January 2027, part in this period 16h");
  });

  it("equal the sum of the printed rows for any entries and credit rules", () => {
    fc.assert(
      fc.property(entriesArbitrary, creditRulesArbitrary, (entries, settings) => {
        fc.pre(new Set(entries.map(({ date }) => getMonth(date))).size > 1);
        const html = buildTestReport(buildLogbook({ entries, settings }));
        const months = html.split('<tr class="total">').slice(0, -1);

        expect(listPrintedMinutes(html, "total")).toEqual(months.map(sumPrintedRows));
        expect(listPrintedMinutes(html, "grand-total")).toEqual([sumPrintedRows(html)]);
      }),
    );
  });
});

describe("a row", () => {
  it("follows the 24-hour setting", () => {
    const text = renderText("table", { entries: [buildWorkEntry()] }, { uses24HourClock: true });

    expect(text).toContain("Mon 08:00 12:00 13:00 17:00 8h");
  });

  it("shows the break of a straight shift", () => {
    const entries = [buildWorkEntry(buildStraightShift("08:00", "17:00", { breakMinutes: 60 }))];

    expect(renderText("table", { entries })).toContain("8:00 AM 1h break 5:00 PM 8h");
  });

  it("marks and explains a time out on the next day", () => {
    const text = renderText("table", { entries: [buildWorkEntry(NIGHT_SHIFT)] });

    expect(text).toMatch(/10:00 PM No break 6:00 AM \+1 8h .* \+1 On the next day/);
  });

  it.each([
    ["06:00", /12:10 AM \+1 No break 6:00 AM \+1 5h 50m .* \+1 On the next day/],
    [null, /12:10 AM \+1 No break — 0h .* \+1 On the next day/],
  ])(
    "marks an arrival after midnight for a night shift, with time out %s",
    (timeOut, expectedText) => {
      const entries = [
        buildWorkEntry({ ...buildStraightShift("00:10", timeOut), scheduledShift: NIGHT_SHIFT }),
      ];

      expect(renderText("table", { entries })).toMatch(expectedText);
    },
  );

  it("spans the Morning and Afternoon columns for a straight shift among split days", () => {
    const entries = [
      buildWorkEntry(),
      buildWorkEntry({ ...buildStraightShift("13:00", "17:00"), date: "2027-01-12" }),
    ];

    expect(buildTestReport(buildLogbook({ entries }))).toMatch(/colspan="4">\s*1:00 PM to 5:00 PM/);
  });

  it("shows the worked hours and the rules when the rules reduce the credit", () => {
    const text = renderText("table", {
      settings: { countsScheduledHoursOnly: true, dailyCapMinutes: 480 },
      entries: [buildWorkEntry({ amIn: "08:20", pmOut: "17:40" })],
    });

    expect(text).toContain("5:40 PM 8h 20m 7h 40m *");
    expect(text).toContain(
      "* Credit is limited to the scheduled hours (8:00 AM–12:00 PM, 1:00 PM–5:00 PM) and to 8h a day.",
    );
  });

  it("marks and explains approved overtime that exceeds a rule", () => {
    const text = renderText("table", {
      settings: { dailyCapMinutes: 480 },
      entries: [buildWorkEntry({ pmOut: "19:00", isOvertimeApproved: true })],
    });

    expect(text).toMatch(/7:00 PM 10h OT .* OT Approved overtime/);
  });

  it("marks and explains a session with a blank time", () => {
    const text = renderText("table", { entries: [buildWorkEntry({ pmOut: null })] });

    expect(text).toMatch(/1:00 PM — 4h † .* † A session without/);
  });

  it("has its remark in the Detailed style only", () => {
    const entries = [buildWorkEntry({ remark: "Filed invoices" })];

    expect(renderText("detailed", { entries })).toContain("8h Filed invoices");
    expect(renderText("table", { entries })).not.toContain("Filed invoices");
  });
});

it.each([true, false])(
  "prints the certification only with signature lines (%s)",
  (hasSignatureLines) => {
    const text = renderText("table", {
      settings: { hasSignatureLines },
      entries: [buildWorkEntry()],
    });

    expect(text.includes("We certify")).toBe(hasSignatureLines);
  },
);

it.each(REPORT_STYLES)("escapes all user text in the %s style", (reportStyle) => {
  const markup = "<script>";
  const logbook = buildLogbook({
    settings: { reportStyle },
    profile: Object.fromEntries(Object.keys(COMPLETE_PROFILE).map((field) => [field, markup])),
    entries: [buildWorkEntry({ remark: markup })],
    notes: [buildNote({ body: markup })],
  });

  expect(buildTestReport(logbook)).not.toContain(markup);
});

it("rejects a range without entries", () => {
  expect(() => renderText("table", { entries: [] })).toThrow("contains no entry");
});
