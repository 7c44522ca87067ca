import fc from "fast-check";

import { serializeBackup } from "@/src/domain/backup/backupFormat";
import { parseBackup } from "@/src/domain/backup/parseBackup";
import { addDays } from "@/src/domain/dates";
import { compareNotes } from "@/src/domain/ordering";
import {
  LANGUAGE_SETTINGS,
  NOTE_CATEGORIES,
  PAPER_SIZES,
  REPORT_STYLES,
  THEME_SETTINGS,
  type Logbook,
} from "@/src/domain/types";
import {
  clockTimeArbitrary,
  dateArbitrary,
  entriesArbitrary,
  scheduleArbitrary,
  timestampArbitrary,
  userTextArbitrary,
} from "@/test/arbitraries";
import { buildLogbook, buildWorkEntry } from "@/test/builders";
import { createTestDatabase } from "@/test/createTestDatabase";

const profileTextArbitrary = userTextArbitrary.map((text) =>
  Array.from(text).slice(0, 40).join("").trim(),
);

const logbookArbitrary: fc.Arbitrary<Logbook> = fc.record({
  profile: fc.record({
    name: profileTextArbitrary.filter(Boolean),
    school: profileTextArbitrary,
    course: profileTextArbitrary,
    company: profileTextArbitrary,
    supervisorName: profileTextArbitrary,
    supervisorPosition: profileTextArbitrary,
    requiredHours: fc.integer({ min: 10, max: 100_000 }).map((tenths) => tenths / 10),
    priorHours: fc.nat(1_000_000).map((hundredths) => hundredths / 100),
    deadlineDate: fc.option(dateArbitrary),
    createdAt: timestampArbitrary,
  }),
  schedule: scheduleArbitrary,
  settings: fc.record({
    countsScheduledHoursOnly: fc.boolean(),
    dailyCapMinutes: fc.option(fc.integer({ min: 1, max: 1440 })),
    reminderOn: fc.boolean(),
    reminderTime: clockTimeArbitrary,
    remindsOnWorkdaysOnly: fc.boolean(),
    remindsToTimeOut: fc.boolean(),
    theme: fc.constantFrom(...THEME_SETTINGS),
    language: fc.constantFrom(...LANGUAGE_SETTINGS),
    celebrated: fc.boolean(),
    lastBackupAt: fc.option(timestampArbitrary),
    reportStyle: fc.constantFrom(...REPORT_STYLES),
    paperSize: fc.constantFrom(...PAPER_SIZES),
    hasSignatureLines: fc.boolean(),
  }),
  entries: entriesArbitrary,
  notes: fc
    .array(
      fc.record({
        id: fc.noBias(fc.uuid()),
        date: dateArbitrary,
        category: fc.constantFrom(...NOTE_CATEGORIES),
        body: userTextArbitrary.filter((text) => text.trim() !== ""),
        createdAt: timestampArbitrary,
        updatedAt: timestampArbitrary,
      }),
    )
    .map((notes) => [...notes].sort(compareNotes)),
});

async function restoreIntoFreshInstall(logbook: Logbook) {
  const result = parseBackup(serializeBackup(logbook, "2027-01-11T10:00:00.000Z"));
  if (!result.isValid)
    throw new Error(`The backup was rejected: ${JSON.stringify(result.problem)}`);
  const repository = await (await createTestDatabase()).openRepository();
  repository.replaceLogbook(result.backup.logbook);
  return repository.loadLogbook();
}

it("a backup of any logbook restores every field into a fresh install", async () => {
  await fc.assert(
    fc.asyncProperty(logbookArbitrary, async (logbook) => {
      expect(await restoreIntoFreshInstall(logbook)).toEqual(logbook);
    }),
  );
});

it("a backup of 4,000 entries restores despite SQLite's variable limit", async () => {
  const entries = Array.from({ length: 4000 }, (_, index) =>
    buildWorkEntry({ date: addDays("2016-01-01", index) }),
  );

  expect((await restoreIntoFreshInstall(buildLogbook({ entries })))?.entries).toHaveLength(4000);
});
