import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";
import { Touchable } from "./Touchable";
import { useScreenFit } from "../hooks/useScreenFit";
import type { ColorName } from "../theme/colors";
import { CONTROL_HEIGHT, DISABLED_OPACITY, RADIUS, SPACE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

type ButtonKind = "primary" | "outlined" | "tonal" | "destructive" | "text";

const KIND_COLORS: Record<
  ButtonKind,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: "onForeground", fill: "foreground" },
  outlined: { content: "foreground", fill: "surface", border: "outlineControl" },
  tonal: { content: "foreground", fill: "surfaceInset" },
  destructive: { content: "statusError", fill: "statusErrorContainer" },
  text: { content: "foreground" },
};

interface ActionButtonProps {
  label: string;
  /** Lighter text after the label. */
  detail?: string;
  kind?: ButtonKind;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** The button's share of the spare width in a row. */
  grow?: number;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function ActionButton({
  label,
  detail,
  kind = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  grow,
  style,
  onPress,
}: ActionButtonProps): ReactNode {
  const palette = usePalette();
  const { isNarrow } = useScreenFit();
  const { content, fill, border } = KIND_COLORS[kind];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { flexGrow: grow, backgroundColor: fill && palette[fill] },
        border && { borderWidth: 1, borderColor: palette[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={palette[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <View style={[styles.texts, !isNarrow && styles.inlineTexts]}>
        <AppText weight="semibold" color={content} align="center" style={styles.texts}>
          {label}
        </AppText>
        {detail && (
          <AppText
            variant={isNarrow ? "caption" : "body"}
            color={kind === "primary" ? content : "foregroundMuted"}
            align="center"
          >
            {isNarrow ? detail : ` · ${detail}`}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flexShrink: 1 },
  inlineTexts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
