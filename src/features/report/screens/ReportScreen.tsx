import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyView } from "@/src/shared/components/EmptyView";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useOpenTodayEditor } from "@/src/shared/hooks/useOpenTodayEditor";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { ReportOptions } from "../components/ReportOptions";

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const openTodayEditor = useOpenTodayEditor();
  const hasEntries = useLogbook().entries.length > 0;
  return (
    <Screen>
      <TopBar title={t("report.title")} />
      {hasEntries ? (
        <ReportOptions />
      ) : (
        <ScrollContent>
          <EmptyView
            subject="table"
            icon="document-text"
            title={t("report.noLogs.title")}
            message={t("report.noLogs.message")}
            action={{ label: t("report.noLogs.action"), onPress: openTodayEditor }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
