import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { findActiveDate, findUsualDayDate } from "@/src/domain/activeDate";
import { calculateCreditedMinutes } from "@/src/domain/credit";
import { countOpenSessionMinutes, getDutyStatus } from "@/src/domain/dutyStatus";
import { findEntry } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { isWorkday } from "@/src/domain/schedule";
import { AppText } from "@/src/shared/atoms/AppText";
import { StatusPill } from "@/src/shared/atoms/StatusPill";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { Touchable } from "@/src/shared/atoms/Touchable";
import { TimeTiles } from "@/src/shared/components/TimeTiles";
import { openDay } from "@/src/shared/navigation";
import { useNow } from "@/src/shared/providers/ClockProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

import { CardTitle } from "./CardTitle";
import { UsualDayButton } from "./UsualDayButton";

const STATUS_TONES = {
  onDuty: "hours",
  atLunch: "neutral",
  done: "hours",
  holiday: "dayOff",
  absent: "dayOff",
} as const;

/** The only part of Home that renders every minute, for its running total. */
export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const now = useNow((moment) => moment);
  const date = findActiveDate(logbook, now);
  const entry = findEntry(logbook.entries, date);
  const status = getDutyStatus(logbook, now);
  const shownDate = entry ? date : findUsualDayDate(logbook, now);
  const title = t(shownDate === now.date ? "common.today" : "home.lastNight");

  if (!entry || status === "notLogged") {
    return (
      <SurfaceCard>
        <CardTitle
          title={title}
          detail={t(
            isWorkday(logbook.schedule, shownDate) ? "home.notLoggedYet" : "dayStatus.restDay",
          )}
        />
        <UsualDayButton date={shownDate} />
      </SurfaceCard>
    );
  }

  const isInProgress = status === "onDuty" || status === "atLunch";
  const minutes = isInProgress
    ? entry.minutes + countOpenSessionMinutes(logbook, now)
    : calculateCreditedMinutes(entry, logbook.settings);
  const statusText = `${t(`home.status.${status}`)} · ${formatDuration(minutes)}`;
  return (
    <SurfaceCard isPadded={false}>
      <Touchable
        aria-label={`${title}, ${statusText}`}
        onPress={() => openDay(date, true)}
        style={styles.content}
      >
        <CardTitle title={title}>
          <StatusPill label={statusText} tone={STATUS_TONES[status]} hasDot={isInProgress} />
        </CardTitle>
        {entry.type === "work" ? (
          <TimeTiles
            shift={entry}
            scheduledShift={isInProgress ? entry.scheduledShift : undefined}
          />
        ) : (
          <AppText color="foregroundMuted" numberOfLines={2}>
            {entry.remark || t("home.dayOffMessage")}
          </AppText>
        )}
      </Touchable>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md, padding: SPACE.lg } });
