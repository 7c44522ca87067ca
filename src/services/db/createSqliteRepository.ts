import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { Repository } from "../types";
import migrations from "./migrations/migrations";
import { readLogbook } from "./readLogbook";
import type { SqliteDatabase } from "./types";
import { overwriteLogbook, writeChange } from "./writeLogbook";

/** Applies pending migrations first, in one transaction. */
export async function createSqliteRepository(database: SqliteDatabase): Promise<Repository> {
  // The migrator is typed for expo-sqlite's run result, which it never reads.
  await migrate(database as Parameters<typeof migrate>[0], migrations);
  return {
    loadLogbook: () => readLogbook(database),
    commitChange: (change) =>
      database.transaction((transaction) => writeChange(transaction, change)),
    replaceLogbook: (logbook) =>
      database.transaction((transaction) => overwriteLogbook(transaction, logbook)),
  };
}
