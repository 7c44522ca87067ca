import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useDailySnapshot } from "@/src/features/backup/hooks/useDailySnapshot";
import { useCelebrationTrigger } from "@/src/features/celebration/hooks/useCelebrationTrigger";
import { useReminderPresses } from "@/src/features/reminder/hooks/useReminderPresses";
import { useReminderSync } from "@/src/features/reminder/hooks/useReminderSync";
import { OVERLAY_ROUTES } from "@/src/shared/navigation";
import { useIsOnboarded } from "@/src/shared/store/useLogbook";

export { CrashScreen as ErrorBoundary } from "@/src/shared/components/CrashScreen";

/** Puts the tabs under a screen that a link opens, so that back leads to Home. */
export const unstable_settings = { anchor: "(tabs)" };

/** Routes that read the logbook. A route that is not listed would be reachable before onboarding. */
const SCREEN_ROUTES = [
  "day/[date]/edit",
  "several-days",
  "month/[month]",
  "logs",
  "note/new",
  "note/[id]",
  "profile",
  "settings/index",
  "settings/schedule",
  "settings/hours",
  "backup",
  "report/index",
  "report/preview",
  "spreadsheet",
];

// "Contained" keeps the route inside the app's own view on iOS, under snackbars and error dialogs.
const OVERLAY_OPTIONS = { presentation: "containedTransparentModal", animation: "none" } as const;

function BackgroundTasks(): ReactNode {
  useCelebrationTrigger();
  useDailySnapshot();
  useReminderPresses();
  useReminderSync();
  return null;
}

export default function RootLayout(): ReactNode {
  const isOnboarded = useIsOnboarded();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          {SCREEN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {OVERLAY_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={OVERLAY_OPTIONS} />
          ))}
          <Stack.Screen name="celebration" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      {isOnboarded && <BackgroundTasks />}
    </>
  );
}
