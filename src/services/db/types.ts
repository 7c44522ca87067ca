import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

/** A connection or a transaction, on expo-sqlite or on sql.js. */
export type SqliteDatabase = BaseSQLiteDatabase<"sync", unknown>;
