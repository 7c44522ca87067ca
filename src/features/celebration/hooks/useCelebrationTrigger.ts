import { router, useSegments } from "expo-router";
import { useEffect, useRef } from "react";

import { isCelebrationDue } from "@/src/domain/celebration";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { DURATION_MS } from "@/src/shared/theme/tokens";

/** The routes that are neither a sheet nor an editor, and that a change of the total can return to. */
const INTERRUPTIBLE_ROUTE = /^(\(tabs\).*|logs|month\/\[month\]|settings|report)$/;

/** Opens the celebration once the target is reached and every sheet and editor has closed. */
export function useCelebrationTrigger(): void {
  const isDue = isCelebrationDue(useLogbook());
  const isInterruptible = INTERRUPTIBLE_ROUTE.test(useSegments().join("/"));
  // If saving `celebrated` fails, the celebration must still not reopen each time it is closed.
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (!isDue) hasOpenedRef.current = false;
    if (!isDue || !isInterruptible || hasOpenedRef.current) return;

    // The delay lets the ring fill, and lets a sheet that the same tap opens come first.
    const timeoutId = setTimeout(() => {
      hasOpenedRef.current = true;
      router.push("/celebration");
    }, DURATION_MS.figure);
    return () => clearTimeout(timeoutId);
  }, [isDue, isInterruptible]);
}
