import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { ColorDot } from "./ColorDot";
import { TONES, type Tone } from "../theme/colors";
import { RADIUS, SPACE } from "../theme/tokens";
import { usePalette } from "../theme/usePalette";

interface StatusPillProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function StatusPill({ label, tone, hasDot = false }: StatusPillProps): ReactNode {
  const palette = usePalette();
  const { content, container } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[container] }]}>
      {hasDot && <ColorDot color={content} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={content}
        isScaleCapped
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
