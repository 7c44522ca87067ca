import notifee, { EventType, type Notification } from "@notifee/react-native";

import { toPayload } from "../notificationPayload";
import { registerPressHandlers, type NotificationPresses } from "../notificationPresses";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.useFakeTimers();

const REMINDER = {
  id: "daily-2027-01-11",
  date: "2027-01-11",
  triggerAt: new Date("2027-01-11T18:00"),
  title: "Title",
  body: "Body",
};
const PAYLOAD = toPayload(REMINDER);
const INITIAL_PRESS = { notification: PAYLOAD, pressAction: { id: "default" } };
const { getInitialNotification } = jest.requireMock("@notifee/react-native").default;
let presses: NotificationPresses;

function emitEvent(
  handlerName: "onForegroundEvent" | "onBackgroundEvent",
  notification: Notification,
  type = EventType.PRESS,
) {
  return jest.mocked(notifee[handlerName]).mock.lastCall?.[0]({ type, detail: { notification } });
}

/** Subscribes, and waits until the initial notification has been read. */
async function recordPresses() {
  const dates: string[] = [];
  const unsubscribe = presses.subscribeToPresses((date) => dates.push(date));
  await jest.runAllTimersAsync();
  return { dates, unsubscribe };
}

beforeEach(() => {
  getInitialNotification.mockResolvedValue(null);
  presses = registerPressHandlers();
});

describe.each(["onForegroundEvent", "onBackgroundEvent"] as const)("%s", (handlerName) => {
  it("reports a press", async () => {
    const { dates } = await recordPresses();

    await emitEvent(handlerName, PAYLOAD);

    expect(dates).toEqual(["2027-01-11"]);
  });

  it("queues a press until there is a subscriber", async () => {
    await emitEvent(handlerName, PAYLOAD);

    expect((await recordPresses()).dates).toEqual(["2027-01-11"]);
  });

  it("reports a press once when it is also the initial notification", async () => {
    getInitialNotification.mockResolvedValue(INITIAL_PRESS);
    const { dates } = await recordPresses();

    await emitEvent(handlerName, PAYLOAD);

    expect(dates).toEqual(["2027-01-11"]);
  });
});

it("reports the press that launched the app", async () => {
  getInitialNotification.mockResolvedValue(INITIAL_PRESS);

  expect((await recordPresses()).dates).toEqual(["2027-01-11"]);
});

it("does not repeat the launching press to a later subscriber", async () => {
  getInitialNotification.mockResolvedValue(INITIAL_PRESS);
  (await recordPresses()).unsubscribe();

  expect((await recordPresses()).dates).toEqual([]);
});

it("ignores an old launch intent, which has no press action", async () => {
  getInitialNotification.mockResolvedValue({ notification: PAYLOAD });

  expect((await recordPresses()).dates).toEqual([]);
});

it("reports a press on an ID that was scheduled again for a later time", async () => {
  const { dates } = await recordPresses();
  const laterPayload = toPayload({ ...REMINDER, triggerAt: new Date("2027-01-11T20:00") });

  await emitEvent("onForegroundEvent", PAYLOAD);
  await emitEvent("onForegroundEvent", laterPayload);

  expect(dates).toEqual(["2027-01-11", "2027-01-11"]);
});

it.each(["DELIVERED", "DISMISSED"] as const)("ignores a %s event", async (typeName) => {
  const { dates } = await recordPresses();

  await emitEvent("onBackgroundEvent", PAYLOAD, EventType[typeName]);

  expect(dates).toEqual([]);
});

it.each(["2027-02-30", "../reset", ""])("ignores a press with the date %j", async (date) => {
  const { dates } = await recordPresses();

  await emitEvent("onForegroundEvent", toPayload({ ...REMINDER, date }));

  expect(dates).toEqual([]);
});

it("reports nothing after unsubscribing", async () => {
  const { dates, unsubscribe } = await recordPresses();
  unsubscribe();

  await emitEvent("onForegroundEvent", PAYLOAD);

  expect(dates).toEqual([]);
});
