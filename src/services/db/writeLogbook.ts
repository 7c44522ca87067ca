import { inArray } from "drizzle-orm";

import type { LogbookChange } from "@/src/domain/logbookChange";
import type { Logbook } from "@/src/domain/types";

import { entriesTable, notesTable, profileTable, scheduleTable, settingsTable } from "./schema";
import type { SqliteDatabase } from "./types";

const SINGLE_ROW_ID = 1;
// Keeps each statement far below SQLite's limit of 32,766 variables.
const ROWS_PER_STATEMENT = 100;

function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

function writeSingleRows(transaction: SqliteDatabase, change: LogbookChange): void {
  const records = [
    { table: profileTable, values: change.profile },
    { table: scheduleTable, values: change.schedule },
    { table: settingsTable, values: change.settings },
  ];
  for (const { table, values } of records) {
    if (!values) continue;
    transaction.delete(table).run();
    transaction
      .insert(table)
      .values({ ...values, id: SINGLE_ROW_ID })
      .run();
  }
}

function writeEntries(transaction: SqliteDatabase, change: LogbookChange): void {
  const { savedEntries = [], deletedEntryDates = [] } = change;
  const changedDates = [...deletedEntryDates, ...savedEntries.map(({ date }) => date)];
  for (const dates of splitIntoChunks(changedDates)) {
    transaction.delete(entriesTable).where(inArray(entriesTable.date, dates)).run();
  }
  for (const entries of splitIntoChunks(savedEntries)) {
    transaction.insert(entriesTable).values(entries).run();
  }
}

function writeNotes(transaction: SqliteDatabase, change: LogbookChange): void {
  const { savedNotes = [], deletedNoteIds = [] } = change;
  for (const ids of splitIntoChunks([...deletedNoteIds, ...savedNotes.map(({ id }) => id)])) {
    transaction.delete(notesTable).where(inArray(notesTable.id, ids)).run();
  }
  for (const notes of splitIntoChunks(savedNotes)) {
    transaction.insert(notesTable).values(notes).run();
  }
}

export function writeChange(transaction: SqliteDatabase, change: LogbookChange): void {
  writeSingleRows(transaction, change);
  writeEntries(transaction, change);
  writeNotes(transaction, change);
}

export function overwriteLogbook(transaction: SqliteDatabase, logbook: Logbook): void {
  const { entries, notes, ...singleRows } = logbook;
  transaction.delete(entriesTable).run();
  transaction.delete(notesTable).run();
  writeChange(transaction, { ...singleRows, savedEntries: entries, savedNotes: notes });
}
