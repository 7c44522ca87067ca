import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import { calculateProgress } from "@/src/domain/totals";
import type { Logbook } from "@/src/domain/types";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { useLogbook } from "@/src/shared/store/useLogbook";

interface TotalComparisonProps {
  /** The logbook as it would be after saving. Null while the form is invalid. */
  proposedLogbook: Logbook | null;
}

export function TotalComparison({ proposedLogbook }: TotalComparisonProps): ReactNode {
  const { t } = useTranslation();
  const savedLogbook = useLogbook();
  const formatTotal = (logbook: Logbook): string =>
    formatDuration(calculateProgress(logbook).loggedMinutes);
  return (
    <Group title={t("settings.total.title")}>
      <SurfaceCard>
        <FigureRow
          figures={[
            { value: formatTotal(savedLogbook), caption: t("settings.total.now") },
            {
              value: proposedLogbook ? formatTotal(proposedLogbook) : t("common.noValue"),
              caption: t("settings.total.afterSaving"),
            },
          ]}
        />
      </SurfaceCard>
      <Footnote text={t("settings.total.timesUnchanged")} />
    </Group>
  );
}
