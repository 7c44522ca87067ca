import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../atoms/AppText";
import type { IconGlyph } from "../atoms/Icon";
import { IconTile } from "../atoms/IconTile";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { TONES, type Tone } from "../theme/colors";
import { SPACE } from "../theme/tokens";

export interface RowContent {
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconGlyph;
  tone?: Tone;
}

export function getRowLabel({ title, subtitle, value }: RowContent): string {
  return [title, subtitle, value].filter(Boolean).join(", ");
}

interface RowLayoutProps extends RowContent {
  /** A chevron, a switch or a figure at the right edge. */
  children?: ReactNode;
}

/** The drawing that every row of a `MenuSection` shares. Alone, it is a row that only informs. */
export function RowLayout({
  title,
  subtitle,
  value,
  icon,
  tone = "neutral",
  children,
}: RowLayoutProps): ReactNode {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText
      variant="label"
      weight="regular"
      color="foregroundMuted"
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText weight="semibold" color={TONES[tone].content}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="foregroundMuted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: "45%", textAlign: "right" },
});
