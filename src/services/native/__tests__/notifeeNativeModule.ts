import type { Notification, Trigger, TriggerNotification } from "@notifee/react-native";
import { NativeModules } from "react-native";

function createNativeModule() {
  const triggersById = new Map<string | undefined, TriggerNotification>();
  const cancelTriggers = async (ids: string[]) => ids.forEach((id) => triggersById.delete(id));
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn(async (notification: Notification, trigger: Trigger) => {
      triggersById.set(notification.id, { notification, trigger });
    }),
    getTriggerNotifications: async () => [...triggersById.values()],
    // The Android and the iOS name of one method.
    cancelAllNotificationsWithIds: cancelTriggers,
    cancelTriggerNotificationsWithIds: cancelTriggers,
  };
}

/** Replaces only Notifee's native half, so that its own validators check every argument. */
export const nativeModule = createNativeModule();

export function resetNativeModule(): void {
  Object.assign(nativeModule, createNativeModule());
}

/** A `jest.mock` factory: Notifee looks up its native module when it is imported. */
export function loadNotifee(): unknown {
  NativeModules.NotifeeApiModule = nativeModule;
  return jest.requireActual("@notifee/react-native");
}
