import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { sliceEntries } from "@/src/domain/entryLookup";
import { localDateSchema } from "@/src/domain/schemas";
import { EmptyView } from "@/src/shared/components/EmptyView";
import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { PdfPreview } from "../components/PdfPreview";

const rangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to);

export function PreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, settings } = useLogbook();
  const range = rangeSchema.safeParse(useLocalSearchParams()).data;
  if (!range) return <NotFoundScreen />;

  const styleName = t(`report.style.${settings.reportStyle}.name`);
  const paperName = t(`report.paper.${settings.paperSize}.name`);
  return (
    <Screen>
      <TopBar title={t("report.preview")} subtitle={`${styleName} · ${paperName}`} />
      {sliceEntries(entries, range).length > 0 ? (
        <PdfPreview key={`${range.from}/${range.to}`} range={range} />
      ) : (
        <ScrollContent>
          <EmptyView
            subject="calendar"
            icon="search"
            tone="warning"
            title={t("report.emptyRange.title")}
            message={t("report.emptyRange.message")}
            action={{
              label: t("report.emptyRange.action"),
              onPress: () => router.dismissTo("/report"),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
