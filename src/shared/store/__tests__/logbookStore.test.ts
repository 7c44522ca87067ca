import { randomUUID } from "node:crypto";

import { addDays } from "@/src/domain/dates";
import { toEntryDraft } from "@/src/domain/entry";
import { RecordLimitError } from "@/src/domain/limits";
import type { Logbook } from "@/src/domain/types";
import { buildDayOffEntry, buildLogbook, buildWorkEntry } from "@/test/builders";
import { createTestDatabase } from "@/test/createTestDatabase";

import { createLogbookStore } from "../createLogbookStore";

const NOW = new Date("2027-01-12T10:00:00.000Z");
const SHORT_MONDAY = toEntryDraft(buildWorkEntry({ pmOut: "15:00" }));

async function openStore(logbook: Logbook) {
  const database = await createTestDatabase();
  const repository = await database.openRepository();
  repository.replaceLogbook(logbook);
  const store = createLogbookStore(repository, {
    clock: { getNow: () => NOW },
    idGenerator: { createId: randomUUID },
  });
  return { database, store, ...store.getState().actions };
}

it("saving onto a logged date edits that entry and keeps its scheduled shift", async () => {
  const { database, saveEntries } = await openStore(
    buildLogbook({ schedule: { amIn: "07:00" }, entries: [buildWorkEntry()] }),
  );

  saveEntries([SHORT_MONDAY]);

  expect(database.readSavedLogbook().entries).toEqual([
    buildWorkEntry({ pmOut: "15:00", updatedAt: NOW.toISOString() }),
  ]);
});

it("a failed write leaves the state unchanged", async () => {
  const { database, store, saveEntries } = await openStore(buildLogbook());
  database.failStatement(3);

  expect(() => saveEntries([SHORT_MONDAY])).toThrow();

  expect(store.getState().logbook?.entries).toEqual([]);
});

it("the 4,001st entry is refused", async () => {
  const entries = Array.from({ length: 4000 }, (_, index) =>
    buildDayOffEntry({ date: addDays("2010-01-01", index) }),
  );
  const { saveEntries } = await openStore(buildLogbook({ entries }));

  expect(() => saveEntries([SHORT_MONDAY])).toThrow(RecordLimitError);
});

it("a total that drops below the target clears celebrated in the same write", async () => {
  const { database, saveEntries } = await openStore(
    buildLogbook({
      profile: { requiredHours: 8 },
      settings: { celebrated: true },
      entries: [buildWorkEntry()],
    }),
  );

  saveEntries([SHORT_MONDAY]);

  expect(database.readSavedLogbook().settings.celebrated).toBe(false);
});

describe("undo", () => {
  it("puts back the entry that a save replaced", async () => {
    const { database, saveEntries } = await openStore(
      buildLogbook({ entries: [buildWorkEntry()] }),
    );

    const undo = saveEntries([SHORT_MONDAY]);
    undo();

    expect(database.readSavedLogbook().entries).toEqual([buildWorkEntry()]);
  });

  it("keeps an entry that was edited after the action", async () => {
    const { database, saveEntries } = await openStore(buildLogbook());

    const undo = saveEntries([SHORT_MONDAY]);
    saveEntries([{ ...SHORT_MONDAY, remark: "Edited" }]);
    undo();

    expect(database.readSavedLogbook().entries).toMatchObject([{ remark: "Edited" }]);
  });
});
