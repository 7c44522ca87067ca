import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import { calculateSessionMinutes, SESSION_FIELDS } from "@/src/domain/shift";
import type { WorkEntry } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { RowLayout } from "@/src/shared/components/RowLayout";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";

const SESSION_ICONS = {
  morning: "sunny-outline",
  afternoon: "partly-sunny-outline",
  shift: "time-outline",
} as const;

interface SessionListProps {
  entry: WorkEntry;
}

export function SessionList({ entry }: SessionListProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const recordedSessions = SESSION_FIELDS[entry.mode].filter(
    ({ inField, outField }) => entry[inField] !== null || entry[outField] !== null,
  );
  const qualifiers = [
    entry.endsNextDay && t("shift.endsNextDay"),
    entry.breakMinutes > 0 &&
      t("day.breakLength", { duration: formatDuration(entry.breakMinutes) }),
  ].filter(Boolean);

  return (
    <MenuSection>
      {recordedSessions.map((session) => (
        <RowLayout
          key={session.name}
          icon={entry.endsNextDay ? "moon-outline" : SESSION_ICONS[session.name]}
          title={[entry[session.inField], entry[session.outField]]
            .map((time) => (time ? formatTime(time) : "?"))
            .join(" – ")}
          subtitle={[t(`shift.session.${session.name}`), ...qualifiers].join(" · ")}
        >
          <AppText weight="semibold" isScaleCapped isTabular>
            {formatDuration(calculateSessionMinutes(entry, session))}
          </AppText>
        </RowLayout>
      ))}
    </MenuSection>
  );
}
