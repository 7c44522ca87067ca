import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";

import { RecoveryScreen } from "@/src/features/backup/screens/RecoveryScreen";
import type { AppServices } from "@/src/services/types";
import { UiProviders } from "@/src/shared/providers/UiProviders";
import { ServicesContext } from "@/src/shared/providers/useServices";
import type { LogbookStore } from "@/src/shared/store/createLogbookStore";
import { LogbookStoreContext } from "@/src/shared/store/useLogbook";

import { useLogbookStartup } from "./useLogbookStartup";

interface LogbookProvidersProps {
  store: LogbookStore;
  children: ReactNode;
}

function LogbookProviders({ store, children }: LogbookProvidersProps): ReactNode {
  const themeSetting = useStore(store, ({ logbook }) => logbook?.settings.theme);
  const languageSetting = useStore(store, ({ logbook }) => logbook?.settings.language);
  return (
    <LogbookStoreContext value={store}>
      <UiProviders themeSetting={themeSetting} languageSetting={languageSetting}>
        {children}
      </UiProviders>
    </LogbookStoreContext>
  );
}

interface AppShellProps {
  services: AppServices;
  /** The router. */
  children: ReactNode;
}

/** Keeps the splash screen up until the data is ready, then provides it to `children`. */
export function AppShell({ services, children }: AppShellProps): ReactNode {
  const { startup, retryStartup } = useLogbookStartup(services);
  const isLoading = startup.status === "loading";

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ServicesContext value={services}>
      {startup.status === "ready" ? (
        <LogbookProviders store={startup.store}>{children}</LogbookProviders>
      ) : (
        <UiProviders>
          <RecoveryScreen
            error={startup.error}
            attemptCount={startup.attemptCount}
            onRetry={retryStartup}
          />
        </UiProviders>
      )}
    </ServicesContext>
  );
}
