import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "@/src/domain/formatFigures";
import type { ImportOutcome, LoggedDateAction } from "@/src/domain/spreadsheet/planImport";
import { AppText } from "@/src/shared/atoms/AppText";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { SegmentedPicker } from "@/src/shared/components/SegmentedPicker";
import { SPACE } from "@/src/shared/theme/tokens";

interface PreviewSummaryProps {
  outcome: ImportOutcome;
  newCount: number;
  loggedCount: number;
  unreadableCount: number;
  markedCount: number;
  loggedDateAction: LoggedDateAction;
  onLoggedDateActionChange: (action: LoggedDateAction) => void;
}

export function PreviewSummary({
  outcome,
  newCount,
  loggedCount,
  unreadableCount,
  markedCount,
  loggedDateAction,
  onLoggedDateActionChange,
}: PreviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const before = formatDuration(outcome.loggedMinutesBefore);
  const after = formatDuration(outcome.loggedMinutesAfter);
  const hasDays = newCount + loggedCount > 0;

  return (
    <View style={styles.summary}>
      <SurfaceCard>
        <FigureRow
          figures={[
            { value: String(newCount), caption: t("spreadsheet.preview.figure.new") },
            { value: String(loggedCount), caption: t("spreadsheet.preview.figure.logged") },
            { value: String(unreadableCount), caption: t("spreadsheet.preview.figure.unreadable") },
          ]}
        />
        <AppText
          variant="label"
          color={before === after ? "foregroundMuted" : "hours"}
          align="center"
          isScaleCapped
        >
          {before === after
            ? t("spreadsheet.preview.sameTotal", { before })
            : t("spreadsheet.preview.newTotal", { before, after })}
        </AppText>
      </SurfaceCard>
      {outcome.isOverEntryLimit && (
        <AlertBanner
          tone="error"
          title={t("spreadsheet.preview.overLimitTitle")}
          message={t("errors.limit.entries")}
        />
      )}
      {!hasDays && (
        <AlertBanner
          tone="error"
          title={t("spreadsheet.preview.noDaysTitle")}
          message={t("spreadsheet.preview.noDaysMessage")}
        />
      )}
      {hasDays && unreadableCount > 0 && (
        <AlertBanner
          title={t("spreadsheet.preview.unreadableTitle", { count: unreadableCount })}
          message={t("spreadsheet.preview.unreadableMessage")}
        />
      )}
      {markedCount > 0 && (
        <AlertBanner icon="eye" title={t("spreadsheet.preview.marked", { count: markedCount })} />
      )}
      {loggedCount > 0 && (
        <Group title={t("spreadsheet.preview.loggedQuestion")}>
          <SegmentedPicker
            label={t("spreadsheet.preview.loggedQuestion")}
            options={[
              { value: "keep", label: t("spreadsheet.preview.keep") },
              { value: "replace", label: t("spreadsheet.preview.replace") },
            ]}
            value={loggedDateAction}
            onChange={onLoggedDateActionChange}
          />
        </Group>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.md, paddingBottom: SPACE.md } });
