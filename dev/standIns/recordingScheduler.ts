import type { LocalDate } from "@/src/domain/types";
import type { Clock, NotificationScheduler, ScheduledNotification } from "@/src/services/types";

export interface RecordingScheduler extends NotificationScheduler {
  isPermissionGranted: boolean;
  pressNotification(date: LocalDate): void;
}

export function createRecordingScheduler(clock: Clock): RecordingScheduler {
  const pendingById = new Map<string, ScheduledNotification>();
  const pressListeners = new Set<(date: LocalDate) => void>();

  const scheduler: RecordingScheduler = {
    isPermissionGranted: true,
    pressNotification: (date) => pressListeners.forEach((listener) => listener(date)),
    hasPermission: async () => scheduler.isPermissionGranted,
    requestPermission: async () => scheduler.isPermissionGranted,
    listPending: async () => [...pendingById.values()],
    async scheduleNotification(notification) {
      if (notification.triggerAt <= clock.getNow()) {
        throw new Error(`triggerAt ${notification.triggerAt.toISOString()} is not in the future.`);
      }
      pendingById.set(notification.id, notification);
    },
    cancelNotifications: async (ids) => ids.forEach((id) => pendingById.delete(id)),
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
  return scheduler;
}
