import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useLastBackupText } from "@/src/shared/hooks/useLastBackupText";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { AppearanceSection } from "../components/AppearanceSection";
import { ReminderSection } from "../components/ReminderSection";
import { formatWorkdays } from "../helpers/formatWorkdays";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, schedule, settings } = useLogbook();
  const formatter = useFormatter();
  const { showMessage } = useFeedback();
  const lastBackupText = useLastBackupText();
  const creditRuleTexts = [
    settings.countsScheduledHoursOnly && t("settings.credit.scheduledOnly"),
    settings.dailyCapMinutes !== null &&
      t("settings.credit.capSummary", { cap: formatDuration(settings.dailyCapMinutes) }),
  ].filter(Boolean);

  function handleReset(): void {
    // Resetting nothing would only push a useful automatic copy out of the last three.
    if (entries.length === 0) showMessage(t("settings.nothingToReset"));
    else router.navigate("/reset");
  }

  return (
    <Screen>
      <TopBar title={t("settings.title")} />
      <ScrollContent>
        <MenuSection title={t("settings.training")}>
          <MenuRow
            icon="time-outline"
            title={t("settings.schedule.title")}
            subtitle={`${formatWorkdays(schedule.workdays, formatter)} · ${formatter.formatShiftSpan(schedule)}`}
            onPress={() => router.navigate("/settings/schedule")}
          />
          <MenuRow
            icon="calculator-outline"
            title={t("settings.credit.title")}
            subtitle={creditRuleTexts.join(" · ") || t("settings.credit.everyMinute")}
            onPress={() => router.navigate("/settings/hours")}
          />
        </MenuSection>
        <ReminderSection />
        <AppearanceSection />
        <MenuSection title={t("settings.data")}>
          <MenuRow
            icon="archive-outline"
            title={t("backup.title")}
            subtitle={lastBackupText}
            onPress={() => router.navigate("/backup")}
          />
          <MenuRow
            icon="refresh-outline"
            title={t("backup.restore.title")}
            subtitle={t("settings.restoreHint")}
            onPress={() => router.navigate("/restore")}
          />
          <MenuRow
            icon="grid-outline"
            title={t("spreadsheet.title")}
            subtitle={t("settings.spreadsheetHint")}
            onPress={() => router.navigate("/spreadsheet")}
          />
          <MenuRow
            icon="trash-outline"
            tone="error"
            title={t("backup.reset.title")}
            onPress={handleReset}
          />
        </MenuSection>
      </ScrollContent>
    </Screen>
  );
}
