import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isCelebrationDue } from "@/src/domain/celebration";
import { calculateProgress } from "@/src/domain/totals";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { playSuccessHaptic } from "@/src/shared/haptics";
import { closeScreen } from "@/src/shared/navigation";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";
import { BRAND_COLORS } from "@/src/shared/theme/colors";
import { SPACE } from "@/src/shared/theme/tokens";
import { ColorSchemeContext } from "@/src/shared/theme/usePalette";

import { CelebrationSummary } from "../components/CelebrationSummary";
import { CompletedRing } from "../components/CompletedRing";

export function CelebrationScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const insets = useSafeAreaInsets();
  const { updateSettings } = useLogbookActions();
  const { hideMessage, trySave } = useFeedback();
  const progress = calculateProgress(logbook);

  const handleShown = useEffectEvent(() => {
    if (!isCelebrationDue(logbook)) return;
    hideMessage();
    playSuccessHaptic();
    trySave(() => updateSettings({ celebrated: true }));
  });
  useEffect(() => handleShown(), []);

  if (!progress.isTargetReached) return <NotFoundScreen />;
  return (
    <LinearGradient
      colors={[BRAND_COLORS.green, BRAND_COLORS.deepGreen]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      {/* The dark scheme's text and buttons are the ones that are legible on the gradient. */}
      <ColorSchemeContext value="dark">
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <CompletedRing />
          <CelebrationSummary progress={progress} />
        </ScrollView>
        <View style={styles.actions}>
          <ActionButton label={t("home.finalReport")} onPress={() => router.dismissTo("/report")} />
          <ActionButton kind="text" label={t("common.close")} onPress={closeScreen} />
        </View>
      </ColorSchemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACE.xl,
    paddingBottom: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
  },
  actions: { gap: SPACE.xs, padding: SPACE.lg, paddingBottom: SPACE.xs },
});
