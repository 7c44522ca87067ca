import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface StepIndicatorProps {
  /** Counted from 1. */
  step: number;
  stepCount: number;
}

export function StepIndicator({ step, stepCount }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("onboarding.step", { step, stepCount })}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", gap: SPACE.sm, padding: SPACE.lg },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.foreground },
}));
