import { ExpoRoot } from "expo-router";
import { useState, type ReactNode } from "react";

import type { AppServices } from "./services/types";
import { AppShell } from "./startup/AppShell";

const routeContext = require.context("../app");

interface AppRootProps {
  /** Called once. The phone entry passes the real adapters, and the dev entry passes stand-ins. */
  createServices: () => AppServices;
}

export function AppRoot({ createServices }: AppRootProps): ReactNode {
  const [services] = useState(createServices);
  return (
    <AppShell services={services}>
      <ExpoRoot context={routeContext} />
    </AppShell>
  );
}
