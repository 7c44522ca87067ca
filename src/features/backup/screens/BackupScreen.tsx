import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatProgress } from "@/src/domain/formatFigures";
import { calculateProgress } from "@/src/domain/totals";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { DeliveryButtons } from "@/src/shared/components/DeliveryButtons";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useLastBackupText } from "@/src/shared/hooks/useLastBackupText";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { useBackUp } from "../hooks/useBackUp";

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();

  const { showMessage } = useFeedback();
  const { isBusy, backUp } = useBackUp();
  const lastBackupText = useLastBackupText();
  const { entries, notes } = logbook;
  const showShareAdvice = (): void => showMessage(t("backup.shared"));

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
        <DeliveryButtons
          shareLabel={t("backup.share")}
          shareKind="primary"
          isBusy={isBusy}
          onDeliver={(method) => backUp(method, method === "share" ? showShareAdvice : undefined)}
        />
      </BottomActionBar>
    </Screen>
  );
}
