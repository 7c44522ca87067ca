import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/src/shared/atoms/AppText";
import { Icon } from "@/src/shared/atoms/Icon";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { TitleBlock } from "@/src/shared/atoms/TitleBlock";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { getInitials } from "@/src/shared/traineeName";

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useLogbook().profile;
  return (
    <SurfaceCard isPadded={false}>
      <Touchable
        aria-label={`${t("profile.title")}, ${name}`}
        onPress={() => router.navigate("/profile")}
        style={styles.row}
      >
        <View style={styles.avatar}>
          <AppText variant="title" color="hours" isScaleCapped>
            {getInitials(name)}
          </AppText>
        </View>
        <TitleBlock title={name} subtitle={t("more.profileHint")} />
        <Icon name="chevron-forward" size="sm" color="foregroundMuted" />
      </Touchable>
    </SurfaceCard>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.lg },
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    width: 52,
    height: 52,
    backgroundColor: palette.hoursContainer,
    borderRadius: RADIUS.pill,
  },
}));
