import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { addDays, DAYS_PER_WEEK, listDates } from "@/src/domain/dates";
import { findEntry, sliceEntries } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { calculateWorkedMinutes } from "@/src/domain/shift";
import { calculateTotals } from "@/src/domain/totals";
import { AppText } from "@/src/shared/atoms/AppText";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { useDescribeEntry } from "@/src/shared/hooks/useDescribeEntry";
import { useEstimateDates } from "@/src/shared/hooks/useEstimateDates";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

import { CardTitle } from "./CardTitle";
import { DayBar } from "./DayBar";

export function RecentDaysCard(): ReactNode {
  const { t } = useTranslation();
  const { entries, settings, schedule } = useLogbook();
  const { today, dateInProgress } = useEstimateDates();
  const describeEntry = useDescribeEntry();

  const range = { from: addDays(today, 1 - DAYS_PER_WEEK), to: today };
  const recentEntries = sliceEntries(entries, range);
  const days = listDates(range).map((date) => {
    const entry = findEntry(recentEntries, date);
    const plannedMinutes =
      entry && date === dateInProgress ? calculateWorkedMinutes(entry.scheduledShift) : 0;
    return { date, plannedMinutes, description: entry && describeEntry(entry) };
  });
  const maxMinutes = Math.max(
    calculateWorkedMinutes(schedule),
    ...days.flatMap((day) => [day.plannedMinutes, day.description?.creditedMinutes ?? 0]),
  );

  return (
    <SurfaceCard style={styles.card}>
      <CardTitle
        title={t("home.lastSevenDays")}
        detail={formatDuration(calculateTotals(recentEntries, settings).creditedMinutes)}
      />
      <View style={styles.chart}>
        {recentEntries.length === 0 && (
          <AppText
            variant="label"
            weight="regular"
            color="foregroundMuted"
            align="center"
            isScaleCapped
            style={styles.emptyMessage}
          >
            {t("home.emptyWeek")}
          </AppText>
        )}
        {days.map((day) => (
          <DayBar key={day.date} {...day} maxMinutes={maxMinutes} />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingBottom: SPACE.md },
  chart: { flexDirection: "row", marginHorizontal: -SPACE.md },
  emptyMessage: { position: "absolute", top: SPACE.lg, left: 0, right: 0 },
});
