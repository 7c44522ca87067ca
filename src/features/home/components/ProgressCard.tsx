import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { estimateFinishDate } from "@/src/domain/estimate";
import { formatProgress } from "@/src/domain/formatFigures";
import { calculateProgress } from "@/src/domain/totals";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { useEstimateDates } from "@/src/shared/hooks/useEstimateDates";
import { useFormatEstimate } from "@/src/shared/hooks/useFormatEstimate";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { ProgressRing } from "./ProgressRing";

export function ProgressCard(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const formatEstimate = useFormatEstimate();
  const estimate = estimateFinishDate(logbook, useEstimateDates());
  const progress = calculateProgress(logbook);
  const dayCount = progress.completedDayCount;
  return (
    <SurfaceCard>
      <ProgressRing progress={progress} />
      <FigureRow
        figures={[
          {
            value: t("common.hours", { hours: formatProgress(progress).remaining }),
            caption: t("home.remaining"),
          },
          { value: String(dayCount), caption: t("common.days", { count: dayCount }) },
          { value: formatEstimate(estimate, "short"), caption: t("home.estimatedFinish") },
        ]}
      />
      {progress.isTargetReached && (
        <ActionButton
          kind="tonal"
          icon="ribbon-outline"
          label={t("home.finalReport")}
          onPress={() => router.navigate("/report")}
        />
      )}
    </SurfaceCard>
  );
}
