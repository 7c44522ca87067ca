import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DateRange } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";

import { useExportReport } from "../hooks/useExportReport";

interface ReportActionsProps {
  range: DateRange;
  /** Null while there is nothing to export, which disables every button. */
  getPdfUri: (() => Promise<string>) | null;
  /** Adds Preview as the main action. Without it, Share is the main action. */
  onPreview?: () => void;
}

export function ReportActions({ range, getPdfUri, onPreview }: ReportActionsProps): ReactNode {
  const { t } = useTranslation();
  const { runningAction, exportReport } = useExportReport(range);
  return (
    <BottomActionBar>
      <ButtonRow>
        <ActionButton
          kind="outlined"
          grow={1}
          icon="download-outline"
          label={t("common.save")}
          isBusy={runningAction === "save"}
          isDisabled={!getPdfUri || runningAction === "share"}
          onPress={() => getPdfUri && exportReport("save", getPdfUri)}
        />
        <ActionButton
          kind={onPreview ? "outlined" : "primary"}
          grow={1}
          icon="share-outline"
          label={t("common.share")}
          isBusy={runningAction === "share"}
          isDisabled={!getPdfUri || runningAction === "save"}
          onPress={() => getPdfUri && exportReport("share", getPdfUri)}
        />
        {onPreview && (
          <ActionButton
            grow={4}
            label={t("report.preview")}
            isDisabled={!getPdfUri || runningAction !== null}
            onPress={onPreview}
          />
        )}
      </ButtonRow>
    </BottomActionBar>
  );
}
