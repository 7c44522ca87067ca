import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedNumber } from "../hooks/useAnimatedNumber";
import { createStylesHook } from "../theme/createStylesHook";
import { DURATION_MS, RADIUS } from "../theme/tokens";

const THUMB_TRAVEL = 20;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** Only the drawing of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactNode {
  const styles = useStyles();
  const offset = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, DURATION_MS.control);
  const thumbPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outlineControl,
    backgroundColor: palette.surfaceInset,
  },
  trackOn: { borderColor: palette.foreground, backgroundColor: palette.foreground },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.foregroundMuted,
  },
  thumbOn: { backgroundColor: palette.onForeground },
}));
