import type { AppServices, ScheduledNotification } from "@/src/services/types";

function isSameNotification(left: ScheduledNotification, right: ScheduledNotification): boolean {
  return (
    left.id === right.id &&
    left.triggerAt.getTime() === right.triggerAt.getTime() &&
    left.title === right.title &&
    left.body === right.body
  );
}

/** Makes the pending notifications equal to `planned`, and leaves alone those that already match. */
export async function reconcileNotifications(
  { notificationScheduler: scheduler, clock }: Pick<AppServices, "notificationScheduler" | "clock">,
  planned: ScheduledNotification[],
): Promise<void> {
  const expected = planned.length > 0 && (await scheduler.hasPermission()) ? planned : [];
  const pending = await scheduler.listPending();

  const stale = pending.filter(
    (notification) => !expected.some((other) => isSameNotification(notification, other)),
  );
  if (stale.length > 0) await scheduler.cancelNotifications(stale.map(({ id }) => id));

  for (const notification of expected) {
    const isPending = pending.some((other) => isSameNotification(notification, other));
    // A trigger can pass while the earlier notifications are being scheduled.
    if (!isPending && notification.triggerAt > clock.getNow())
      await scheduler.scheduleNotification(notification);
  }
}
