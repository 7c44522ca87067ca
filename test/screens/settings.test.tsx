import { fireEvent, screen } from "@testing-library/react-native";

import { listSnapshots } from "@/src/features/backup/services/snapshots";
import { PALETTES } from "@/src/shared/theme/colors";

import { buildLogbook, buildWorkEntry, SPLIT_SHIFT } from "../builders";
import { renderApp } from "../renderApp";
import { enterText, enterTime, expectRing, getControl, pressControl } from "../userActions";

it("a schedule change leaves logged days alone by default", async () => {
  const logbook = buildLogbook({ entries: [buildWorkEntry()] });
  const { database } = await renderApp({ logbook, route: "/settings/schedule" });

  await enterTime("Morning time in", "09:00");
  await pressControl("Save");

  expect(database.readSavedLogbook()).toMatchObject({
    schedule: { amIn: "09:00" },
    entries: logbook.entries,
  });
});

describe('"Also apply to days already logged"', () => {
  async function moveScheduleToNine() {
    const services = await renderApp({
      logbook: buildLogbook({
        settings: { countsScheduledHoursOnly: true },
        entries: [buildWorkEntry()],
      }),
      route: "/settings/schedule",
    });
    await enterTime("Morning time in", "09:00");
    await pressControl("Also apply to days already logged", "switch");
    return services;
  }

  it("shows the old and the new total before saving", async () => {
    await moveScheduleToNine();

    expect(screen.getByLabelText("8h now")).toBeVisible();
    expect(screen.getByLabelText("7h after saving")).toBeVisible();
  });

  it("rewrites the scheduled shift but not the recorded times", async () => {
    const { database } = await moveScheduleToNine();

    await pressControl("Save");

    expect(database.readSavedLogbook().entries).toMatchObject([
      { amIn: "08:00", scheduledShift: { amIn: "09:00" } },
    ]);
  });

  it("takes a snapshot", async () => {
    const { fileStore } = await moveScheduleToNine();

    await pressControl("Save");

    expect(await listSnapshots(fileStore)).toContainEqual(
      expect.objectContaining({ reason: "schedule" }),
    );
  });
});

it("a workday can have a half day of its own", async () => {
  const { database } = await renderApp({ route: "/settings/schedule" });
  await pressControl("Saturday", "checkbox");
  await pressControl("Different times on some days");
  await pressControl("Saturday", "switch");

  for (const label of ["Clear Afternoon time in", "Clear Afternoon time out"]) {
    const [, saturdayButton] = screen.getAllByLabelText(label);
    if (saturdayButton) fireEvent.press(saturdayButton);
  }
  await pressControl("Save");

  expect(database.readSavedLogbook().schedule.weekdayShifts).toEqual({
    6: { ...SPLIT_SHIFT, pmIn: null, pmOut: null },
  });
});

it("a daily limit shows its effect, and then applies it", async () => {
  await renderApp({
    logbook: buildLogbook({ entries: [buildWorkEntry()] }),
    route: "/settings/hours",
  });

  await pressControl("Daily limit", "switch");
  await enterText("Most hours in a day", "7,5");
  expect(screen.getByLabelText("7h 30m after saving")).toBeVisible();
  await pressControl("Save");

  expectRing(7.5);
});

it("the Dark setting recolours the open screen", async () => {
  await renderApp({ route: "/settings" });

  await pressControl("Dark", "radio");

  expect(screen.getByText("Settings")).toHaveStyle({ color: PALETTES.dark.foreground });
});

it("the language setting translates the open screen", async () => {
  await renderApp({ route: "/settings" });

  await pressControl("Language");
  await pressControl("Filipino", "radio");

  expect(getControl("Wika, Filipino")).toBeVisible();
});

it("Profile adds earlier hours to the total", async () => {
  await renderApp();
  await pressControl("Open your profile");
  await pressControl("Earlier hours and deadline");

  await enterText("Hours completed earlier", "120");
  await pressControl("Save");

  expectRing(120);
});

it("a deadline set in Profile shows the needed hours on Stats", async () => {
  const logbook = buildLogbook({
    profile: { requiredHours: 98 },
    entries: [buildWorkEntry({ date: "2027-01-15" })],
  });
  await renderApp({ logbook, now: "2027-01-15T18:00", route: "/profile" });
  await pressControl("Earlier hours and deadline");
  await pressControl("Deadline");
  await pressControl("Friday, January 29");
  await pressControl("Save");

  await pressControl("Stats", "tab");

  expect(getControl("To meet Jan 29, 9.0 h, a day, for 10 days")).toBeVisible();
});

it("a section with an invalid field cannot be collapsed", async () => {
  await renderApp({ route: "/profile" });
  await pressControl("Earlier hours and deadline");
  await enterText("Hours completed earlier", "1.200");

  await pressControl("Earlier hours and deadline");

  expect(screen.getByText(/^Enter 0 to 10,000 hours/)).toBeVisible();
});
