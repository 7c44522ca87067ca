import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { toLocalMoment } from "@/src/domain/dates";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { Group } from "@/src/shared/components/Group";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { RowLayout } from "@/src/shared/components/RowLayout";
import { describeError } from "@/src/shared/describeError";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";

import { useSnapshotList } from "../hooks/useSnapshotList";
import type { Snapshot } from "../services/snapshots";

interface SnapshotSectionProps {
  onSelect: (snapshot: Snapshot) => void;
}

export function SnapshotSection({ onSelect }: SnapshotSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const list = useSnapshotList();

  if (list.status === "loading") return null;
  if (list.status === "failed") {
    return (
      <AlertBanner
        tone="error"
        title={t("backup.snapshots.failed")}
        message={describeError(list.error)}
      />
    );
  }
  return (
    <Group title={t("backup.snapshots.title")}>
      <MenuSection>
        {list.snapshots.length === 0 && (
          <RowLayout icon="time-outline" title={t("backup.snapshots.empty")} />
        )}
        {list.snapshots.map((snapshot) => {
          const { date, time } = toLocalMoment(snapshot.takenAt);
          return (
            <MenuRow
              key={snapshot.name}
              icon={snapshot.reason === "daily" ? "time-outline" : "shield-checkmark-outline"}
              title={t(`backup.snapshots.reason.${snapshot.reason}`)}
              subtitle={`${formatDate(date, "longWithWeekday")} · ${formatTime(time)}`}
              onPress={() => onSelect(snapshot)}
            />
          );
        })}
      </MenuSection>
      <Footnote text={t("backup.snapshots.explanation")} />
    </Group>
  );
}
