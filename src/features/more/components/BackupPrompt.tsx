import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countDaysSinceBackup, isBackupDue } from "@/src/domain/backup/backupPrompt";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

export function BackupPrompt(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const today = useToday();
  if (!isBackupDue(logbook, today)) return null;

  const dayCount = countDaysSinceBackup(logbook.settings, today);
  return (
    <AlertBanner
      icon="archive"
      title={dayCount === null ? t("backup.never") : t("more.backupAge", { dayCount })}
      message={t("more.backupHint")}
      action={{ label: t("backup.title"), onPress: () => router.navigate("/backup") }}
    />
  );
}
