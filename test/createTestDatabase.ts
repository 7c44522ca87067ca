import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";

import type { Logbook } from "@/src/domain/types";
import { createSqliteRepository } from "@/src/services/db/createSqliteRepository";
import { readLogbook } from "@/src/services/db/readLogbook";
import type { DatabaseFile } from "@/src/services/types";

export interface TestDatabase extends DatabaseFile {
  /** Makes the Nth statement from now throw, counting from 1. Later statements succeed again. */
  failStatement(statementNumber: number): void;
  /** Reads the rows themselves, not the store. Throws before onboarding. */
  readSavedLogbook(): Logbook;
  runSql(sql: string): unknown[][];
  quarantinedFiles: unknown[];
}

/** Real SQLite in memory, under the app's own repository. `fileBytes` is an existing database file. */
export async function createTestDatabase(fileBytes?: Uint8Array): Promise<TestDatabase> {
  const { Database } = await initSqlJs();
  let client = new Database(fileBytes);
  let statementsUntilFailure = Infinity;
  const quarantinedFiles: unknown[] = [];

  // Drizzle calls its logger just before each statement, BEGIN and COMMIT included.
  function logQuery(sql: string): void {
    statementsUntilFailure -= 1;
    if (statementsUntilFailure === 0)
      throw new Error(`Injected failure before: ${sql.slice(0, 40)}`);
  }

  return {
    quarantinedFiles,
    openRepository: () => createSqliteRepository(drizzle(client, { logger: { logQuery } })),
    async quarantineFile() {
      const quarantinedClient = client;
      quarantinedFiles.push(quarantinedClient);
      client = new Database();
      return () => {
        client = quarantinedClient;
      };
    },
    failStatement(statementNumber) {
      statementsUntilFailure = statementNumber;
    },
    readSavedLogbook() {
      const logbook = readLogbook(drizzle(client));
      if (!logbook) throw new Error("The database has no logbook.");
      return logbook;
    },
    runSql: (sql) => client.exec(sql)[0]?.values ?? [],
  };
}
