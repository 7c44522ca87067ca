import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatAverageHours } from "@/src/domain/formatFigures";
import type { Progress } from "@/src/domain/totals";
import { AppText } from "@/src/shared/atoms/AppText";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { useScreenFit } from "@/src/shared/hooks/useScreenFit";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { getGreetingName } from "@/src/shared/traineeName";

interface CelebrationSummaryProps {
  progress: Progress;
}

export function CelebrationSummary({ progress }: CelebrationSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { entries, profile } = useLogbook();
  const { formatDate } = useFormatter();
  const { isNarrow } = useScreenFit();
  const { averageMinutes, completedDayCount } = progress;
  const firstEntry = entries.find(({ minutes }) => minutes > 0);
  return (
    <>
      <AppText role="heading" variant={isNarrow ? "headline" : "display"} align="center">
        {t("celebration.headline", {
          count: profile.requiredHours,
          name: getGreetingName(profile.name),
        })}
      </AppText>
      {firstEntry && averageMinutes !== null && (
        <FigureRow
          dividerColor="pressed"
          captionColor="foreground"
          figures={[
            {
              value: String(completedDayCount),
              caption: t("common.days", { count: completedDayCount }),
            },
            {
              value: t("common.hours", { hours: formatAverageHours(averageMinutes) }),
              caption: t("celebration.perDay"),
            },
            { value: formatDate(firstEntry.date, "short"), caption: t("celebration.firstDay") },
          ]}
        />
      )}
    </>
  );
}
