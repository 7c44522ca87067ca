import { screen } from "@testing-library/react-native";

import { serializeBackup } from "@/src/domain/backup/backupFormat";
import { listSnapshots, takeSnapshot } from "@/src/features/backup/services/snapshots";

import { buildLogbook, buildWorkEntry } from "../builders";
import { stagePickedFile, type TestServices } from "../createTestServices";
import { renderApp } from "../renderApp";
import { expectRing, pressControl } from "../userActions";

const LOGBOOK = buildLogbook({ entries: [buildWorkEntry()] });

async function chooseSixHourBackup(services: TestServices) {
  const logbook = buildLogbook({ entries: [buildWorkEntry({ pmOut: "15:00" })] });
  await stagePickedFile(
    services,
    "backup.json",
    serializeBackup(logbook, "2027-01-11T09:00:00.000Z"),
  );
  await pressControl("Choose a backup file");
}

describe("the recovery screen", () => {
  it("opens the logbook on Retry after a transient failure", async () => {
    await renderApp({
      logbook: LOGBOOK,
      configureServices: ({ database }) => database.failStatement(1),
    });

    await pressControl("Retry");

    expectRing(8);
  });

  it("restores a backup and keeps the unreadable file", async () => {
    const services = await renderApp({
      logbook: null,
      databaseBytes: new Uint8Array(4096).fill(7),
    });

    await chooseSixHourBackup(services);
    await pressControl("Restore");

    expectRing(6);
    expect(services.database.quarantinedFiles).toHaveLength(1);
  });

  it("puts the old database back when a restore fails", async () => {
    const services = await renderApp({
      logbook: LOGBOOK,
      configureServices: ({ database }) => database.failStatement(1),
    });
    await chooseSixHourBackup(services);
    services.database.failStatement(1);
    await pressControl("Restore");
    await pressControl("OK");

    await pressControl("Retry");

    expectRing(8);
  });

  it("keeps the last daily snapshot out of the daily rotation on Start over", async () => {
    const { fileStore } = await renderApp({
      async configureServices(services) {
        await takeSnapshot(services, LOGBOOK, "daily");
        services.database.failStatement(1);
      },
    });

    await pressControl("Start over");
    await pressControl("Start over");

    expect(await listSnapshots(fileStore)).toContainEqual(
      expect.objectContaining({ reason: "recovery" }),
    );
  });

  it("replaces the app when a stored setting is invalid", async () => {
    await renderApp({
      configureServices: ({ database }) =>
        void database.runSql("UPDATE settings SET daily_cap_minutes = -1"),
    });

    expect(screen.getByText("Sanay can't open your logs")).toBeVisible();
  });
});
