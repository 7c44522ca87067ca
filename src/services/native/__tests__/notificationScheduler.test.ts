import { AlarmType, AuthorizationStatus } from "@notifee/react-native";
import { Platform } from "react-native";

import { createNotificationScheduler } from "../notificationScheduler";
import { nativeModule, resetNativeModule } from "./notifeeNativeModule";

jest.mock("@notifee/react-native", () => jest.requireActual("./notifeeNativeModule").loadNotifee());

const REMINDER = {
  id: "daily-2027-01-11",
  date: "2027-01-11",
  triggerAt: new Date("2027-01-11T18:00"),
  title: "Log your hours",
  body: "Today isn't logged yet.",
};

const createScheduler = () => createNotificationScheduler({ subscribeToPresses: jest.fn() });

async function getScheduledTrigger() {
  await createScheduler().scheduleNotification(REMINDER);
  return (await nativeModule.getTriggerNotifications())[0];
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T08:00") });
  resetNativeModule();
});

describe.each([
  ["AUTHORIZED", true],
  ["PROVISIONAL", true],
  ["DENIED", false],
  ["NOT_DETERMINED", false],
] as const)("with the status %s", (statusName, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[statusName] };

  it(`hasPermission resolves to ${expected}`, async () => {
    nativeModule.getNotificationSettings.mockResolvedValue(settings);

    expect(await createScheduler().hasPermission()).toBe(expected);
  });

  it(`requestPermission resolves to ${expected}`, async () => {
    nativeModule.requestPermission.mockResolvedValue(settings);

    expect(await createScheduler().requestPermission()).toBe(expected);
  });
});

it("lists a pending notification exactly as it was scheduled", async () => {
  const scheduler = createScheduler();

  await scheduler.scheduleNotification(REMINDER);

  expect(await scheduler.listPending()).toEqual([REMINDER]);
});

it("cancels only the given IDs", async () => {
  const scheduler = createScheduler();
  await scheduler.scheduleNotification(REMINDER);
  await scheduler.scheduleNotification({ ...REMINDER, id: "timeOut-2027-01-11" });

  await scheduler.cancelNotifications(["timeOut-2027-01-11"]);

  expect(await scheduler.listPending()).toEqual([REMINDER]);
});

it("sets an alarm that needs no exact-alarm permission", async () => {
  expect((await getScheduledTrigger())?.trigger).toMatchObject({
    timestamp: REMINDER.triggerAt.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it("rejects a trigger in the past", async () => {
  jest.setSystemTime(new Date("2027-01-11T18:01"));

  await expect(createScheduler().scheduleNotification(REMINDER)).rejects.toThrow("in the future");
});

it("lists an overdue notification that the system has not delivered", async () => {
  await createScheduler().scheduleNotification(REMINDER);
  jest.setSystemTime(new Date("2027-01-11T18:01"));

  expect(await createScheduler().listPending()).toEqual([REMINDER]);
});

if (Platform.OS === "ios") {
  it("plays the default sound", async () => {
    expect((await getScheduledTrigger())?.notification.ios?.sound).toBe("default");
  });
}

if (Platform.OS === "android") {
  it("has no permission while the channel is blocked", async () => {
    const settings = { authorizationStatus: AuthorizationStatus.AUTHORIZED };
    nativeModule.getNotificationSettings.mockResolvedValue(settings);
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await createScheduler().hasPermission()).toBe(false);
  });

  it("creates the channel that the notification uses", async () => {
    const id = (await getScheduledTrigger())?.notification.android?.channelId;

    expect(nativeModule.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id }));
  });

  it("launches the app on a press", async () => {
    const pressAction = (await getScheduledTrigger())?.notification.android?.pressAction;

    expect(pressAction).toEqual({ id: "default", launchActivity: "default" });
  });

  it("sets the pending alarms again once after each launch", async () => {
    await createScheduler().scheduleNotification(REMINDER);
    nativeModule.createTriggerNotification.mockClear();
    const relaunchedScheduler = createScheduler();

    await relaunchedScheduler.listPending();
    await relaunchedScheduler.listPending();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
}
