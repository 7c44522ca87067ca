import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { playSelectionHaptic } from "../haptics";
import { AppText } from "./AppText";
import { ColorDot } from "./ColorDot";
import { Touchable } from "./Touchable";
import type { ColorName } from "../theme/colors";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from "../theme/tokens";

interface FilterChipProps {
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  spokenLabel?: string;
  isSelected: boolean;
  dotColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function FilterChip({
  label,
  spokenLabel,
  isSelected,
  dotColor,
  style,
  onPress,
}: FilterChipProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={spokenLabel ?? label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {dotColor && <ColorDot color={isSelected ? "onForeground" : dotColor} />}
      <AppText variant="label" color={isSelected ? "onForeground" : "foreground"} isScaleCapped>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outlineControl,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.foreground, backgroundColor: palette.foreground },
}));
