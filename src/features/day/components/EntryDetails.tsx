import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { calculateCreditedMinutes } from "@/src/domain/credit";
import { formatDuration } from "@/src/domain/formatFigures";
import { getReviewReason } from "@/src/domain/review";
import type { DayEntry } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { Group } from "@/src/shared/components/Group";
import { SessionTimeline } from "@/src/shared/components/SessionTimeline";
import { useActiveDate } from "@/src/shared/hooks/useActiveDate";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

import { SessionList } from "./SessionList";

interface EntryDetailsProps {
  entry: DayEntry;
  onFix: () => void;
}

export function EntryDetails({ entry, onFix }: EntryDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { settings } = useLogbook();
  const reviewReason = getReviewReason(entry, useActiveDate());
  const creditedMinutes = calculateCreditedMinutes(entry, settings);
  return (
    <>
      <View>
        <View style={styles.total}>
          <AppText
            variant="display"
            color={entry.type === "work" ? "foreground" : "dayOff"}
            isTabular
          >
            {formatDuration(creditedMinutes)}
          </AppText>
          {entry.type === "work" && <SessionTimeline entry={entry} />}
        </View>
        {creditedMinutes !== entry.minutes && (
          <AppText variant="caption" color="foregroundMuted">
            {t("day.creditedOf", { worked: formatDuration(entry.minutes) })}
          </AppText>
        )}
        {entry.isOvertimeApproved && (
          <AppText variant="caption" color="hours">
            {t("day.overtimeApproved")}
          </AppText>
        )}
      </View>
      {reviewReason && (
        <AlertBanner
          title={t(`review.label.${reviewReason}`)}
          message={t(`review.effect.${reviewReason}`)}
          action={{ label: t("review.fix"), onPress: onFix }}
        />
      )}
      {entry.type === "work" && <SessionList entry={entry} />}
      {entry.remark !== "" && (
        <Group title={t("day.remark")}>
          <AppText style={styles.remark}>{entry.remark}</AppText>
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: SPACE.lg },
  remark: { paddingHorizontal: SPACE.xs },
});
