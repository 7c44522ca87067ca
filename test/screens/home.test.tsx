import { act, fireEvent, screen } from "@testing-library/react-native";
import { useCalendars } from "expo-localization";

import {
  buildDayOffEntry,
  buildLogbook,
  buildStraightShift,
  buildWorkEntry,
  NIGHT_SCHEDULE,
  SPLIT_SHIFT,
} from "../builders";
import { renderApp } from "../renderApp";
import { tapQuickLog } from "../tapQuickLog";
import {
  expectRing,
  getControl,
  pressControl,
  queryControl,
  setAppState,
  setClock,
} from "../userActions";

async function pressQuickLogAt(...localTimes: string[]) {
  for (const localTime of localTimes) {
    setClock(localTime);
    await pressControl("Quick Log");
  }
}

describe("Quick Log", () => {
  it("is reverted by Undo", async () => {
    const { database } = await renderApp({ now: "2027-01-11T08:00" });
    await pressControl("Quick Log, Time in");

    await pressControl("Undo");

    expect(database.readSavedLogbook().entries).toEqual([]);
  });

  it("names the last time on a repeated tap", async () => {
    await renderApp();

    await pressQuickLogAt("2027-01-11T07:58", "2027-01-11T07:59");

    expect(screen.getByText("You already logged 7:58 AM")).toBeOnTheScreen();
  });

  it("still offers Undo after a double tap", async () => {
    await renderApp();

    await pressQuickLogAt("2027-01-11T07:58", "2027-01-11T07:58");

    expect(getControl("Undo")).toBeOnTheScreen();
  });

  it("opens the editor when the time in looks like last night's time out", async () => {
    await renderApp({ logbook: buildLogbook({ schedule: NIGHT_SCHEDULE }) });

    await pressQuickLogAt("2027-01-12T06:02", "2027-01-12T22:00");

    expect(getControl("Shift time in, 6:02 AM")).toBeVisible();
  });

  it("names the break that it takes off", async () => {
    await renderApp({
      logbook: buildLogbook({
        schedule: buildStraightShift("08:00", "17:00", { breakMinutes: 60 }),
      }),
    });

    await pressQuickLogAt("2027-01-11T08:00", "2027-01-11T17:00");

    expect(screen.getByText("Timed out at 5:00 PM · 1h break taken off")).toBeOnTheScreen();
  });

  it("opens the Day Summary of a complete day", async () => {
    await renderApp({ logbook: buildLogbook({ entries: [buildWorkEntry()] }) });

    await pressControl("Quick Log, View day");

    expect(screen.getByText("1:00 PM – 5:00 PM")).toBeOnTheScreen();
  });

  it("explains why a Holiday blocks it", async () => {
    await renderApp({ logbook: buildLogbook({ entries: [buildDayOffEntry()] }) });

    await pressControl("Quick Log");

    expect(screen.getByText(/^Today is marked Holiday/)).toBeOnTheScreen();
  });

  it("logs the new date when Home has been open since the night before", async () => {
    const { database } = await renderApp({ now: "2027-01-11T23:58" });

    await pressQuickLogAt("2027-01-12T08:00");

    expect(database.readSavedLogbook().entries).toMatchObject([
      { date: "2027-01-12", amIn: "08:00" },
    ]);
    expect(getControl("Wednesday, January 6")).toBeVisible();
    expect(queryControl("Tuesday, January 5")).toBeNull();
  });
});

describe('"Done for today?" after taps at 08:00 and 17:00', () => {
  it("closes on Undo", async () => {
    await renderApp();
    await pressQuickLogAt("2027-01-11T08:00", "2027-01-11T17:00");

    await pressControl("Undo");

    expect(getControl("Today, On duty · 9h")).toBeVisible();
  });

  it("ignores the second press of a double tap", async () => {
    const { database } = await renderApp({
      logbook: tapQuickLog(buildLogbook(), ["08:00"]),
      now: "2027-01-11T17:00",
    });
    fireEvent.press(getControl("Quick Log"));
    await act(() => jest.advanceTimersByTimeAsync(300));

    await pressControl("Save this day");

    expect(database.readSavedLogbook().entries).toMatchObject([{ pmIn: null }]);
  });

  it.each([
    ["Save this day", { mode: "split", amOut: "12:00", pmIn: "13:00", minutes: 480 }],
    ["I took no break", { mode: "straight", pmOut: "17:00", minutes: 540 }],
    ["Still working", { mode: "split", amOut: "17:00", pmIn: null }],
  ])("%s stores %j", async (buttonName, expectedEntry) => {
    const { database } = await renderApp();
    await pressQuickLogAt("2027-01-11T08:00", "2027-01-11T17:00");

    await pressControl(buttonName);

    expect(database.readSavedLogbook().entries).toMatchObject([expectedEntry]);
  });
});

describe("the today card", () => {
  it("logs that weekday's own shift in one tap", async () => {
    const schedule = {
      workdays: [6 as const],
      weekdayShifts: { 6: { ...SPLIT_SHIFT, pmIn: null, pmOut: null } },
    };
    await renderApp({ logbook: buildLogbook({ schedule }), now: "2027-01-16T12:00" });

    await pressControl("Log usual day");

    expectRing(4);
  });

  it("advances its running total each minute", async () => {
    await renderApp({
      logbook: buildLogbook({ entries: [buildWorkEntry({ pmOut: null })] }),
      now: "2027-01-11T15:24",
    });

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(getControl("Today, On duty · 6h 25m")).toBeVisible();
  });

  it("shows last night's open shift after midnight", async () => {
    const logbook = tapQuickLog(buildLogbook({ schedule: NIGHT_SCHEDULE }), ["22:00"]);

    await renderApp({ logbook, now: "2027-01-12T02:00" });

    expect(getControl("Last night's shift, On duty · 4h")).toBeVisible();
  });

  it("logs the night that has just ended", async () => {
    const { database } = await renderApp({
      logbook: buildLogbook({ schedule: NIGHT_SCHEDULE }),
      now: "2027-01-12T06:05",
    });

    await pressControl("Log usual day");

    expect(database.readSavedLogbook().entries).toMatchObject([{ date: "2027-01-11" }]);
  });

  it("follows the phone's 24-hour setting", async () => {
    jest.mocked(useCalendars).mockReturnValue([{ ...useCalendars()[0], uses24hourClock: true }]);

    await renderApp();

    expect(getControl("Log usual day, 08:00 – 17:00")).toBeVisible();
  });
});

describe("the date on Home", () => {
  it("changes at midnight", async () => {
    await renderApp({ now: "2027-01-11T23:59" });

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText("Tuesday, January 12")).toBeVisible();
  });

  it("changes on return to the foreground", async () => {
    await renderApp();

    setClock("2027-01-14T07:00");
    await setAppState("active");

    expect(screen.getByText("Thursday, January 14")).toBeVisible();
  });
});

it.each(["/", "/calendar", "/month/2027-01", "/logs"])(
  "a forgotten time out takes two taps to fix from %s",
  async (route) => {
    const { database } = await renderApp({
      logbook: buildLogbook({ entries: [buildWorkEntry({ pmOut: null })] }),
      now: "2027-01-12T07:00",
      route,
    });

    await pressControl("Fix, January 11 has no time out");
    await pressControl("Save");

    expect(database.readSavedLogbook().entries).toMatchObject([{ pmOut: "17:00", minutes: 480 }]);
  },
);
