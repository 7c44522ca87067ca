import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { AppText } from "../atoms/AppText";
import { FieldFrame } from "../atoms/FieldFrame";
import { Icon, type IconGlyph } from "../atoms/Icon";
import { createStylesHook } from "../theme/createStylesHook";
import { FONTS, MAX_FONT_SCALE, SPACE, TYPE_SCALE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

export interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  /** Leaves the label to screen readers, when a heading or a placeholder already shows it. */
  isLabelHidden?: boolean;
  hint?: string;
  errorText?: string;
  icon?: IconGlyph;
  unit?: string;
  /** A control at the right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorText,
  icon,
  unit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      errorText={errorText}
      isFocused={isFocused}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="foregroundMuted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={errorText ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.foregroundMuted}
        cursorColor={palette.foreground}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {unit && (
        <AppText color="foregroundMuted" isScaleCapped style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: SPACE.md,

    fontFamily: FONTS.regular,
    fontSize: TYPE_SCALE.body,
    color: palette.foreground,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  icon: { paddingLeft: SPACE.md },
  unit: { paddingRight: SPACE.md },
}));
