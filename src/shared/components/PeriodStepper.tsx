import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../atoms/AppText";
import { IconButton } from "../atoms/IconButton";

interface PeriodStepperProps {
  unit: "month" | "week";
  label: string;
  onStep: (periodCount: 1 | -1) => void;
}

export function PeriodStepper({ unit, label, onStep }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={t(`pickers.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <AppText
        aria-live="polite"
        weight="semibold"
        align="center"
        isScaleCapped
        style={styles.label}
      >
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t(`pickers.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1 },
});
