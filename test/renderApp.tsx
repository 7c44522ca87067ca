import { renderRouter } from "expo-router/testing-library";

import type { Logbook } from "@/src/domain/types";
import { AppShell } from "@/src/startup/AppShell";

import { buildLogbook } from "./builders";
import { createTestDatabase } from "./createTestDatabase";
import { createTestServices, type TestServices } from "./createTestServices";
import { flushUpdates } from "./userActions";

interface RenderAppOptions {
  /** The saved data. Null is a fresh install. */
  logbook?: Logbook | null;
  /** An existing database file, for use with a null `logbook`. */
  databaseBytes?: Uint8Array;
  /** Local time. The default is Monday evening. */
  now?: string;
  route?: string;
  /** Adjusts the stand-ins before the app starts. */
  configureServices?: (services: TestServices) => void | Promise<void>;
}

/** Starts the real route tree on real SQLite, under fake timers, and returns its services. */
export async function renderApp({
  logbook = buildLogbook(),
  databaseBytes,
  now = "2027-01-11T18:00",
  route = "/",
  configureServices,
}: RenderAppOptions = {}): Promise<TestServices> {
  jest.useRealTimers();
  const database = await createTestDatabase(databaseBytes);
  if (logbook) (await database.openRepository()).replaceLogbook(logbook);
  const services = createTestServices(database);

  jest.useFakeTimers({ now: new Date(now) });
  await configureServices?.(services);
  renderRouter("app", {
    initialUrl: route,
    wrapper: ({ children }) => <AppShell services={services}>{children}</AppShell>,
  });
  await flushUpdates();
  return services;
}
