import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getMonthRange, listDates } from "@/src/domain/dates";
import { isUnloggedWorkday } from "@/src/domain/monthSummary";
import type { LocalMonth } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { useActiveDate } from "@/src/shared/hooks/useActiveDate";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { SPACE } from "@/src/shared/theme/tokens";

interface UnloggedLegendProps {
  month: LocalMonth;
}

/** Explains the dashed outline, in a month that has one. */
export function UnloggedLegend({ month }: UnloggedLegendProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const logbook = useLogbook();
  const activeDate = useActiveDate();
  const count = listDates(getMonthRange(month)).filter((date) =>
    isUnloggedWorkday(logbook, date, activeDate),
  ).length;
  if (count === 0) return null;
  return (
    <View style={styles.legend}>
      <View style={styles.swatch} />
      <AppText variant="caption" color="foregroundMuted" isScaleCapped>
        {t("calendar.unlogged", { count })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  legend: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, padding: SPACE.sm },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.foregroundMuted,
  },
}));
