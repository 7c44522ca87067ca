import { expect, test } from "@playwright/test";

import { createSample } from "@/dev/samples/createSample";
import { getDayOfMonth, getMonth, getMonthRange, listDates } from "@/src/domain/dates";
import { formatDuration } from "@/src/domain/formatFigures";
import { groupItems } from "@/src/domain/report/groupItems";
import { formatReportDate } from "@/src/domain/report/reportText";
import {
  PAPER_SIZES,
  REPORT_STYLES,
  WEEKDAYS,
  type Logbook,
  type ReportStyle,
} from "@/src/domain/types";

import { buildLogbook, buildNote, buildWorkEntry, NIGHT_SHIFT } from "../builders";
import { buildTestReport, buildWorkdayEntries, COMPLETE_PROFILE } from "../reportFixtures";
import { countPhrase, printReport, printSheets } from "./reportPdf";

/** 4,000 characters, starting with a word of 200. */
const LONG_REMARK = "z".repeat(200) + " zzzzzzz".repeat(475);

const WIDE_TEXT_UNITS = {
  capitals: "WORKED ON MEMO ",
  "wide letters": "WWWWW mmmmm@ ",
  CJK: "実習生の記録。",
  Cyrillic: "ЖЮЩШ жющш ",
  emoji: "😀🎉",
  newlines: "one line of many\n",
};

interface ReportCase {
  name: string;
  profile?: Partial<typeof COMPLETE_PROFILE>;
  entries: Logbook["entries"];
  hours: string;
  /** In the order of `PAPER_SIZES`. A style that is not listed has one page. */
  pageCounts?: Partial<Record<ReportStyle, number[]>>;
}

const CASES: ReportCase[] = [
  { name: "one day", entries: buildWorkdayEntries(1), hours: "8h" },
  {
    name: "61 usual days",
    entries: buildWorkdayEntries(61),
    hours: "488h",
    pageCounts: {
      table: [2, 3, 2, 2],
      detailed: [2, 3, 2, 2],
      form48: [4, 4, 4, 4],
      journal: [4, 4, 3, 3],
    },
  },
  {
    name: "250 days",
    entries: buildWorkdayEntries(250),
    hours: "2000h",
    pageCounts: {
      table: [7, 8, 6, 6],
      detailed: [7, 8, 6, 6],
      form48: [12, 12, 12, 12],
      journal: [13, 13, 11, 11],
    },
  },
  {
    name: "a night shift",
    entries: buildWorkdayEntries(5, {
      ...NIGHT_SHIFT,
      breakMinutes: 30,
      scheduledShift: NIGHT_SHIFT,
    }),
    hours: "37h 30m",
  },
  {
    name: "a 4,000-character remark",
    entries: buildWorkdayEntries(1, { remark: LONG_REMARK }),
    hours: "8h",
    pageCounts: { detailed: [3, 3, 2, 2], journal: [2, 2, 2, 1] },
  },
  {
    name: "R&D <Lab>",
    profile: { company: "R&D <Lab>" },
    entries: buildWorkdayEntries(1, { remark: "R&D <Lab>" }),
    hours: "8h",
  },
  {
    name: "accented and non-Latin names",
    profile: {
      name: "José Niño Peña",
      supervisorName: "Мария Иванова",
      school: "Σχολή",
      company: "Müller & Søn",
    },
    entries: buildWorkdayEntries(1),
    hours: "8h",
  },
];

/** Returns the number of rows for `date`, not counting continuations of a long row. */
function countRows(pageTexts: string[], reportStyle: ReportStyle, date: string) {
  const label =
    reportStyle === "journal"
      ? formatReportDate(date, "shortWithWeekday")
      : `${formatReportDate(date, "shortWithYear")} ${formatReportDate(date, "weekday")}`;
  return countPhrase(pageTexts, label) - countPhrase(pageTexts, `${label} (continued)`);
}

function expectTableContents(pageTexts: string[], { entries, settings }: Logbook, hours: string) {
  const rowCounts = entries.map(({ date }) => countRows(pageTexts, settings.reportStyle, date));
  expect(rowCounts).toEqual(entries.map(() => 1));
  expect(pageTexts[0]).toContain(`This period ${hours} Total completed ${hours} Required 486h`);
  for (const text of pageTexts) {
    expect(text, "column headers, then a row").toMatch(/Day .*Hours .*\b(Mon|Tue|Wed|Thu|Fri)\b/);
  }
  expect(pageTexts.at(-1)).toContain(`true and correct record of ${hours} of training`);
}

function expectForm48Contents(pageTexts: string[], { entries }: Logbook) {
  const months = [...groupItems(entries, ({ date }) => getMonth(date)).values()];
  months.forEach((monthEntries, index) => {
    const minutes = monthEntries.reduce((total, entry) => total + entry.minutes, 0);
    const rows = monthEntries.map(({ date, endsNextDay }) =>
      endsNextDay
        ? `${getDayOfMonth(date)} ‡ 6:00 +1 10:00`
        : `${getDayOfMonth(date)} 8:00 12:00 1:00 5:00`,
    );
    const phrases = [...rows, `Training hours credited ${formatDuration(minutes)}`];
    const counts = phrases.map((phrase) => countPhrase(pageTexts.slice(index, index + 1), phrase));
    expect(counts, "once in each of two copies").toEqual(phrases.map(() => 2));
  });
}

for (const [paperIndex, paperSize] of PAPER_SIZES.entries()) {
  for (const reportStyle of REPORT_STYLES) {
    const settings = { reportStyle, paperSize };

    for (const { name, profile, entries, hours, pageCounts } of CASES) {
      test(`${reportStyle} on ${paperSize} prints ${name}`, async ({ page }) => {
        const fields = { ...COMPLETE_PROFILE, ...profile };
        const logbook = buildLogbook({ profile: fields, entries, settings });

        const pageTexts = await printReport(page, logbook);

        expect(pageTexts.length).toBe(pageCounts?.[reportStyle]?.[paperIndex] ?? 1);
        for (const value of Object.values(fields)) expect(pageTexts[0]).toContain(value);
        if (reportStyle === "form48") expectForm48Contents(pageTexts, logbook);
        else expectTableContents(pageTexts, logbook, hours);
      });
    }

    test(`${reportStyle} on ${paperSize} fits the widest profile fields`, async ({ page }) => {
      const sample = createSample("long-text", new Date("2027-03-17T15:24"));
      const fields = Object.keys(COMPLETE_PROFILE).map((field) => [field, "W".repeat(120)]);
      const logbook = buildLogbook({
        ...sample,
        profile: Object.fromEntries(fields),
        settings: { ...settings, countsScheduledHoursOnly: true },
      });

      const [firstPageText] = await printReport(page, logbook);

      expect(firstPageText?.replaceAll(" ", "")).toContain("W".repeat(120));
    });
  }

  test(`a 31-day Form 48 with undertime fits one sheet of ${paperSize}`, async ({ page }) => {
    const entries = listDates(getMonthRange("2027-03")).map((date) =>
      buildWorkEntry({ date, amIn: "08:20", pmOut: "17:40" }),
    );
    const logbook = buildLogbook({
      profile: COMPLETE_PROFILE,
      schedule: { workdays: [...WEEKDAYS] },
      settings: { reportStyle: "form48", paperSize },
      entries,
    });

    const pageTexts = await printReport(page, logbook);

    expect(pageTexts).toHaveLength(1);
    expect(countPhrase(pageTexts, "8:20 12:00 1:00 5:40 0 20")).toBe(2 * 31);
  });

  test(`a Table of 23 workdays and its signatures fit one sheet of ${paperSize}`, async ({
    page,
  }) => {
    const entries = buildWorkdayEntries(60).filter(({ date }) => getMonth(date) === "2027-03");
    const logbook = buildLogbook({ profile: COMPLETE_PROFILE, settings: { paperSize }, entries });

    expect(await printReport(page, logbook)).toHaveLength(1);
  });
}

for (const reportStyle of ["detailed", "journal"] as const) {
  test(`${reportStyle} loses no character of a remark that spans pages`, async ({ page }) => {
    const entries = [buildWorkEntry({ remark: LONG_REMARK })];

    const pageTexts = await printReport(page, buildLogbook({ settings: { reportStyle }, entries }));

    // No other text of the report contains a "z".
    expect(pageTexts.join("").match(/z/g)).toHaveLength(3525);
  });

  test(`${reportStyle} prints markup in a remark as typed`, async ({ page }) => {
    const remark = "R&D <Lab> &amp; {{title}}";
    const entries = [buildWorkEntry({ remark })];

    const [text] = await printReport(page, buildLogbook({ settings: { reportStyle }, entries }));

    expect(text).toContain(remark);
  });

  for (const [name, unit] of Object.entries(WIDE_TEXT_UNITS)) {
    test(`${reportStyle} reserves enough height for ${name}`, async ({ page }) => {
      const text = `${unit.repeat(3990 / unit.length)} END`;
      const logbook = buildLogbook({
        settings: { reportStyle },
        entries: buildWorkdayEntries(2, { remark: text }),
        notes: [buildNote({ category: "learning", body: text })],
      });

      const pageTexts = await printReport(page, logbook);

      expect(countPhrase(pageTexts, "END")).toBe(reportStyle === "journal" ? 3 : 2);
    });
  }
}

test("text that is taller than its estimate continues on extra sheets", async ({ page }) => {
  const entries = [buildWorkEntry({ remark: LONG_REMARK })];
  await page.setContent(
    buildTestReport(buildLogbook({ settings: { reportStyle: "detailed" }, entries })),
  );
  await page.addStyleTag({ content: ".text { font-size: 14pt; line-height: 16pt; }" });

  const text = (await printSheets(page)).map((sheet) => sheet.text).join(" ");

  expect(text.match(/z/g)).toHaveLength(3525);
  expect(text).toContain("We certify");
});

test("Form 48 keeps each next-day marker inside its cell", async ({ page }) => {
  const entries = [
    buildWorkEntry({ ...NIGHT_SHIFT, date: "2027-01-11", pmOut: "00:30" }),
    buildWorkEntry({ ...NIGHT_SHIFT, date: "2027-01-12", pmOut: "10:00" }),
  ];
  await page.setContent(
    buildTestReport(buildLogbook({ settings: { reportStyle: "form48" }, entries })),
  );

  const overflowWidths = await page
    .locator("td:has(sup)")
    .evaluateAll((cells) => cells.map((cell) => cell.scrollWidth - cell.clientWidth));

  expect(overflowWidths).toEqual([0, 0, 0, 0]);
});
