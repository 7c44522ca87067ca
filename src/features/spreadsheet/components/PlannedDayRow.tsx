import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { calculateCreditedMinutes } from "@/src/domain/credit";
import { formatDuration } from "@/src/domain/formatFigures";
import { SESSION_FIELDS } from "@/src/domain/shift";
import { toExcerpt } from "@/src/domain/spreadsheet/excerpt";
import type { PlannedDay } from "@/src/domain/spreadsheet/planImport";
import type { Shift } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { SplitRow } from "@/src/shared/atoms/SplitRow";
import { StatusPill } from "@/src/shared/atoms/StatusPill";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import type { Tone } from "@/src/shared/theme/colors";
import { SPACE } from "@/src/shared/theme/tokens";

interface PlannedDayRowProps {
  day: PlannedDay;
  /** True when the logged entry stays, so this row will not be imported. */
  isKept: boolean;
}

export function PlannedDayRow({ day, isKept }: PlannedDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { settings } = useLogbook();
  const { entry, loggedEntry, differingSheetMinutes } = day;

  function describeShift(shift: Shift): string[] {
    const sessions = SESSION_FIELDS[shift.mode]
      .map(({ inField, outField }) => [shift[inField], shift[outField]])
      .filter((times) => times.some(Boolean))
      .map((times) => times.map((time) => (time ? formatTime(time) : "?")).join(" – "));
    if (shift.breakMinutes === 0) return sessions;
    return [
      ...sessions,
      t("spreadsheet.preview.break", { duration: formatDuration(shift.breakMinutes) }),
    ];
  }

  const pills: { label: string; tone: Tone }[] = [];
  if (entry.type !== "work") pills.push({ label: t(`entryType.${entry.type}`), tone: "dayOff" });
  for (const mark of day.marks)
    pills.push({ label: t(`spreadsheet.mark.${mark}`), tone: "warning" });
  if (differingSheetMinutes !== null) {
    const duration = formatDuration(differingSheetMinutes);
    pills.push({ label: t("spreadsheet.mark.sheetHours", { duration }), tone: "warning" });
  }
  if (loggedEntry) {
    const value =
      loggedEntry.type === "work"
        ? formatDuration(calculateCreditedMinutes(loggedEntry, settings))
        : t(`entryType.${loggedEntry.type}`);
    const label = t(isKept ? "spreadsheet.mark.keeps" : "spreadsheet.mark.replaces", { value });
    pills.push({ label, tone: "neutral" });
  }

  return (
    <View accessible style={styles.row}>
      <SplitRow>
        <AppText weight="semibold">{formatDate(entry.date, "shortWithWeekday")}</AppText>
        <AppText
          weight="semibold"
          color={isKept ? "foregroundMuted" : "foreground"}
          isTabular
          style={isKept && styles.unusedDuration}
        >
          {formatDuration(day.creditedMinutes)}
        </AppText>
      </SplitRow>
      {entry.type === "work" && (
        <View style={styles.sessions}>
          {describeShift(entry).map((text, index) => (
            <AppText key={index} variant="caption">
              {text}
            </AppText>
          ))}
        </View>
      )}
      {entry.remark !== "" && (
        <AppText variant="caption" color="foregroundMuted">
          {toExcerpt(entry.remark)}
        </AppText>
      )}
      {pills.length > 0 && (
        <View style={styles.pills}>
          {pills.map((pill) => (
            <StatusPill key={pill.label} {...pill} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xxs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  unusedDuration: { textDecorationLine: "line-through" },
  sessions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.lg },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs, marginTop: SPACE.xs },
});
