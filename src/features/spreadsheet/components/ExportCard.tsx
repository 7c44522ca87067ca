import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import { calculateTotals } from "@/src/domain/totals";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { DeliveryButtons } from "@/src/shared/components/DeliveryButtons";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useDeliverFile, type DeliveryMethod } from "@/src/shared/hooks/useDeliverFile";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { writeCsvFile } from "../services/writeCsvFile";

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const logbook = useLogbook();
  const { showError } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const deliverFile = useDeliverFile(t("spreadsheet.export.saved"));
  const count = logbook.entries.length;
  const { creditedMinutes } = calculateTotals(logbook.entries, logbook.settings);

  async function exportCsv(method: DeliveryMethod): Promise<void> {
    await deliverFile(await writeCsvFile(services, logbook), method);
  }

  function showExportError(cause: unknown): void {
    showError({
      title: t("spreadsheet.export.failedTitle"),
      message: t("errors.saveMessage"),
      cause,
    });
  }

  if (count === 0) {
    return (
      <MenuSection title={t("spreadsheet.export.title")}>
        <MenuRow
          icon="calendar-outline"
          title={t("spreadsheet.export.emptyTitle")}
          subtitle={t("spreadsheet.export.emptyHint")}
          onPress={() => router.navigate("/several-days")}
        />
      </MenuSection>
    );
  }
  return (
    <Group title={t("spreadsheet.export.title")}>
      <SurfaceCard>
        <FigureRow
          figures={[
            { value: String(count), caption: t("common.days", { count }) },
            { value: formatDuration(creditedMinutes), caption: t("spreadsheet.export.total") },
          ]}
        />
        <DeliveryButtons
          shareLabel={t("spreadsheet.export.share")}
          shareKind="outlined"
          isBusy={isBusy}
          onDeliver={(method) => runTask(() => exportCsv(method), showExportError)}
        />
      </SurfaceCard>
      <Footnote text={t("spreadsheet.export.hint")} />
    </Group>
  );
}
