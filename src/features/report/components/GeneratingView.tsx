import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { ReportStyle } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { useAnnouncement } from "@/src/shared/hooks/useAnnouncement";
import { SPACE } from "@/src/shared/theme/tokens";
import { usePalette } from "@/src/shared/theme/usePalette";

import { StyleThumbnail } from "./StyleThumbnail";

interface GeneratingViewProps {
  reportStyle: ReportStyle;
}

export function GeneratingView({ reportStyle }: GeneratingViewProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(t("report.generating"));
  return (
    <View style={styles.container}>
      <StyleThumbnail reportStyle={reportStyle} isHighlighted scale={2.5} />
      <AppText variant="title" align="center" isScaleCapped>
        {t("report.generating")}
      </AppText>
      <ActivityIndicator color={palette.hours} aria-hidden />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
});
