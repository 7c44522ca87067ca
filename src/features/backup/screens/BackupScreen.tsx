import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatProgress } from "@/src/domain/formatFigures";
import { calculateProgress } from "@/src/domain/totals";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useLastBackupText } from "@/src/shared/hooks/useLastBackupText";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { useBackUp } from "../hooks/useBackUp";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { shareFile, saveToDirectory } = useServices().fileSharer;
  const { showSuccess } = useFeedback();
  const { isBusy, backUp } = useBackUp();
  const lastBackupText = useLastBackupText();
  const { entries, notes } = logbook;

  return (
    <Screen>
      <TopBar title={t("backup.title")} />
      <ScrollContent>
        <EmptyView
          subject="table"
          icon="shield-checkmark"
          title={lastBackupText}
          message={t("backup.advice")}
        />
        <Group title={t("backup.contents")}>
          <SurfaceCard>
            <FigureRow
              figures={[
                {
                  value: String(entries.length),
                  caption: t("common.days", { count: entries.length }),
                },
                {
                  value: formatProgress(calculateProgress(logbook)).logged,
                  caption: t("common.hoursUnit"),
                },
                {
                  value: String(notes.length),
                  caption: t("backup.notes", { count: notes.length }),
                },
              ]}
            />
          </SurfaceCard>
        </Group>
      </ScrollContent>
      <BottomActionBar>
        <ButtonRow>
          {saveToDirectory && (
            <ActionButton
              kind="outlined"
              grow={1}
              icon="download-outline"
              label={t("backup.saveToPhone")}
              isDisabled={isBusy}
              onPress={() => backUp(saveToDirectory, () => showSuccess(t("backup.saved")))}
            />
          )}
          <ActionButton
            grow={1}
            icon="share-outline"
            label={t("backup.share")}
            isBusy={isBusy}
            onPress={() => backUp(shareFile, () => showSuccess(t("backup.shared")))}
          />
        </ButtonRow>
      </BottomActionBar>
    </Screen>
  );
}
