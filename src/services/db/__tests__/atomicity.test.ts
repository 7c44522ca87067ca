import { listDates } from "@/src/domain/dates";
import { DEFAULT_SETTINGS } from "@/src/domain/defaults";
import { applyLogbookChange } from "@/src/domain/logbookChange";
import { describeError } from "@/src/shared/describeError";
import { buildDayOffEntry, buildLogbook, buildNote, buildWorkEntry } from "@/test/builders";
import { createTestDatabase, type TestDatabase } from "@/test/createTestDatabase";

import type { Repository } from "../../types";

const OLD_LOGBOOK = buildLogbook({
  entries: [buildWorkEntry(), buildDayOffEntry({ date: "2027-01-12" })],
  notes: [buildNote()],
});
// More rows than one statement takes.
const LARGE_LOGBOOK = buildLogbook({
  profile: { name: "Another Trainee" },
  entries: listDates({ from: "2026-01-01", to: "2026-09-30" }).map((date) =>
    buildWorkEntry({ date }),
  ),
});

const SAVE = {
  savedEntries: [buildWorkEntry({ pmOut: "15:00" })],
  settings: { ...DEFAULT_SETTINGS, theme: "dark" as const },
};
const RESET = { deletedEntryDates: LARGE_LOGBOOK.entries.map(({ date }) => date) };

/** Runs `operation` with statement 1 failing, then statement 2, and so on until it succeeds. */
async function failEachStatement(
  database: TestDatabase,
  operation: () => unknown,
  checkAfterFailure: () => void,
) {
  for (let statementNumber = 1; ; statementNumber += 1) {
    database.failStatement(statementNumber);
    const [result] = await Promise.allSettled([(async () => operation())()]);
    if (result.status === "fulfilled") return statementNumber - 1;
    expect(describeError(result.reason)).toContain("Injected failure");
    checkAfterFailure();
  }
}

it.each([
  [
    "save",
    OLD_LOGBOOK,
    (repository: Repository) => repository.commitChange(SAVE),
    applyLogbookChange(OLD_LOGBOOK, SAVE),
  ],
  [
    "restore",
    OLD_LOGBOOK,
    (repository: Repository) => repository.replaceLogbook(LARGE_LOGBOOK),
    LARGE_LOGBOOK,
  ],
  [
    "reset",
    LARGE_LOGBOOK,
    (repository: Repository) => repository.commitChange(RESET),
    { ...LARGE_LOGBOOK, entries: [] },
  ],
])(
  "a %s leaves the old data whichever statement fails",
  async (_, oldLogbook, write, newLogbook) => {
    const database = await createTestDatabase();
    const repository = await database.openRepository();
    repository.replaceLogbook(oldLogbook);

    const failureCount = await failEachStatement(
      database,
      () => write(repository),
      () => expect(database.readSavedLogbook()).toEqual(oldLogbook),
    );

    expect(failureCount).toBeGreaterThan(4);
    expect(database.readSavedLogbook()).toEqual(newLogbook);
  },
);

it("a migration creates no table whichever statement fails", async () => {
  const database = await createTestDatabase();
  const listAppTables = () =>
    database
      .runSql(
        "SELECT name FROM sqlite_master WHERE type = 'table' AND name != '__drizzle_migrations' ORDER BY name",
      )
      .flat();

  const failureCount = await failEachStatement(
    database,
    () => database.openRepository(),
    () => expect(listAppTables()).toEqual([]),
  );

  expect(failureCount).toBeGreaterThan(8);
  expect(listAppTables()).toEqual(["day_entries", "notes", "profile", "schedule", "settings"]);
});
