import type { ReactNode } from "react";
import type { AccessibilityProps, Insets, Role, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { usePalette } from "../theme/usePalette";

interface TouchableProps extends AccessibilityProps {
  role?: Role;
  onPress: () => void;
  isDisabled?: boolean;
  hitSlop?: Insets | number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS. */
export function Touchable({
  role = "button",
  onPress,
  isDisabled = false,
  children,
  ...otherProps
}: TouchableProps): ReactNode {
  const palette = usePalette();
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
      onPress={() => onPress()}
      {...otherProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
