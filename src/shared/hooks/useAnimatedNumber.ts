import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { DURATION_MS } from "../theme/tokens";

/** Follows `target` on the UI thread. Reanimated skips the animation under reduced motion. */
export function useAnimatedNumber(
  target: number,
  durationMs: number = DURATION_MS.figure,
): SharedValue<number> {
  const animatedValue = useSharedValue(target);

  useEffect(() => {
    animatedValue.set(
      withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedValue, target, durationMs]);

  return animatedValue;
}
