import { useEffect, useState } from "react";

import type { AppServices } from "@/src/services/types";
import { createLogbookStore, type LogbookStore } from "@/src/shared/store/createLogbookStore";

type StartupState =
  | { status: "loading" }
  | { status: "ready"; store: LogbookStore }
  | { status: "failed"; error: unknown; attemptCount: number };

async function openStore(services: AppServices, attemptCount: number): Promise<StartupState> {
  try {
    const repository = await services.database.openRepository();
    return { status: "ready", store: createLogbookStore(repository, services) };
  } catch (error) {
    return { status: "failed", error, attemptCount };
  }
}

/** Opens and migrates the database, and loads it into the store. */
export function useLogbookStartup(services: AppServices): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    void openStore(services, attemptCount).then(setStartup);
  }, [services, attemptCount]);

  return { startup, retryStartup: () => setAttemptCount((count) => count + 1) };
}
