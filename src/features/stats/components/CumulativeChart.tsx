import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatProgress } from "@/src/domain/formatFigures";
import type { Progress } from "@/src/domain/totals";
import type { LocalDate } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { useOpenTodayEditor } from "@/src/shared/hooks/useOpenTodayEditor";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { ChartPlot, PLOT_INSETS } from "./ChartPlot";
import { calculateChartGeometry } from "../helpers/chartGeometry";

// Outside these fractions of the width, "Today" would overlap the first or the last date.
const TODAY_LABEL_BOUNDS = { min: 0.35, max: 0.65 };

interface CumulativeChartProps {
  progress: Progress;
  finishDate: LocalDate | null;
}

export function CumulativeChart({ progress, finishDate }: CumulativeChartProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const today = useToday();
  const openTodayEditor = useOpenTodayEditor();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const { logged, required } = formatProgress(progress);
  const geometry = calculateChartGeometry({ logbook, progress, today, finishDate });

  if (!geometry) {
    const logAction = { label: t("home.logToday"), onPress: openTodayEditor };
    return (
      <EmptyView
        subject="chart"
        icon="flag"
        title={t("stats.emptyTitle")}
        message={t("stats.emptyMessage", { required })}
        action={logAction}
      />
    );
  }

  const from = formatDate(geometry.range.from, "short");
  const todayX = geometry.current.x;
  return (
    <View
      accessible
      role="img"
      aria-label={t("stats.chartSummary", { from, logged, required })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ChartPlot geometry={geometry} width={width} requiredHours={logbook.profile.requiredHours} />
      <View style={styles.dateAxis}>
        <AxisLabel text={from} />
        {todayX > TODAY_LABEL_BOUNDS.min && todayX < TODAY_LABEL_BOUNDS.max && (
          <View style={[styles.todayLabel, { left: `${100 * todayX}%` }]}>
            <AxisLabel text={t("common.today")} />
          </View>
        )}
        <AxisLabel text={formatDate(geometry.range.to, "short")} />
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="overline" weight="medium" color="foregroundMuted" isScaleCapped>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  dateAxis: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginLeft: PLOT_INSETS.left,
    marginRight: PLOT_INSETS.right,
  },
  todayLabel: { position: "absolute", width: 80, marginLeft: -40, alignItems: "center" },
});
