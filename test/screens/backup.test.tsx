import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { serializeBackup } from "@/src/domain/backup/backupFormat";
import { parseBackup } from "@/src/domain/backup/parseBackup";
import { listSnapshots, takeSnapshot } from "@/src/features/backup/services/snapshots";
import type { FileStore } from "@/src/services/types";

import { buildLogbook, buildNote, buildWorkEntry } from "../builders";
import { stagePickedFile, type TestServices } from "../createTestServices";
import { renderApp } from "../renderApp";
import { expectRing, pressControl, queryControl, setAppState } from "../userActions";

const LOGBOOK = buildLogbook({ entries: [buildWorkEntry()], notes: [buildNote()] });
const OTHER_LOGBOOK = buildLogbook({
  profile: { name: "Other Trainee" },
  entries: [buildWorkEntry({ date: "2027-01-04", pmOut: "15:00" })],
});
const OTHER_BACKUP_TEXT = serializeBackup(OTHER_LOGBOOK, "2027-01-05T00:00:00.000Z");

async function chooseBackupFile(services: TestServices, text: string) {
  await stagePickedFile(services, "backup.json", text);
  await pressControl("Choose a backup file");
}

describe("Back up", () => {
  it("records the time of the backup", async () => {
    await renderApp({ logbook: LOGBOOK, route: "/backup" });

    await pressControl("Share backup");

    expect(screen.getByText("Last backup January 11")).toBeVisible();
  });

  it("records no backup when sharing is unavailable", async () => {
    const { database, fileSharer } = await renderApp({ logbook: LOGBOOK, route: "/backup" });
    fileSharer.shareFile.mockResolvedValue("unavailable");

    await pressControl("Share backup");

    expect(screen.getByText("Sharing isn't available")).toBeOnTheScreen();
    expect(database.readSavedLogbook().settings.lastBackupAt).toBeNull();
  });

  it("offers saving to a directory on Android only", async () => {
    await renderApp({ route: "/backup" });

    expect(queryControl("Save to folder") !== null).toBe(Platform.OS === "android");
  });
});

describe("Restore", () => {
  it("compares the file with the phone before it changes anything", async () => {
    const services = await renderApp({ logbook: LOGBOOK, route: "/restore" });

    await chooseBackupFile(services, OTHER_BACKUP_TEXT);

    expect(screen.getByLabelText("Hours, Backup: 6h, This phone: 8h")).toBeOnTheScreen();
    expect(services.database.readSavedLogbook()).toEqual(LOGBOOK);
  });

  it("leads from Onboarding to Home", async () => {
    const services = await renderApp({ logbook: null });
    await pressControl("Restore from backup");

    await chooseBackupFile(services, OTHER_BACKUP_TEXT);
    await pressControl("Restore");

    expectRing(6);
  });

  it.each([
    [/“profile” part is missing/, '{"formatVersion":1}'],
    [
      /^Day 1 › date: That isn't a real date/,
      OTHER_BACKUP_TEXT.replace('"date":"2027-01-04"', '"date":"2027-02-30"'),
    ],
    [
      /two entries for 2027-01-11/,
      serializeBackup(
        { ...LOGBOOK, entries: [buildWorkEntry(), buildWorkEntry({ id: "b" })] },
        "2027-01-05T00:00:00.000Z",
      ),
    ],
    [/cut off/, OTHER_BACKUP_TEXT.slice(0, 300)],
    [/^The file is empty/, ""],
  ])("refuses a file with the cause %s", async (cause, text) => {
    const services = await renderApp({ logbook: LOGBOOK, route: "/restore" });

    await chooseBackupFile(services, text);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(services.database.readSavedLogbook()).toEqual(LOGBOOK);
  });

  it("refuses a 41 MB file without reading it", async () => {
    const { filePicker, fileStore } = await renderApp({ route: "/restore" });
    const readText = jest.spyOn(fileStore, "readText");
    filePicker.pickFile.mockResolvedValue({
      name: "video.mp4",
      uri: "memory://cache/video.mp4",
      sizeBytes: 41_000_000,
    });

    await pressControl("Choose a backup file");

    expect(screen.getByText(/up to 40 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it("restores the oldest automatic copy although its own snapshot prunes that copy", async () => {
    await renderApp({
      logbook: LOGBOOK,
      route: "/restore",
      async configureServices({ fileStore }) {
        for (const [day, reason] of [
          [5, "import"],
          [6, "reset"],
          [7, "reset"],
        ] as const) {
          await takeSnapshot(
            { fileStore, clock: { getNow: () => new Date(2027, 0, day) } },
            OTHER_LOGBOOK,
            reason,
          );
        }
      },
    });

    await pressControl("Before an import");
    await pressControl("Restore");

    expectRing(6);
  });
});

describe("Reset", () => {
  it("keeps the profile, the notes and the settings", async () => {
    const { database } = await renderApp({ logbook: LOGBOOK, route: "/reset" });

    await pressControl("Reset");

    expect(database.readSavedLogbook()).toEqual({ ...LOGBOOK, entries: [] });
  });

  it('asks once more after "Back up first"', async () => {
    const { database } = await renderApp({ logbook: LOGBOOK, route: "/reset" });

    await pressControl("Back up first");

    expect(screen.getByText("Did you save the backup?")).toBeOnTheScreen();
    expect(database.readSavedLogbook().entries).toHaveLength(1);
  });
});

describe.each([
  [
    "writes zero bytes",
    ({ writeText }: FileStore): FileStore["writeText"] =>
      (directory, name) =>
        writeText(directory, name, ""),
  ],
  ["is full", () => () => Promise.reject(new Error("ENOSPC"))],
])("a file store that %s", (_, createFaultyWrite) => {
  const configureServices = ({ fileStore }: TestServices) => {
    fileStore.writeText = createFaultyWrite(fileStore);
  };

  it.each([
    ["Reset", "Couldn't reset"],
    ["Back up first", "Couldn't make the backup"],
  ])("stops %s", async (buttonName, expectedTitle) => {
    const { database } = await renderApp({ logbook: LOGBOOK, route: "/reset", configureServices });

    await pressControl(buttonName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(database.readSavedLogbook()).toEqual(LOGBOOK);
  });

  it("stops a restore", async () => {
    const services = await renderApp({ logbook: LOGBOOK, route: "/restore", configureServices });
    const uri = "memory://picked/backup.json";
    const { readText } = services.fileStore;
    services.fileStore.readText = async (fileUri) =>
      fileUri === uri ? OTHER_BACKUP_TEXT : readText(fileUri);
    services.filePicker.pickFile.mockResolvedValue({ name: "backup.json", uri, sizeBytes: 1000 });

    await pressControl("Choose a backup file");
    await pressControl("Restore");

    expect(screen.getByText("Couldn't restore")).toBeOnTheScreen();
    expect(services.database.readSavedLogbook()).toEqual(LOGBOOK);
  });
});

it("the daily snapshot has the latest hours once the app leaves the foreground", async () => {
  const { fileStore } = await renderApp();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await pressControl("Log usual day");

  await setAppState("background");

  const texts = await Promise.all(
    (await listSnapshots(fileStore)).map(({ uri }) => fileStore.readText(uri)),
  );
  expect(texts.map(parseBackup)).toMatchObject([
    { backup: { logbook: { entries: [{ minutes: 480 }] } } },
  ]);
});
