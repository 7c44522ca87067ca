import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getMonthRange } from "@/src/domain/dates";
import { sliceEntries } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { calculateTotals } from "@/src/domain/totals";
import type { LocalMonth } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { Icon } from "@/src/shared/atoms/Icon";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

interface MonthTotalCardProps {
  month: LocalMonth;
}

export function MonthTotalCard({ month }: MonthTotalCardProps): ReactNode {
  const { t } = useTranslation();
  const { entries, settings } = useLogbook();
  const totals = calculateTotals(sliceEntries(entries, getMonthRange(month)), settings);
  const total = formatDuration(totals.creditedMinutes);
  const dayOffCount = totals.holidayCount + totals.absentCount;
  const dayCounts = [
    `${totals.completedDayCount} ${t("calendar.daysWorked", { count: totals.completedDayCount })}`,
    dayOffCount > 0 && `${dayOffCount} ${t("calendar.daysOff", { count: dayOffCount })}`,
  ].filter(Boolean);

  return (
    <SurfaceCard isPadded={false}>
      <Touchable
        aria-label={[t("calendar.monthSummary"), total, ...dayCounts].join(", ")}
        onPress={() => router.navigate(`/month/${month}`)}
        style={styles.row}
      >
        <View style={styles.figures}>
          <AppText variant="statValue" isTabular>
            {total}
          </AppText>
          <AppText variant="caption" color="foregroundMuted" isScaleCapped>
            {dayCounts.join(" · ")}
          </AppText>
        </View>
        <AppText variant="label" isScaleCapped>
          {t("calendar.summary")}
        </AppText>
        <Icon name="chevron-forward" size="sm" color="foregroundMuted" />
      </Touchable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  figures: { flex: 1 },
});
