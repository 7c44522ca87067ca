import { useEffect, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { BRAND_COLORS } from "@/src/shared/theme/colors";

const VIEW_BOX = "-180 -150 360 300";
const CONFETTI_COUNT = 44;
const GOLDEN_ANGLE_RADIANS = 2.39996;
const BURST = { duration: 1100, easing: Easing.out(Easing.cubic) };
const MAX_HEIGHT_FRACTION = 0.36;

/** Spreads the pieces evenly around the ring, along a sunflower spiral. */
function getConfettiTransform(index: number): string {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const spread = ((index * 7) % 11) / 10;
  const x = (108 + 62 * spread) * Math.cos(angle);
  const y = (104 + 36 * spread) * Math.sin(angle);
  return `translate(${x} ${y}) rotate(${index * 53})`;
}

/** A full ring with a check mark, from behind which confetti bursts. */
export function CompletedRing(): ReactNode {
  const height = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const burst = useSharedValue(0);
  const confettiStyle = useAnimatedStyle(() => ({
    opacity: burst.get(),
    transform: [{ scale: 0.5 + burst.get() / 2 }],
  }));

  useEffect(() => burst.set(withTiming(1, BURST)), [burst]);

  return (
    <View aria-hidden style={{ height }}>
      <Animated.View style={[StyleSheet.absoluteFill, confettiStyle]}>
        <Svg width="100%" height={height} viewBox={VIEW_BOX}>
          {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
            <Rect
              key={index}
              width={index % 3 === 0 ? 7 : 13}
              height={7}
              rx={3.5}
              fill={BRAND_COLORS.confetti[index % BRAND_COLORS.confetti.length]}
              transform={getConfettiTransform(index)}
            />
          ))}
        </Svg>
      </Animated.View>
      <Svg width="100%" height={height} viewBox={VIEW_BOX}>
        <G fill="none" stroke={BRAND_COLORS.onGreen} strokeLinecap="round" strokeLinejoin="round">
          <Circle r={76} strokeWidth={14} />
          <Path d="M-27 3 L-8 22 L28 -20" strokeWidth={10} />
        </G>
      </Svg>
    </View>
  );
}
