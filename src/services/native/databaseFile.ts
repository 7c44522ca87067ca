import { drizzle } from "drizzle-orm/expo-sqlite";
import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";

import { createSqliteRepository } from "../db/createSqliteRepository";
import type { DatabaseFile } from "../types";

const DATABASE_NAME = "sanay.db";
/** The database itself, then the side files that SQLite finds by appending to its name. */
const FILE_SUFFIXES = ["", "-journal", "-wal", "-shm"];

function forEachDatabaseFile(
  databaseName: string,
  visitFile: (file: File, suffix: string) => void,
): void {
  for (const suffix of FILE_SUFFIXES) {
    // defaultDatabaseDirectory is a path, and File takes a URI.
    const file = new File(`file://${defaultDatabaseDirectory}`, databaseName + suffix);
    if (file.exists) visitFile(file, suffix);
  }
}

/** Sets no pragma: with SQLite's default rollback journal, a commit is on disk when it returns. */
export function createDatabaseFile(): DatabaseFile {
  // expo-sqlite counts the opens of a file, and closes it only after as many closes.
  let connection: SQLiteDatabase | null = null;

  function closeConnection(): void {
    const openConnection = connection;
    connection = null;
    openConnection?.closeSync();
  }

  return {
    async openRepository() {
      connection ??= openDatabaseSync(DATABASE_NAME);
      return createSqliteRepository(drizzle(connection));
    },

    async quarantineFile() {
      const quarantineName = `unreadable-${randomUUID()}.db`;
      closeConnection();
      forEachDatabaseFile(DATABASE_NAME, (file, suffix) => file.rename(quarantineName + suffix));

      return function revertQuarantine() {
        closeConnection();
        forEachDatabaseFile(DATABASE_NAME, (file) => file.delete());
        forEachDatabaseFile(quarantineName, (file, suffix) => file.rename(DATABASE_NAME + suffix));
      };
    },
  };
}
