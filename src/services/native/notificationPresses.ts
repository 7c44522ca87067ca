import notifee, { EventType, type Event, type Notification } from "@notifee/react-native";

import type { LocalDate } from "@/src/domain/types";

import type { NotificationScheduler } from "../types";
import { parsePayload } from "./notificationPayload";

export type NotificationPresses = Pick<NotificationScheduler, "subscribeToPresses">;

/**
 * Registers Notifee's background and foreground handlers. Call it once, from the entry file.
 * A press that arrives while there is no subscriber is queued for the next one.
 */
export function registerPressHandlers(): NotificationPresses {
  const subscribers = new Set<(date: LocalDate) => void>();
  const queuedDates: LocalDate[] = [];
  const seenPressKeys = new Set<string>();

  function flushQueue(): void {
    if (subscribers.size === 0) return;
    for (const date of queuedDates.splice(0)) subscribers.forEach((onPress) => onPress(date));
  }

  function handlePress(payload: Notification | undefined): void {
    const notification = parsePayload(payload);
    if (!notification) return;
    // The press that launches the app can arrive both as an event and as the initial notification.
    const pressKey = `${notification.id} ${notification.triggerAt.getTime()}`;
    if (seenPressKeys.has(pressKey)) return;
    seenPressKeys.add(pressKey);
    queuedDates.push(notification.date);
    flushQueue();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  async function handleInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    // Without `pressAction`, it comes from an old launch intent that Android replays from Recents.
    if (initial?.pressAction) handlePress(initial.notification);
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);

  return {
    subscribeToPresses(onPress) {
      subscribers.add(onPress);
      flushQueue();
      void handleInitialNotification();
      return () => subscribers.delete(onPress);
    },
  };
}
