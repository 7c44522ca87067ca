import { screen, within } from "@testing-library/react-native";

import { PALETTES } from "@/src/shared/theme/colors";

import { buildDayOffEntry, buildLogbook, buildWorkEntry } from "../builders";
import { readSharedFile, stagePickedFile } from "../createTestServices";
import { renderApp } from "../renderApp";
import {
  enterText,
  enterTime,
  expectRing,
  getControl,
  pressControl,
  setClock,
} from "../userActions";

// The specification's twelve acceptance checks. The clock starts on Monday 2027-01-11 at 18:00.

const MONDAY_CELL = "Monday, January 11";

it("1. onboarding leads to Home with 0 of 486 hours", async () => {
  await renderApp({ logbook: null });

  await enterText("Your name", "Test Trainee");
  await enterText("Required hours", "486");
  await pressControl("Continue");
  await pressControl("Start tracking");

  expectRing(0);
  expect(screen.getByLabelText("486 h remaining")).toBeVisible();
  expect(screen.getByLabelText("0 days")).toBeVisible();
});

it("2. the plus button and Save log the scheduled 8 hours", async () => {
  await renderApp();

  await pressControl("Log today");
  await pressControl("Save");

  expect(getControl("Today, Done · 8h")).toBeVisible();
  expectRing(8);
  expect(screen.getByLabelText("1 day")).toBeVisible();
});

it("3. Quick Log after lunch sets pmIn and leaves the morning blank", async () => {
  const { database } = await renderApp({ now: "2027-01-11T13:05" });

  await pressControl("Quick Log");

  expect(database.readSavedLogbook().entries).toMatchObject([
    { amIn: null, amOut: null, pmIn: "13:05", pmOut: null },
  ]);
});

it("4. a time out before its time in shows an error and saves nothing", async () => {
  const { database } = await renderApp({ route: "/day/2027-01-11/edit" });

  await enterTime("Morning time out", "07:00");
  await pressControl("Save");

  expect(screen.getByText("Time out must be after time in")).toBeVisible();
  expect(database.readSavedLogbook().entries).toEqual([]);
});

it("5. a day changed to Holiday shows 0h in red and leaves the total", async () => {
  await renderApp({ logbook: buildLogbook({ entries: [buildWorkEntry()] }), route: "/calendar" });

  await pressControl(MONDAY_CELL);
  await pressControl("Edit");
  await pressControl("Holiday", "radio");
  await pressControl("Save");

  expect(within(getControl(MONDAY_CELL)).getByText("0h")).toHaveStyle({
    color: PALETTES.light.dayOff,
  });
  expect(getControl("Month summary, 0h")).toBeVisible();
});

it("6. a day deleted from its summary leaves the Calendar and Logs", async () => {
  await renderApp({ logbook: buildLogbook({ entries: [buildWorkEntry()] }), route: "/calendar" });

  await pressControl(MONDAY_CELL);
  await pressControl("Delete");
  await pressControl("Delete");

  expect(getControl(MONDAY_CELL)).toHaveTextContent("11");
  await pressControl("More", "tab");
  await pressControl("Logs");
  expect(screen.getByText("No days logged yet")).toBeVisible();
});

it("7. the month total opens weeks whose totals add up", async () => {
  const entries = [
    buildWorkEntry({ date: "2027-01-07" }),
    buildWorkEntry({ date: "2027-01-08", pmOut: "16:45" }),
    buildWorkEntry({ date: "2027-01-11", pmOut: "15:00" }),
  ];
  await renderApp({ logbook: buildLogbook({ entries }), route: "/calendar" });

  await pressControl("Month summary");

  expect(screen.getByRole("heading", { name: "Jan 4 – 10, 15h 45m" })).toBeVisible();
  expect(screen.getByRole("heading", { name: "Jan 11 – 17, 6h" })).toBeVisible();
  expect(screen.getByLabelText("21h 45m total")).toBeVisible();
});

it("8. Stats shows the average, the best day and the finish date", async () => {
  const entries = [buildWorkEntry(), buildWorkEntry({ date: "2027-01-12", pmOut: "15:00" })];
  await renderApp({ logbook: buildLogbook({ entries }), now: "2027-01-12T18:00" });

  await pressControl("Stats", "tab");

  expect(screen.getByLabelText("Daily average, 7.0 h, over 2 days")).toBeVisible();
  expect(screen.getByLabelText("Best day, 8h, Mon, January 11")).toBeVisible();
  expect(screen.getByLabelText("Estimated finish, Fri, April 16")).toBeVisible();
});

it("9. the celebration shows once", async () => {
  await renderApp({
    logbook: buildLogbook({ profile: { priorHours: 484 } }),
    now: "2027-01-11T15:00",
  });

  await pressControl("Quick Log");
  setClock("2027-01-11T17:00");
  await pressControl("Quick Log");
  expect(screen.getByText(/You did it/)).toBeVisible();

  await pressControl("Close");
  await pressControl("Friday, January 8");
  await pressControl("Save");
  expect(screen.queryByText(/You did it/)).toBeNull();
  expectRing(494);
});

describe("11. backup and restore", () => {
  const logbook = buildLogbook({
    entries: [buildDayOffEntry({ date: "2027-01-08" }), buildWorkEntry()],
  });

  it("returns every entry after a backup, a reset and a restore", async () => {
    const services = await renderApp({ logbook, route: "/settings" });
    await pressControl("Back up");
    await pressControl("Share backup");
    await pressControl("Back");
    await pressControl("Reset all logs");
    await pressControl("Reset");
    expect(services.database.readSavedLogbook().entries).toEqual([]);

    await stagePickedFile(services, "backup.json", await readSharedFile(services));
    await pressControl("Restore");
    await pressControl("Choose a backup file");
    await pressControl("Restore");

    expect(services.database.readSavedLogbook().entries).toEqual(logbook.entries);
    expectRing(8);
  });

  it("refuses a text file and leaves the data unchanged", async () => {
    const services = await renderApp({ logbook, route: "/restore" });

    await stagePickedFile(services, "notes.txt", "Buy bond paper");
    await pressControl("Choose a backup file");

    expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
    expect(services.database.readSavedLogbook()).toEqual(logbook);
  });
});

it("12. a denied permission reverts the reminder switch and shows the hint", async () => {
  const { notificationScheduler } = await renderApp({ route: "/settings" });
  notificationScheduler.isPermissionGranted = false;

  await pressControl("Daily reminder", "switch");

  expect(getControl("Daily reminder", "switch")).not.toBeChecked();
  expect(getControl("Open settings")).toBeVisible();
});
