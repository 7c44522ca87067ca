import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "../atoms/AppText";
import { Icon, type IconGlyph } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { TONES, type Tone } from "../theme/colors";
import { RADIUS, SPACE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface AlertBannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** The remedy. It makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
  style?: ViewStyle;
}

export function AlertBanner({
  title,
  message,
  tone = "warning",
  icon = "alert-circle",
  action,
  style,
}: AlertBannerProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const color = TONES[tone].content;
  const bannerStyle = [styles.banner, { backgroundColor: palette[TONES[tone].container] }, style];
  const actionText = action && (
    <AppText
      variant="label"
      weight="bold"
      color={color}
      style={isLargeText ? styles.stackedAction : styles.inlineAction}
    >
      {action.label}
    </AppText>
  );
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <AppText weight="semibold" color={color}>
          {title}
        </AppText>
        {message && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
        {isLargeText && actionText}
      </View>
      {!isLargeText && actionText}
    </>
  );

  if (!action) return <View style={bannerStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={[action.label, title, message].filter(Boolean).join(", ")}
      onPress={action.onPress}
      style={bannerStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
  inlineAction: { maxWidth: "30%", textAlign: "right" },
  stackedAction: { textDecorationLine: "underline" },
});
