import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { calculateDeadlinePace, estimateFinishDate } from "@/src/domain/estimate";
import { calculateProgress } from "@/src/domain/totals";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TabTitleBar } from "@/src/shared/components/TabTitleBar";
import { useEstimateDates } from "@/src/shared/hooks/useEstimateDates";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { DayTypesCard } from "../components/DayTypesCard";
import { FinishCard } from "../components/FinishCard";
import { StatTiles } from "../components/StatTiles";

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const estimateDates = useEstimateDates();
  const progress = calculateProgress(logbook);
  const pace = calculateDeadlinePace(logbook, estimateDates);
  return (
    <Screen>
      <TabTitleBar title={t("tabs.stats")} />
      <ScrollContent>
        <FinishCard
          progress={progress}
          estimate={estimateFinishDate(logbook, estimateDates)}
          workdaysEarly={pace?.workdaysEarly ?? null}
        />
        <StatTiles progress={progress} pace={pace} />
        <DayTypesCard totals={progress} />
      </ScrollContent>
    </Screen>
  );
}
