import { createContext } from "react";
import { useStore } from "zustand";

import type { Logbook } from "@/src/domain/types";

import { requireLogbook, type LogbookActions, type LogbookStore } from "./createLogbookStore";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { useVisibleStore } from "../hooks/useVisibleStore";

export const LogbookStoreContext = createContext<LogbookStore | null>(null);

export function useLogbookStore(): LogbookStore {
  return useRequiredContext(LogbookStoreContext, "LogbookStoreContext");
}

export function useIsOnboarded(): boolean {
  return useStore(useLogbookStore(), (state) => state.logbook !== null);
}

/** Re-renders after every write. Throws before onboarding, when no route that uses it is mounted. */
export function useLogbook(): Logbook {
  return useVisibleStore(useLogbookStore(), requireLogbook);
}

/** Returns a getter, for handlers that need the logbook as of the call and not of the last render. */
export function useGetLogbook(): () => Logbook {
  const store = useLogbookStore();
  return () => requireLogbook(store.getState());
}

export function useLogbookActions(): LogbookActions {
  return useStore(useLogbookStore(), (state) => state.actions);
}
