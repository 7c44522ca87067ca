import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getNextQuickLogAction } from "@/src/domain/quickLog";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { useOpenTodayEditor } from "@/src/shared/hooks/useOpenTodayEditor";
import { useNow } from "@/src/shared/providers/ClockProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

import { useQuickLog } from "../hooks/useQuickLog";

export function QuickLogBar(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const openTodayEditor = useOpenTodayEditor();
  const { recordTap } = useQuickLog();
  const nextAction = useNow((now) => getNextQuickLogAction(logbook, now));
  return (
    <View style={styles.bar}>
      <ActionButton
        icon="flash"
        label={t("home.quickLog")}
        detail={nextAction ? t(`home.action.${nextAction}`) : undefined}
        onPress={recordTap}
        style={styles.quickLog}
      />
      <IconButton kind="outlined" icon="add" label={t("home.logToday")} onPress={openTodayEditor} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  quickLog: { flex: 1 },
});
