import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from "@notifee/react-native";
import { Platform } from "react-native";

import type { NotificationScheduler, ScheduledNotification } from "../types";
import { CHANNEL_ID, parsePayload, toPayload } from "./notificationPayload";
import type { NotificationPresses } from "./notificationPresses";

const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];

async function isGranted({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  if (!GRANTED_STATUSES.includes(authorizationStatus)) return false;
  // The status ignores a channel that the user turned off in Android's settings.
  return !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name: "Reminders", sound: "default" });
  await notifee.createTriggerNotification(toPayload(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.triggerAt.getTime(),
    // Notifee silently skips an exact alarm, because the app has no SCHEDULE_EXACT_ALARM.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

async function restoreAlarms(pending: ScheduledNotification[]): Promise<void> {
  for (const notification of pending) {
    if (notification.triggerAt > new Date()) await scheduleNotification(notification);
  }
}

export function createNotificationScheduler(presses: NotificationPresses): NotificationScheduler {
  // A force stop clears an Android app's alarms, while Notifee goes on listing them as pending.
  let mayHaveLostAlarms = Platform.OS === "android";

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isGranted),
    requestPermission: () => notifee.requestPermission().then(isGranted),
    async listPending() {
      const triggers = await notifee.getTriggerNotifications();
      const pending = triggers.flatMap(({ notification }) => parsePayload(notification) ?? []);
      if (mayHaveLostAlarms) await restoreAlarms(pending);
      mayHaveLostAlarms = false;
      return pending;
    },
    scheduleNotification,
    cancelNotifications: (ids) => notifee.cancelTriggerNotifications(ids),
    subscribeToPresses: presses.subscribeToPresses,
  };
}
