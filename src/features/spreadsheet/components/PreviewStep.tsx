import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import type { ColumnMapping } from "@/src/domain/spreadsheet/columnMapping";
import {
  planDay,
  planImport,
  type ImportOutcome,
  type LoggedDateAction,
} from "@/src/domain/spreadsheet/planImport";
import { readDays } from "@/src/domain/spreadsheet/readDays";
import type { Sheet } from "@/src/domain/spreadsheet/readSheet";
import type { LocalDate } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { TotalActionBar } from "@/src/shared/components/TotalActionBar";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { PreviewList } from "./PreviewList";
import { PreviewSummary } from "./PreviewSummary";

interface PreviewStepProps {
  sheet: Sheet;
  mapping: ColumnMapping;
  /** One for each row of the sheet. */
  dates: (LocalDate | null)[];
  isBusy: boolean;
  onImport: (outcome: ImportOutcome) => void;
}

export function PreviewStep({
  sheet,
  mapping,
  dates,
  isBusy,
  onImport,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const today = useToday();
  const [loggedDateAction, setLoggedDateAction] = useState<LoggedDateAction>("keep");

  const { days, unreadableRows, skippedRows } = readDays(sheet, { mapping, dates, today });
  const plannedDays = days.map((day) => planDay(day, mapping, logbook));
  const newDays = plannedDays.filter(({ loggedEntry }) => !loggedEntry);
  const loggedDays = plannedDays.filter(({ loggedEntry }) => loggedEntry);
  const markedDays = plannedDays.filter(
    ({ marks, differingSheetMinutes }) => marks.length > 0 || differingSheetMinutes !== null,
  );
  const outcome = planImport(plannedDays, logbook, loggedDateAction);
  const count = outcome.drafts.length;

  return (
    <>
      <PreviewList
        sections={[
          { key: "unreadable", data: unreadableRows },
          { key: "new", data: newDays },
          { key: loggedDateAction, data: loggedDays },
          { key: "skipped", data: skippedRows.map((row) => ({ row })) },
        ]}
        header={
          <PreviewSummary
            outcome={outcome}
            newCount={newDays.length}
            loggedCount={loggedDays.length}
            unreadableCount={unreadableRows.length}
            markedCount={markedDays.length}
            loggedDateAction={loggedDateAction}
            onLoggedDateActionChange={setLoggedDateAction}
          />
        }
      />
      <TotalActionBar
        caption={t("common.dayCount", { count })}
        total={formatDuration(outcome.importedMinutes)}
      >
        <ActionButton
          label={t("spreadsheet.import.confirm")}
          isDisabled={count === 0 || outcome.isOverEntryLimit}
          isBusy={isBusy}
          onPress={() => onImport(outcome)}
        />
      </TotalActionBar>
    </>
  );
}
