import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DeadlinePace } from "@/src/domain/estimate";
import { formatAverageHours, formatDuration, formatProgress } from "@/src/domain/formatFigures";
import { findBestDay } from "@/src/domain/statistics";
import type { Progress } from "@/src/domain/totals";
import { Columns } from "@/src/shared/atoms/Columns";
import { openDay } from "@/src/shared/navigation";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { StatTile } from "./StatTile";

interface StatTilesProps {
  progress: Progress;
  pace: DeadlinePace | null;
}

export function StatTiles({ progress, pace }: StatTilesProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { formatDate } = useFormatter();
  const { deadlineDate, priorHours } = logbook.profile;
  const { logged, required, remaining, percent } = formatProgress(progress);
  const bestDay = findBestDay(logbook);

  function formatDailyHours(minutes: number | null): string {
    return minutes === null
      ? t("common.noValue")
      : t("common.hours", { hours: formatAverageHours(minutes) });
  }

  function handleOpenProfile(): void {
    router.navigate("/profile");
  }

  return (
    <>
      <Columns gap="md">
        <StatTile
          title={t("stats.total")}
          value={t("common.hours", { hours: logged })}
          caption={t(priorHours > 0 ? "stats.percentWithPrior" : "stats.percent", {
            percent,
            required,
            priorHours,
          })}
        />
        <StatTile
          title={t("stats.average")}
          value={formatDailyHours(progress.averageMinutes)}
          caption={t("stats.overDays", { count: progress.completedDayCount })}
        />
      </Columns>
      <Columns gap="md">
        {bestDay ? (
          <StatTile
            title={t("stats.bestDay")}
            value={formatDuration(bestDay.minutes)}
            caption={formatDate(bestDay.date, "longWithWeekday")}
            onPress={() => openDay(bestDay.date, true)}
          />
        ) : (
          <StatTile
            title={t("stats.bestDay")}
            value={t("common.noValue")}
            caption={t("stats.noBestDay")}
          />
        )}
        {pace && deadlineDate ? (
          <StatTile
            title={t("stats.toMeet", { date: formatDate(deadlineDate, "short") })}
            value={formatDailyHours(pace.neededMinutesPerDay)}
            caption={
              pace.remainingWorkdayCount > 0
                ? t("stats.perDay", { count: pace.remainingWorkdayCount })
                : t("stats.noWorkdaysLeft")
            }
            onPress={handleOpenProfile}
          />
        ) : (
          <StatTile
            title={t("stats.remaining")}
            value={t("common.hours", { hours: remaining })}
            caption={t(progress.isTargetReached ? "stats.nothingLeft" : "stats.addDeadline")}
            onPress={handleOpenProfile}
          />
        )}
      </Columns>
    </>
  );
}
