import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { serializeBackup } from "@/src/domain/backup/backupFormat";

import { buildLogbook, buildWorkEntry } from "../builders";
import { stagePickedFile, type TestServices } from "../createTestServices";
import { renderApp } from "../renderApp";
import { enterTime, expectRing, flushUpdates, pressControl, setAppState } from "../userActions";

const MORNING = "2027-01-11T09:00";
const EMPTY_LOGBOOK = buildLogbook({ settings: { reminderOn: true } });
const LOGGED_TODAY = { ...EMPTY_LOGBOOK, entries: [buildWorkEntry()] };

async function expectNextReminder({ notificationScheduler }: TestServices, localTime: string) {
  const triggerTimes = (await notificationScheduler.listPending()).map(({ triggerAt }) =>
    triggerAt.getTime(),
  );
  expect(new Date(Math.min(...triggerTimes))).toEqual(new Date(localTime));
}

it("switching the reminder on schedules 30 dates", async () => {
  const { notificationScheduler } = await renderApp({ now: MORNING, route: "/settings" });

  await pressControl("Daily reminder", "switch");

  expect(await notificationScheduler.listPending()).toHaveLength(30);
});

it("switching the reminder off cancels every date", async () => {
  const { notificationScheduler } = await renderApp({ logbook: EMPTY_LOGBOOK, route: "/settings" });

  await pressControl("Daily reminder", "switch");

  expect(await notificationScheduler.listPending()).toEqual([]);
});

it("a save cancels today's reminder", async () => {
  const services = await renderApp({ logbook: EMPTY_LOGBOOK, now: MORNING });

  await pressControl("Log usual day");

  await expectNextReminder(services, "2027-01-12T18:00");
});

it("a delete brings today's reminder back", async () => {
  const services = await renderApp({
    logbook: LOGGED_TODAY,
    now: MORNING,
    route: "/day/2027-01-11",
  });

  await pressControl("Delete");
  await pressControl("Delete");

  await expectNextReminder(services, "2027-01-11T18:00");
});

it("a reset brings today's reminder back", async () => {
  const services = await renderApp({ logbook: LOGGED_TODAY, now: MORNING, route: "/reset" });

  await pressControl("Reset");

  await expectNextReminder(services, "2027-01-11T18:00");
});

it("a changed time moves the reminders", async () => {
  const services = await renderApp({ logbook: EMPTY_LOGBOOK, now: MORNING, route: "/settings" });

  await enterTime("Time", "20:30");

  await expectNextReminder(services, "2027-01-11T20:30");
});

it("a time that has passed today starts tomorrow", async () => {
  const services = await renderApp({ logbook: EMPTY_LOGBOOK, now: MORNING, route: "/settings" });

  await enterTime("Time", "08:00");

  await expectNextReminder(services, "2027-01-12T08:00");
});

it("a restore on a new phone asks for permission and schedules the backup's reminders", async () => {
  const services = await renderApp({ logbook: null, now: MORNING, route: "/restore" });
  const scheduler = services.notificationScheduler;
  scheduler.isPermissionGranted = false;
  scheduler.requestPermission = async () => (scheduler.isPermissionGranted = true);
  await stagePickedFile(
    services,
    "backup.json",
    serializeBackup(LOGGED_TODAY, "2027-01-11T00:00:00.000Z"),
  );

  await pressControl("Choose a backup file");
  await pressControl("Restore");

  await expectNextReminder(services, "2027-01-12T18:00");
});

it("a pressed notification opens that date's editor", async () => {
  const { notificationScheduler } = await renderApp();

  act(() => notificationScheduler.pressNotification("2027-01-08"));
  await flushUpdates();

  expect(screen.getByText("Friday, January 8")).toBeVisible();
});

it("a permission revoked later shows the hint, which opens the system settings", async () => {
  const { notificationScheduler } = await renderApp({ logbook: EMPTY_LOGBOOK, route: "/settings" });

  notificationScheduler.isPermissionGranted = false;
  await setAppState("active");
  await pressControl("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});

it("a scheduler failure is shown and does not fail the save", async () => {
  const { database, notificationScheduler } = await renderApp({
    logbook: EMPTY_LOGBOOK,
    now: MORNING,
  });
  jest
    .spyOn(notificationScheduler, "cancelNotifications")
    .mockRejectedValue(new Error("Alarm service unavailable"));

  await pressControl("Log usual day");

  expect(screen.getByText("Couldn't set your reminders")).toBeOnTheScreen();
  expect(database.readSavedLogbook().entries).toHaveLength(1);
});

it("a pressed notification takes the place of an open sheet", async () => {
  const { notificationScheduler } = await renderApp({
    logbook: LOGGED_TODAY,
    route: "/day/2027-01-11",
  });
  act(() => notificationScheduler.pressNotification("2027-01-08"));
  await flushUpdates();

  await pressControl("Close");

  expectRing(8);
});
