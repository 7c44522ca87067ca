import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { LocalDate } from "@/src/domain/types";
import { useServices } from "@/src/shared/providers/useServices";

/** Opens the editor of the date that a pressed notification is about. */
export function useReminderPresses(): void {
  const { notificationScheduler } = useServices();
  const pathname = usePathname();

  const handlePress = useEffectEvent((date: LocalDate) => {
    // Pushing keeps the unsaved input of another editor that is open.
    if (pathname !== `/day/${date}/edit`) router.push(`/day/${date}/edit`);
  });
  useEffect(
    () => notificationScheduler.subscribeToPresses((date) => handlePress(date)),
    [notificationScheduler],
  );
}
