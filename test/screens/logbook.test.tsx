import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildDayOffEntry, buildLogbook, buildNote, buildWorkEntry } from "../builders";
import { readSharedFile } from "../createTestServices";
import { renderApp } from "../renderApp";
import { tapQuickLog } from "../tapQuickLog";
import { enterText, expectRing, getControl, pressControl, queryControl } from "../userActions";

describe("the Calendar", () => {
  it("turns to the next month on a swipe to the left", async () => {
    await renderApp({ route: "/calendar" });

    act(() => fireGestureHandler(getByGestureTestId("month-swipe"), [{ translationX: -120 }]));

    expect(screen.getByRole("heading", { name: "February 2027" })).toBeVisible();
  });

  it("returns to the current month", async () => {
    await renderApp({ route: "/calendar" });
    await pressControl("Previous month");

    await pressControl("Go to today");

    expect(screen.getByRole("heading", { name: "January 2027" })).toBeVisible();
  });

  it("shows a day that was logged while it was hidden", async () => {
    await renderApp({ route: "/calendar" });
    await pressControl("Home", "tab");

    await pressControl("Log usual day");
    await pressControl("Calendar", "tab");

    expect(getControl("Monday, January 11, Today, Work, 8h")).toBeVisible();
  });
});

it("Logs filters by type", async () => {
  await renderApp({
    logbook: buildLogbook({
      entries: [buildDayOffEntry({ date: "2027-01-08" }), buildWorkEntry()],
    }),
    route: "/logs",
  });

  await pressControl("Holiday", "checkbox");

  expect(getControl("Friday, January 8, Holiday, 0h")).toBeVisible();
  expect(queryControl("Monday, January 11")).toBeNull();
});

it.each([
  ["no rule", {}, 19],
  ["scheduled hours only", { countsScheduledHoursOnly: true }, 15],
  ["a daily cap", { dailyCapMinutes: 480 }, 16],
])("every screen shows the same total under %s", async (_, settings, hours) => {
  const entries = [
    buildWorkEntry({ date: "2027-01-08", amIn: "09:00", pmOut: "19:00" }),
    buildWorkEntry({ pmOut: "19:00" }),
  ];
  const services = await renderApp({ logbook: buildLogbook({ entries, settings }) });
  expectRing(hours);

  await pressControl("Calendar", "tab");
  await pressControl(`Month summary, ${hours}h`);
  expect(screen.getByLabelText(`${hours}h total`)).toBeVisible();

  await pressControl("Back");
  await pressControl("Stats", "tab");
  expect(screen.getByLabelText(new RegExp(`^Total, ${hours} h`))).toBeVisible();

  await pressControl("More", "tab");
  await pressControl("Logs");
  expect(screen.getByRole("heading", { name: `January 2027, ${hours}h` })).toBeVisible();

  await pressControl("Back");
  await pressControl("Report");
  await pressControl("Share");
  expect(await readSharedFile(services)).toContain(`>${hours}h<`);
});

describe("Notes", () => {
  const logbook = buildLogbook({ notes: [buildNote()] });

  it("adds a note from the Day Summary and returns there", async () => {
    await renderApp({
      logbook: buildLogbook({ entries: [buildWorkEntry({ date: "2027-01-08" })] }),
      route: "/day/2027-01-08",
    });

    await pressControl("Add a note");
    await pressControl("Learning", "radio");
    await enterText("Note", "Crimping");
    await pressControl("Save");

    expect(
      within(screen.getByLabelText("Friday, January 8")).getByLabelText("Crimping, Learning"),
    ).toBeOnTheScreen();
  });

  it("edits a note in place", async () => {
    const { database } = await renderApp({ logbook, route: "/notes" });

    await pressControl("Sorted the mail");
    await enterText("Note", "Sorted the parcels");
    await pressControl("Date");
    await pressControl("Friday, January 8");
    await pressControl("Save");

    expect(database.readSavedLogbook().notes).toMatchObject([
      { id: "note-1", body: "Sorted the parcels", date: "2027-01-08" },
    ]);
  });

  it("saves one note on a double tap", async () => {
    const { database } = await renderApp({ route: "/note/new" });
    await enterText("Note", "Crimping");

    fireEvent.press(getControl("Save"));
    await pressControl("Save");

    expect(database.readSavedLogbook().notes).toHaveLength(1);
  });

  it("deletes a note after confirmation", async () => {
    await renderApp({ logbook, route: "/notes" });

    await pressControl("Sorted the mail");
    await pressControl("Delete note");
    await pressControl("Delete");

    expect(screen.getByText("No notes yet")).toBeVisible();
  });

  it("says when a search finds nothing", async () => {
    await renderApp({ logbook, route: "/notes" });

    await enterText("Search notes", "firewall");

    expect(screen.getByText("No notes found")).toBeVisible();
  });
});

describe("the celebration", () => {
  it("follows a lowered target once Profile has closed", async () => {
    await renderApp({ logbook: buildLogbook({ entries: [buildWorkEntry()] }), route: "/profile" });

    await enterText("Required hours", "8");
    await pressControl("Save");

    expect(screen.getByText(/8 hours.\sYou did it/)).toBeVisible();
  });

  it('waits for the "Done for today?" sheet, whose answer can lower the total', async () => {
    const logbook = tapQuickLog(buildLogbook({ profile: { requiredHours: 9 } }), ["08:00"]);
    await renderApp({ logbook, now: "2027-01-11T17:00" });

    await pressControl("Quick Log");
    await pressControl("Save this day");

    expectRing(8, 9);
  });

  it("shows again after the total has dropped below the target", async () => {
    const logbook = buildLogbook({
      profile: { requiredHours: 8 },
      settings: { celebrated: true },
      entries: [buildWorkEntry()],
    });
    await renderApp({ logbook, route: "/day/2027-01-11" });
    await pressControl("Delete");
    await pressControl("Delete");

    await pressControl("Log usual day");

    expect(screen.getByText(/You did it/)).toBeVisible();
  });
});
