import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";

import { ExportCard } from "../components/ExportCard";
import { ImportCard } from "../components/ImportCard";
import { ImportFlow } from "../components/ImportFlow";
import type { PickedSheet } from "../hooks/usePickSheet";

export function SpreadsheetScreen(): ReactNode {
  const { t } = useTranslation();
  const [pickedSheet, setPickedSheet] = useState<PickedSheet | null>(null);

  function handleImported(): void {
    setPickedSheet(null);
    router.dismissTo("/");
  }

  if (pickedSheet) {
    return (
      <ImportFlow
        {...pickedSheet}
        onCancel={() => setPickedSheet(null)}
        onImported={handleImported}
      />
    );
  }
  return (
    <Screen>
      <TopBar title={t("spreadsheet.title")} subtitle={t("spreadsheet.subtitle")} />
      <ScrollContent>
        <ImportCard onPicked={setPickedSheet} />
        <ExportCard />
      </ScrollContent>
    </Screen>
  );
}
