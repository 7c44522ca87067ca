import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../atoms/AppText";
import { Touchable } from "../atoms/Touchable";
import { playSelectionHaptic } from "../haptics";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { createStylesHook } from "../theme/createStylesHook";
import { DISABLED_OPACITY, RADIUS, SPACE } from "../theme/tokens";

const HIT_SLOP = { top: SPACE.xs, bottom: SPACE.xs };

interface SegmentedPickerProps<Value extends string> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function handleSelect(selectedValue: Value): void {
    if (selectedValue === value) return;
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            hitSlop={HIT_SLOP}
            onPress={() => handleSelect(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
              option.isDisabled && styles.disabled,
            ]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? "onForeground" : "foregroundMuted"}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: palette.surface,
    borderColor: palette.outlineControl,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minHeight: 40,
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: 0 },
  selected: { backgroundColor: palette.foreground },
  disabled: { opacity: DISABLED_OPACITY },
}));
