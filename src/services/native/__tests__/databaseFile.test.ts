import { Directory, File, Paths } from "expo-file-system";
import { openDatabaseSync } from "expo-sqlite";
import initSqlJs, { type SqlJsStatic, type SqlValue } from "sql.js";

import { buildLogbook, buildWorkEntry } from "@/test/builders";

import { createDatabaseFile } from "../databaseFile";
import { clearFiles } from "./clearFiles";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/mock/document/SQLite",
  openDatabaseSync: jest.fn(),
}));

const CORRUPT_CONTENT = "This is not a SQLite file. ".repeat(10);
const directory = new Directory(Paths.document, "SQLite");
const listFileNames = () => directory.list().map(({ name }) => name);
const closeSync = jest.fn();

/** The part of expo-sqlite's connection that Drizzle calls, on sql.js. */
function openConnection({ Database }: SqlJsStatic, name: string) {
  const file = new File(directory, name);
  const database = new Database(file.exists ? file.bytesSync() : undefined);
  function prepareSync(sql: string) {
    function executeSync(parameters: SqlValue[]) {
      const rows = database.exec(sql, parameters)[0]?.values ?? [];
      return { getAllSync: () => rows };
    }
    return { executeSync, executeForRawResultSync: executeSync };
  }
  return { prepareSync, closeSync };
}

async function openCorruptDatabase() {
  new File(directory, "sanay.db").write(CORRUPT_CONTENT);
  const database = createDatabaseFile();
  await expect(database.openRepository()).rejects.toThrow();
  return database;
}

beforeEach(async () => {
  clearFiles();
  directory.create();
  closeSync.mockReset();
  const sqlJs = await initSqlJs();
  jest
    .requireMock("expo-sqlite")
    .openDatabaseSync.mockReset()
    .mockImplementation((name: string) => openConnection(sqlJs, name));
});

it("saves and loads a logbook through Drizzle's expo-sqlite driver", async () => {
  const logbook = buildLogbook({ entries: [buildWorkEntry()] });
  const repository = await createDatabaseFile().openRepository();

  repository.replaceLogbook(logbook);

  expect(repository.loadLogbook()).toEqual(logbook);
});

it("opens the file on a retry after opening failed", async () => {
  jest.mocked(openDatabaseSync).mockImplementationOnce(() => {
    throw new Error("Could not open database");
  });
  const database = createDatabaseFile();
  await expect(database.openRepository()).rejects.toThrow("Could not open database");

  const repository = await database.openRepository();

  expect(repository.loadLogbook()).toBeNull();
});

it("opens no second connection on a retry after a failed migration", async () => {
  const database = await openCorruptDatabase();

  await expect(database.openRepository()).rejects.toThrow();

  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});

describe("quarantineFile", () => {
  it("lets the next open create an empty database", async () => {
    const database = await openCorruptDatabase();

    await database.quarantineFile();

    expect((await database.openRepository()).loadLogbook()).toBeNull();
  });

  it("can be reverted after a new database was created", async () => {
    const database = await openCorruptDatabase();
    const revertQuarantine = await database.quarantineFile();
    await database.openRepository();

    revertQuarantine();

    expect(listFileNames()).toEqual(["sanay.db"]);
    expect(new File(directory, "sanay.db").textSync()).toBe(CORRUPT_CONTENT);
  });

  it("closes the connection before it renames the file", async () => {
    const database = await openCorruptDatabase();
    closeSync.mockImplementation(listFileNames);

    await database.quarantineFile();

    expect(closeSync).toHaveReturnedWith(["sanay.db"]);
  });

  it.each(["-journal", "-wal", "-shm"])("keeps the %s file with its database", async (suffix) => {
    const database = await openCorruptDatabase();
    new File(directory, `sanay.db${suffix}`).write("pages");

    await database.quarantineFile();

    const [databaseName, sideFileName] = listFileNames().sort();
    expect(databaseName).toMatch(/^unreadable-.+\.db$/);
    expect(sideFileName).toBe(databaseName + suffix);
  });

  it("keeps the content of every quarantined file", async () => {
    await (await openCorruptDatabase()).quarantineFile();
    await (await openCorruptDatabase()).quarantineFile();

    const contents = listFileNames().map((name) => new File(directory, name).textSync());
    expect(contents).toEqual([CORRUPT_CONTENT, CORRUPT_CONTENT]);
  });
});
