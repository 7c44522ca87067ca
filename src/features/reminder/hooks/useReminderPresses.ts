import { router, usePathname, useSegments } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { LocalDate } from "@/src/domain/types";
import { OVERLAY_ROUTES } from "@/src/shared/navigation";
import { useServices } from "@/src/shared/providers/useServices";

/** Opens the editor of the date that a pressed notification is about. */
export function useReminderPresses(): void {
  const { notificationScheduler } = useServices();
  const pathname = usePathname();
  const route = useSegments().join("/");
  const isOverlayOpen = OVERLAY_ROUTES.includes(route) || OVERLAY_ROUTES.includes(`${route}/index`);

  const handlePress = useEffectEvent((date: LocalDate) => {
    const editorPath = `/day/${date}/edit` as const;
    // Pushing keeps another editor's unsaved input, but over an overlay iOS would present a modal.
    if (isOverlayOpen) router.replace(editorPath);
    else if (pathname !== editorPath) router.push(editorPath);
  });
  useEffect(
    () => notificationScheduler.subscribeToPresses((date) => handlePress(date)),
    [notificationScheduler],
  );
}
