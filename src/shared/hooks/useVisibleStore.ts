import { createContext, useContext, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

export const IsTabHiddenContext = createContext(false);

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Like Zustand's `useStore`, but a hidden tab is unsubscribed until it is shown again. */
export function useVisibleStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const subscribe = useContext(IsTabHiddenContext) ? subscribeToNothing : store.subscribe;
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()));
}
