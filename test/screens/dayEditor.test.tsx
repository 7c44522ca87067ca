import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildLogbook, buildWorkEntry } from "../builders";
import { renderApp } from "../renderApp";
import { enterText, enterTime, expectRing, getControl, pressControl } from "../userActions";

const EDITOR_ROUTE = "/day/2027-01-11/edit";

describe("the Day Editor", () => {
  it("opens a logged date with its own values", async () => {
    await renderApp({ logbook: buildLogbook({ entries: [buildWorkEntry({ amIn: "09:15" })] }) });

    await pressControl("Log today");

    expect(getControl("Morning time in, 9:15 AM")).toBeVisible();
  });

  it("updates the total when a time is cleared", async () => {
    await renderApp({ route: EDITOR_ROUTE });

    await pressControl("Clear Afternoon time out");

    expect(screen.getByLabelText("Total: 4h")).toBeVisible();
  });

  it("opens a future date as Holiday, with Work disabled", async () => {
    await renderApp({ route: "/day/2027-01-12/edit" });

    expect(getControl("Holiday", "radio")).toBeChecked();
    expect(getControl("Work", "radio")).toBeDisabled();
  });

  it("offers the next day for a straight shift that ends before it starts", async () => {
    const { database } = await renderApp({ route: EDITOR_ROUTE });
    await pressControl("Straight", "radio");
    await enterTime("Shift time in", "22:00");
    await enterTime("Shift time out", "06:00");

    await pressControl("It ends the next day");
    await pressControl("Save");

    expect(database.readSavedLogbook().entries).toMatchObject([
      { date: "2027-01-11", endsNextDay: true, minutes: 480 },
    ]);
  });

  it("restores the lunch times after a switch to Straight and back", async () => {
    await renderApp({
      logbook: buildLogbook({ entries: [buildWorkEntry({ pmIn: "12:40" })] }),
      route: EDITOR_ROUTE,
    });

    await pressControl("Straight", "radio");
    await pressControl("Split", "radio");

    expect(getControl("Afternoon time in, 12:40 PM")).toBeVisible();
  });

  it("carries an edited time into the other mode", async () => {
    await renderApp({ route: EDITOR_ROUTE });
    await pressControl("Straight", "radio");
    await pressControl("Split", "radio");

    await enterTime("Afternoon time out", "15:00");
    await pressControl("Straight", "radio");

    expect(getControl("Shift time out, 3:00 PM")).toBeVisible();
  });

  it("keeps an edited time when the scheduled time out is filled in", async () => {
    await renderApp({
      logbook: buildLogbook({ entries: [buildWorkEntry({ pmOut: null })] }),
      now: "2027-01-12T07:00",
      route: EDITOR_ROUTE,
    });
    await enterTime("Morning time in", "09:30");

    await pressControl("Fill in");

    expect(screen.getByLabelText("Total: 6h 30m")).toBeVisible();
  });

  it("warns of an unusually long day", async () => {
    await renderApp({ route: EDITOR_ROUTE });

    await enterTime("Afternoon time out", "23:30");

    expect(screen.getByText("That's 14h 30m in one day")).toBeVisible();
  });

  it("names the limit as soon as the remark is too long", async () => {
    await renderApp({ route: EDITOR_ROUTE });

    await enterText("Remark", "a".repeat(4001));

    expect(screen.getByText("Use 4,000 characters or fewer")).toBeVisible();
  });

  it("credits the whole day once overtime is approved", async () => {
    await renderApp({
      logbook: buildLogbook({
        settings: { dailyCapMinutes: 480 },
        entries: [buildWorkEntry({ pmOut: "19:00" })],
      }),
      route: EDITOR_ROUTE,
    });
    expect(screen.getByLabelText("Credited, of 10h worked: 8h")).toBeVisible();

    await pressControl("Overtime approved", "switch");
    await pressControl("Save");

    expectRing(10);
  });

  it("stays open with its input when the write fails", async () => {
    const { database } = await renderApp({ route: EDITOR_ROUTE });
    await enterText("Remark", "Orientation");
    database.failStatement(3);

    await pressControl("Save");
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    await pressControl("OK");

    expect(screen.getByDisplayValue("Orientation")).toBeVisible();
    expect(database.readSavedLogbook().entries).toEqual([]);
  });

  it("keeps its input when the user declines to discard it", async () => {
    await renderApp({ route: EDITOR_ROUTE });
    await enterText("Remark", "Orientation");

    act(() => router.back());
    await pressControl("Keep editing");

    expect(screen.getByDisplayValue("Orientation")).toBeVisible();
  });

  it("closes without saving when the user discards", async () => {
    await renderApp({ route: EDITOR_ROUTE });
    await pressControl("Clear Morning time in");

    await pressControl("Close");
    await pressControl("Discard");

    expectRing(0);
  });
});

it("Undo brings back a deleted day unchanged", async () => {
  const logbook = buildLogbook({ entries: [buildWorkEntry({ remark: "Orientation" })] });
  const { database } = await renderApp({ logbook, route: "/day/2027-01-11" });
  await pressControl("Delete");
  await pressControl("Delete");

  await pressControl("Undo");

  expect(database.readSavedLogbook()).toEqual(logbook);
});

it("five weeks of history take seven taps and give 184 hours", async () => {
  await renderApp({ now: "2027-01-09T10:00" });

  await pressControl("Already started?");
  await pressControl("From");
  await pressControl("Previous month");
  await pressControl("Monday, December 7");
  await pressControl("Fri, Dec 25", "checkbox");
  await pressControl("Fri, Jan 1", "checkbox");
  await pressControl("Save");

  expectRing(184);
  expect(screen.getByLabelText("23 days")).toBeVisible();
});

it("Undo removes every day that was logged at once", async () => {
  await renderApp({ route: "/several-days" });
  await pressControl("Save");

  await pressControl("Undo");

  expectRing(0);
});
