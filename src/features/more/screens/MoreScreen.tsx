import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { PinnedContent } from "@/src/shared/components/PinnedContent";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TabTitleBar } from "@/src/shared/components/TabTitleBar";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { AboutFooter } from "../components/AboutFooter";
import { BackupPrompt } from "../components/BackupPrompt";
import { ProfileCard } from "../components/ProfileCard";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries } = useLogbook();
  return (
    <Screen>
      <TabTitleBar title={t("tabs.more")} />
      <PinnedContent>
        <ProfileCard />
      </PinnedContent>
      <ScrollContent>
        <MenuSection title={t("more.records")}>
          <MenuRow
            icon="list-outline"
            title={t("logs.title")}
            subtitle={t("more.savedDays", { count: entries.length })}
            onPress={() => router.navigate("/logs")}
          />
          <MenuRow
            icon="document-attach-outline"
            title={t("report.title")}
            subtitle={t("more.reportHint")}
            onPress={() => router.navigate("/report")}
          />
        </MenuSection>
        <MenuSection title={t("more.app")}>
          <MenuRow
            icon="settings-outline"
            title={t("settings.title")}
            subtitle={t("more.settingsHint")}
            onPress={() => router.navigate("/settings")}
          />
        </MenuSection>
        <BackupPrompt />
        <AboutFooter />
      </ScrollContent>
    </Screen>
  );
}
