import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { version } from "@/package.json";
import { AppText } from "@/src/shared/atoms/AppText";
import { Logo } from "@/src/shared/atoms/Logo";
import { SPACE } from "@/src/shared/theme/tokens";

export function AboutFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <Logo size={36} />
      <AppText weight="semibold">
        {t("common.appName")} {version}
      </AppText>
      <AppText variant="caption" color="foregroundMuted" align="center">
        {t("more.privacy")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", gap: SPACE.xs, paddingTop: SPACE.xxl },
});
