import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import { calculateTotals } from "@/src/domain/totals";
import type { DeliverFile } from "@/src/features/backup/services/exportBackup";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { writeCsvFile } from "../services/writeCsvFile";

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const logbook = useLogbook();
  const { showError, showSuccess } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const { shareFile, saveToDirectory } = services.fileSharer;
  const count = logbook.entries.length;
  const { creditedMinutes } = calculateTotals(logbook.entries, logbook.settings);

  async function exportCsv(deliverFile: DeliverFile): Promise<void> {
    const status = await deliverFile(await writeCsvFile(services, logbook));
    if (status === "saved") showSuccess(t("spreadsheet.export.saved"));
    if (status === "unavailable") {
      showError({
        title: t("errors.sharingUnavailableTitle"),
        message: t("errors.sharingUnavailableMessage"),
      });
    }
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
        <ButtonRow>
          {saveToDirectory && (
            <ActionButton
              kind="outlined"
              grow={1}
              icon="download-outline"
              label={t("spreadsheet.export.save")}
              isDisabled={isBusy}
              onPress={() => runTask(() => exportCsv(saveToDirectory), showExportError)}
            />
          )}
          <ActionButton
            kind="outlined"
            grow={1}
            icon="share-outline"
            label={t("spreadsheet.export.share")}
            isBusy={isBusy}
            onPress={() => runTask(() => exportCsv(shareFile), showExportError)}
          />
        </ButtonRow>
      </SurfaceCard>
      <Footnote text={t("spreadsheet.export.hint")} />
    </Group>
  );
}
