import { drizzle } from "drizzle-orm/sql-js";
import type { Database, SqlJsStatic } from "sql.js";

import { createSqliteRepository } from "@/src/services/db/createSqliteRepository";
import type { Clock, DatabaseFile, Repository } from "@/src/services/types";

import type { DevOptions } from "../devOptions";
import { createSample } from "../samples/createSample";

const STORAGE_KEY = "sanay.db";

// The database is stored as a string with one character for each byte.
function loadDatabaseBytes(): Uint8Array {
  return Uint8Array.from(localStorage.getItem(STORAGE_KEY) ?? "", (character) =>
    character.charCodeAt(0),
  );
}

function storeDatabase(database: Database): void {
  localStorage.setItem(
    STORAGE_KEY,
    Array.from(database.export(), (byte) => String.fromCharCode(byte)).join(""),
  );
}

/** The app's own repository on sql.js. A sample stays in memory, so it never replaces stored data. */
export function createBrowserDatabase(
  sqlJs: Promise<SqlJsStatic>,
  options: DevOptions,
  clock: Clock,
): DatabaseFile {
  const { sample, entryCount, fail } = options;
  let isUnreadable = fail === "open";

  async function openRepository(): Promise<Repository> {
    if (isUnreadable) throw new Error("database disk image is malformed");
    const database = new (await sqlJs).Database(sample ? null : loadDatabaseBytes());
    const repository = await createSqliteRepository(drizzle(database));
    if (sample) {
      const start = performance.now();
      repository.replaceLogbook(createSample(sample, clock.getNow(), entryCount));
      // The benchmark subtracts this from the start time, since a phone has its data already.
      performance.measure("seed-sample", { start });
    }

    function runWrite(write: () => void): void {
      if (fail === "write") throw new Error("database or disk is full");
      write();
      if (!sample) storeDatabase(database);
    }

    return {
      loadLogbook: () => repository.loadLogbook(),
      commitChange: (change) => runWrite(() => repository.commitChange(change)),
      replaceLogbook: (logbook) => runWrite(() => repository.replaceLogbook(logbook)),
    };
  }

  async function quarantineFile(): Promise<() => void> {
    const storedDatabase = localStorage.getItem(STORAGE_KEY) ?? "";
    localStorage.setItem(`${STORAGE_KEY}.unreadable`, storedDatabase);
    localStorage.removeItem(STORAGE_KEY);
    isUnreadable = false;
    return () => localStorage.setItem(STORAGE_KEY, storedDatabase);
  }

  return { openRepository, quarantineFile };
}
