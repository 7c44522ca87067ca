import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getDayOfMonth } from "@/src/domain/dates";
import { formatDuration } from "@/src/domain/formatFigures";
import { isWorkday } from "@/src/domain/schedule";
import type { DayEntry, LocalDate } from "@/src/domain/types";

import { AppText } from "../atoms/AppText";
import { StatusPill } from "../atoms/StatusPill";
import { Touchable } from "../atoms/Touchable";
import { useDescribeEntry } from "../hooks/useDescribeEntry";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { openDay } from "../navigation";
import { SessionTimeline } from "./SessionTimeline";
import { useToday } from "../providers/ClockProvider";
import { useFormatter } from "../providers/LocaleProvider";
import { useLogbook } from "../store/useLogbook";
import { TONES } from "../theme/colors";
import { MIN_TOUCH_TARGET, SPACE } from "../theme/tokens";

interface DayRowProps {
  date: LocalDate;
  entry: DayEntry | undefined;
}

/** A date in Logs or the Month Summary. It opens the Day Summary, or the editor if it is empty. */
export function DayRow({ date, entry }: DayRowProps): ReactNode {
  const { t } = useTranslation();
  const { schedule } = useLogbook();
  const { formatDate } = useFormatter();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const describeEntry = useDescribeEntry();

  const description = entry && describeEntry(entry);
  const workdayStatus = date > today ? "upcoming" : "notLogged";
  const label =
    description?.label ?? t(`dayStatus.${isWorkday(schedule, date) ? workdayStatus : "restDay"}`);
  const duration = description && formatDuration(description.creditedMinutes);
  const accentTone = description?.tone === "hours" ? undefined : description?.tone;
  const plainColor = entry ? "foreground" : "foregroundMuted";

  return (
    <Touchable
      aria-label={[formatDate(date, "full"), label, duration].filter(Boolean).join(", ")}
      onPress={() => openDay(date, entry !== undefined)}
      style={styles.row}
    >
      <View style={[styles.date, isLargeText && styles.stackedDate]}>
        <View style={styles.weekday}>
          <AppText variant="caption" color="foregroundMuted" isScaleCapped>
            {formatDate(date, "weekday")}
          </AppText>
        </View>
        <AppText weight="bold" isTabular>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.status}>
        {accentTone ? (
          <StatusPill label={label} tone={accentTone} />
        ) : (
          <AppText variant="caption" color="foregroundMuted">
            {label}
          </AppText>
        )}
        {entry?.type === "work" && !accentTone && !isLargeText && <SessionTimeline entry={entry} />}
      </View>
      <View style={styles.duration}>
        <AppText
          weight={entry ? "semibold" : "regular"}
          color={accentTone ? TONES[accentTone].content : plainColor}
          isTabular
        >
          {duration ?? t("common.noValue")}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    minHeight: MIN_TOUCH_TARGET,
  },
  date: { flexDirection: "row", alignItems: "center", minWidth: 56 },
  stackedDate: { flexDirection: "column", alignItems: "flex-start" },
  weekday: { minWidth: 34 },
  status: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md },
  duration: { minWidth: 64, alignItems: "flex-end" },
});
