import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { AppText } from "../atoms/AppText";
import { Icon } from "../atoms/Icon";
import { Touchable } from "../atoms/Touchable";
import { createStylesHook } from "../theme/createStylesHook";
import { RADIUS, SPACE } from "../theme/tokens";

const TABS = [
  { routeName: "index", labelKey: "tabs.home", icon: "home" },
  { routeName: "calendar", labelKey: "tabs.calendar", icon: "calendar" },
  { routeName: "stats", labelKey: "tabs.stats", icon: "stats-chart" },
  { routeName: "notes", labelKey: "tabs.notes", icon: "document-text" },
  { routeName: "more", labelKey: "tabs.more", icon: "ellipsis-horizontal-circle" },
] as const;

/** VoiceOver has no trait for "tab". */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? "foreground" : "foregroundMuted";
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size="lg" color={color} />
            <AppText variant="overline" color={color} numberOfLines={1} isScaleCapped>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  // A label that is wider than the minimum, under a large font setting, widens its own tab.
  tab: {
    flexGrow: 1,
    minWidth: "18%",
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xxs,
    borderRadius: RADIUS.control,
  },
}));
