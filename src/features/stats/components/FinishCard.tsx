import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { FinishEstimate } from "@/src/domain/estimate";
import type { Progress } from "@/src/domain/totals";
import { AppText } from "@/src/shared/atoms/AppText";
import { SplitRow } from "@/src/shared/atoms/SplitRow";
import { StatusPill } from "@/src/shared/atoms/StatusPill";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { useFormatEstimate } from "@/src/shared/hooks/useFormatEstimate";

import { CumulativeChart } from "./CumulativeChart";

interface FinishCardProps {
  progress: Progress;
  estimate: FinishEstimate;
  workdaysEarly: number | null;
}

export function FinishCard({ progress, estimate, workdaysEarly }: FinishCardProps): ReactNode {
  const { t } = useTranslation();
  const formatEstimate = useFormatEstimate();
  const finishText = formatEstimate(estimate, "longWithWeekday");

  function describePace(earlyCount: number): string {
    if (earlyCount === 0) return t("stats.onTime");
    return t(earlyCount > 0 ? "stats.early" : "stats.late", { count: Math.abs(earlyCount) });
  }

  return (
    <SurfaceCard>
      <SplitRow>
        <View
          accessible
          role="group"
          aria-label={`${t("stats.estimatedFinish")}, ${finishText}`}
          style={styles.finish}
        >
          <AppText variant="caption" color="foregroundMuted">
            {t("stats.estimatedFinish")}
          </AppText>
          <AppText variant="statValue">{finishText}</AppText>
        </View>
        {workdaysEarly !== null && (
          <StatusPill
            label={describePace(workdaysEarly)}
            tone={workdaysEarly < 0 ? "warning" : "hours"}
          />
        )}
        {estimate.status === "done" && <StatusPill label={t("stats.targetReached")} tone="hours" />}
        {estimate.status === "tooFar" && <StatusPill label={t("stats.tooFar")} tone="warning" />}
      </SplitRow>
      <CumulativeChart
        progress={progress}
        finishDate={estimate.status === "estimated" ? estimate.date : null}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ finish: { flexShrink: 1 } });
