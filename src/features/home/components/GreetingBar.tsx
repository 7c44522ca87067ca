import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/src/shared/atoms/Logo";
import { TitleBlock } from "@/src/shared/atoms/TitleBlock";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { getGreetingName } from "@/src/shared/traineeName";

export function GreetingBar(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useLogbook();
  const { formatDate } = useFormatter();
  const today = useToday();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t("home.openProfile")}
        hitSlop={SPACE.xs}
        onPress={() => router.navigate("/profile")}
        style={styles.logo}
      >
        <Logo size={44} />
      </Touchable>
      <TitleBlock
        title={t("home.greeting", { name: getGreetingName(profile.name) })}
        subtitle={formatDate(today, "full")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  logo: { borderRadius: RADIUS.tile },
});
