import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ColumnMapping } from "@/src/domain/spreadsheet/columnMapping";
import {
  inspectDateColumn,
  needsAnswer,
  readDateColumn,
} from "@/src/domain/spreadsheet/inspectDateColumn";
import type { DateAnswers } from "@/src/domain/spreadsheet/resolveDates";
import { suggestMapping } from "@/src/domain/spreadsheet/suggestMapping";
import { Screen } from "@/src/shared/components/Screen";
import { TopBar } from "@/src/shared/components/TopBar";
import { useBackButton } from "@/src/shared/hooks/useBackButton";

import { ColumnsStep } from "./ColumnsStep";
import { DatesStep } from "./DatesStep";
import { PreviewStep } from "./PreviewStep";
import { useImportDrafts } from "../hooks/useImportDrafts";
import type { PickedSheet } from "../hooks/usePickSheet";

type ImportStep = "columns" | "dates" | "preview";

interface ImportFlowProps extends PickedSheet {
  onCancel: () => void;
  onImported: () => void;
}

/** The steps from a picked sheet to the import. The dates step appears only if it has a question. */
export function ImportFlow({ fileName, sheet, onCancel, onImported }: ImportFlowProps): ReactNode {
  const { t } = useTranslation();
  const { isBusy, importDrafts } = useImportDrafts(onImported);
  const [stepIndex, setStepIndex] = useState(0);
  const [mapping, setMapping] = useState(() => suggestMapping(sheet));
  const [answers, setAnswers] = useState<DateAnswers>({});

  const dateColumn = inspectDateColumn(sheet, mapping);
  const steps: ImportStep[] = needsAnswer(dateColumn, {})
    ? ["columns", "dates", "preview"]
    : ["columns", "preview"];
  const step = steps[stepIndex] ?? "preview";

  function handleBack(): void {
    // Leaving would look like a cancellation, and a running import cannot be cancelled.
    if (isBusy) return;
    if (stepIndex === 0) onCancel();
    else setStepIndex(stepIndex - 1);
  }

  function handleContinue(): void {
    setStepIndex(stepIndex + 1);
  }

  function handleMappingChange(newMapping: ColumnMapping): void {
    if (newMapping.date !== mapping.date) setAnswers({});
    setMapping(newMapping);
  }

  useBackButton(handleBack, useIsFocused());

  return (
    <Screen>
      <TopBar
        title={t(`spreadsheet.${step}.title`)}
        subtitle={t("spreadsheet.import.step", {
          stepNumber: stepIndex + 1,
          stepCount: steps.length,
        })}
        onExit={handleBack}
      />
      {step === "columns" && (
        <ColumnsStep
          fileName={fileName}
          sheet={sheet}
          mapping={mapping}
          onChange={handleMappingChange}
          onContinue={handleContinue}
        />
      )}
      {step === "dates" && (
        <DatesStep
          column={dateColumn}
          answers={answers}
          onChange={setAnswers}
          onContinue={handleContinue}
        />
      )}
      {step === "preview" && (
        <PreviewStep
          sheet={sheet}
          mapping={mapping}
          dates={readDateColumn(dateColumn, answers)}
          isBusy={isBusy}
          onImport={importDrafts}
        />
      )}
    </Screen>
  );
}
