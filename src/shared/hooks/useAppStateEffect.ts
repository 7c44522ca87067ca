import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onEnter` each time the app enters the foreground ("active") or the background. */
export function useAppStateEffect(appState: "active" | "background", onEnter: () => void): void {
  const handleEnter = useEffectEvent(onEnter);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (nextAppState) => {
      if (nextAppState === appState) handleEnter();
    });
    return () => subscription.remove();
  }, [appState]);
}
