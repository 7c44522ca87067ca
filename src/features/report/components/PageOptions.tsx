import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PAPER_SIZES } from "@/src/domain/types";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { OptionSheet } from "@/src/shared/components/OptionSheet";
import { RowLayout } from "@/src/shared/components/RowLayout";
import { useSaveSettings } from "@/src/shared/hooks/useSaveSettings";
import { useLogbook } from "@/src/shared/store/useLogbook";

export function PageOptions(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useLogbook();
  const saveSettings = useSaveSettings();
  const [isPaperSheetOpen, setIsPaperSheetOpen] = useState(false);

  return (
    <>
      <MenuSection title={t("report.group.page")}>
        <MenuRow
          title={t("report.paperSize")}
          value={t(`report.paper.${settings.paperSize}.name`)}
          onPress={() => setIsPaperSheetOpen(true)}
        />
        {settings.reportStyle === "form48" ? (
          <RowLayout
            title={t("report.signatureLines")}
            subtitle={t("report.form48SignatureHint")}
          />
        ) : (
          <ChoiceRow
            role="switch"
            title={t("report.signatureLines")}
            subtitle={t("report.signatureLinesHint")}
            isChecked={settings.hasSignatureLines}
            onChange={(hasSignatureLines) => saveSettings({ hasSignatureLines })}
          />
        )}
      </MenuSection>
      {isPaperSheetOpen && (
        <OptionSheet
          title={t("report.paperSize")}
          options={PAPER_SIZES.map((value) => ({
            value,
            label: t(`report.paper.${value}.name`),
            description: t(`report.paper.${value}.description`),
          }))}
          value={settings.paperSize}
          onChange={(paperSize) => saveSettings({ paperSize })}
          onClosed={() => setIsPaperSheetOpen(false)}
        />
      )}
    </>
  );
}
