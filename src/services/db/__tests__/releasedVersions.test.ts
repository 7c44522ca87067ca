import { readFileSync } from "node:fs";

import { parseBackup } from "@/src/domain/backup/parseBackup";
import { calculateProgress } from "@/src/domain/totals";
import type { Logbook } from "@/src/domain/types";
import { createTestDatabase } from "@/test/createTestDatabase";

// The fixtures are files as version 1 wrote them. Never regenerate them: add a directory instead.

const DATABASE_BYTES = readFileSync("test/fixtures/version-1/sanay.db");
const BACKUP_TEXT = readFileSync("test/fixtures/version-1/backup.json", "utf8");

function expectEveryFixtureField(logbook: Logbook | null) {
  const { profile, schedule, settings, entries, notes } = JSON.parse(BACKUP_TEXT);
  delete profile.id;
  delete schedule.lunchEndForQuickLog;
  expect(logbook).toMatchObject({ profile, schedule, settings, entries, notes });
}

async function loadFixtureDatabase() {
  const repository = await (await createTestDatabase(DATABASE_BYTES)).openRepository();
  return repository.loadLogbook();
}

it("a version 1 database opens whole", async () => {
  expectEveryFixtureField(await loadFixtureDatabase());
});

it("a version 1 backup opens whole", () => {
  const result = parseBackup(BACKUP_TEXT);

  expectEveryFixtureField(result.isValid ? result.backup.logbook : null);
});

it("version 1 data keeps its total of 70h 45m", async () => {
  const logbook = await loadFixtureDatabase();

  expect(logbook && calculateProgress(logbook).loggedMinutes).toBe(70 * 60 + 45);
});
