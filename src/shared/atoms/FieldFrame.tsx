import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { createStylesHook } from "../theme/createStylesHook";
import { CONTROL_HEIGHT, RADIUS, SPACE } from "../theme/tokens";

interface FieldFrameProps {
  label?: string;
  hint?: string;
  errorText?: string;
  isFocused?: boolean;
  /** Marks a value that the app proposed and the user has not confirmed. */
  isSuggested?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, outline and message that text, time and date fields share. */
export function FieldFrame({
  label,
  hint,
  errorText,
  isFocused = false,
  isSuggested = false,
  style,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText variant="label" color="foregroundMuted">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          isSuggested && styles.suggested,
          errorText !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldError text={errorText} />
      {hint && !errorText && (
        <AppText variant="caption" color="foregroundMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: SPACE.xs },
  outline: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    minHeight: CONTROL_HEIGHT,
    backgroundColor: palette.surface,
    borderColor: palette.outlineControl,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  focused: { borderColor: palette.foreground },
  suggested: {
    borderColor: palette.statusWarning,
    backgroundColor: palette.statusWarningContainer,
  },
  invalid: { borderColor: palette.statusError },
}));
