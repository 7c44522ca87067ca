import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Backup } from "@/src/domain/backup/parseBackup";
import { toLocalMoment } from "@/src/domain/dates";
import { findEntry } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { calculateProgress } from "@/src/domain/totals";
import type { Logbook } from "@/src/domain/types";
import { AppText } from "@/src/shared/atoms/AppText";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { SPACE } from "@/src/shared/theme/tokens";

const COMPARED_VALUES = [
  { key: "name", getText: ({ profile }: Logbook) => profile.name },
  { key: "days", getText: ({ entries }: Logbook) => String(entries.length) },
  {
    key: "hours",
    getText: (logbook: Logbook) => formatDuration(calculateProgress(logbook).loggedMinutes),
  },
  { key: "notes", getText: ({ notes }: Logbook) => String(notes.length) },
] as const;

interface BackupComparisonProps {
  backup: Backup;
  currentLogbook: Logbook | null;
}

export function BackupComparison({ backup, currentLogbook }: BackupComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { date, time } = toLocalMoment(backup.exportedAt);
  const columns = [
    { title: t("backup.compare.backup"), logbook: backup.logbook },
    ...(currentLogbook ? [{ title: t("backup.compare.phone"), logbook: currentLogbook }] : []),
  ];
  const lostEntries =
    currentLogbook?.entries.filter((entry) => !findEntry(backup.logbook.entries, entry.date)) ?? [];

  return (
    <>
      <SurfaceCard style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.labelCell} />
          {columns.map(({ title }) => (
            <AppText
              key={title}
              variant="caption"
              color="foregroundMuted"
              isScaleCapped
              style={styles.valueCell}
            >
              {title}
            </AppText>
          ))}
        </View>
        {COMPARED_VALUES.map(({ key, getText }) => {
          const label = t(`backup.compare.${key}`);
          const spokenValues = columns.map(({ title, logbook }) => `${title}: ${getText(logbook)}`);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={[label, ...spokenValues].join(", ")}
              style={styles.row}
            >
              <AppText
                variant="caption"
                color="foregroundMuted"
                isScaleCapped
                style={styles.labelCell}
              >
                {label}
              </AppText>
              {columns.map(({ title, logbook }) => (
                <AppText
                  key={title}
                  variant="label"
                  numberOfLines={3}
                  isScaleCapped
                  style={styles.valueCell}
                >
                  {getText(logbook)}
                </AppText>
              ))}
            </View>
          );
        })}
      </SurfaceCard>
      <Footnote
        text={t("backup.compare.exported", {
          date: formatDate(date, "longWithYear"),
          time: formatTime(time),
        })}
      />
      {lostEntries.length > 0 && (
        <AlertBanner title={t("backup.compare.lostDays", { count: lostEntries.length })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACE.sm, padding: SPACE.md },
  row: { flexDirection: "row", gap: SPACE.sm },
  labelCell: { flex: 3 },
  valueCell: { flex: 5 },
});
