import { useState } from "react";

import { useAppStateEffect } from "./useAppStateEffect";

/** Counts returns to the foreground. An effect that depends on it runs on mount and on each return. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useAppStateEffect("active", () => setForegroundCount((count) => count + 1));
  return foregroundCount;
}
