import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { sliceEntries } from "@/src/domain/entryLookup";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { Group } from "@/src/shared/components/Group";
import { ReviewBanner } from "@/src/shared/components/ReviewBanner";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { useSaveSettings } from "@/src/shared/hooks/useSaveSettings";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { BlankProfileBanner } from "./BlankProfileBanner";
import { PageOptions } from "./PageOptions";
import { RangePicker } from "./RangePicker";
import { ReportActions } from "./ReportActions";
import { StylePicker } from "./StylePicker";
import { usePrintReport } from "../hooks/usePrintReport";
import { useReportRange } from "../hooks/useReportRange";

export function ReportOptions(): ReactNode {
  const { t } = useTranslation();
  const { entries, settings } = useLogbook();
  const saveSettings = useSaveSettings();
  const selection = useReportRange();
  const { range } = selection;
  const printReport = usePrintReport(range);
  const rangeEntries = sliceEntries(entries, range);

  return (
    <>
      <ScrollContent>
        <BlankProfileBanner />
        <Group title={t("report.group.style")}>
          <StylePicker
            value={settings.reportStyle}
            onChange={(reportStyle) => saveSettings({ reportStyle })}
          />
          {settings.reportStyle === "journal" && <Footnote text={t("report.journalHint")} />}
        </Group>
        <Group title={t("report.group.dates")}>
          <RangePicker selection={selection} entries={rangeEntries} />
          <ReviewBanner entries={rangeEntries} />
        </Group>
        <PageOptions />
      </ScrollContent>
      <ReportActions
        range={range}
        getPdfUri={rangeEntries.length > 0 ? printReport : null}
        onPreview={() => router.navigate(`/report/preview?from=${range.from}&to=${range.to}`)}
      />
    </>
  );
}
