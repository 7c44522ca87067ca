import type { Notification } from "@notifee/react-native";
import * as z from "zod";

import { localDateSchema, timestampSchema } from "@/src/domain/schemas";

import type { ScheduledNotification } from "../types";

export const CHANNEL_ID = "reminders";

const payloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.object({ date: localDateSchema, triggerAt: timestampSchema }),
});

export function toPayload(notification: ScheduledNotification): Notification {
  const { id, title, body, date, triggerAt } = notification;
  return {
    id,
    title,
    body,
    // A press event carries the notification without its trigger.
    data: { date, triggerAt: triggerAt.toISOString() },
    android: {
      channelId: CHANNEL_ID,
      // The drawable that plugins/withNotificationIcon.js adds.
      smallIcon: "notification_icon",
      // Without it, a press does not open the app.
      pressAction: { id: "default" },
    },
    ios: { sound: "default" },
  };
}

/** The inverse of `toPayload`. Returns null for a payload that it did not produce. */
export function parsePayload(payload: Notification | undefined): ScheduledNotification | null {
  const result = payloadSchema.safeParse(payload);
  if (!result.success) return null;
  const { id, title, body, data } = result.data;
  return { id, title, body, date: data.date, triggerAt: new Date(data.triggerAt) };
}
