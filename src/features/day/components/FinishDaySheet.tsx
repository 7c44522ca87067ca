import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DayProposal } from "@/src/domain/dayProposal";
import { toEntryDraft } from "@/src/domain/entry";
import { formatDuration } from "@/src/domain/formatFigures";
import type { DayEntry, Shift } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { AppText } from "@/src/shared/atoms/AppText";
import { Columns } from "@/src/shared/atoms/Columns";
import { SplitRow } from "@/src/shared/atoms/SplitRow";
import { ModalSheet } from "@/src/shared/components/ModalSheet";
import { TimeTiles } from "@/src/shared/components/TimeTiles";
import { useSheetController } from "@/src/shared/hooks/useSheetController";
import { closeScreen } from "@/src/shared/navigation";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { calculateDraftHours } from "../helpers/calculateDraftHours";

interface FinishDaySheetProps {
  entry: DayEntry;
  proposal: DayProposal;
}

export function FinishDaySheet({ entry, proposal }: FinishDaySheetProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { saveEntries } = useLogbookActions();
  const { showSuccess, trySave } = useFeedback();
  const { formatDate } = useFormatter();
  const sheet = useSheetController(closeScreen);
  const { suggestedFields, shiftWithoutBreak } = proposal;
  const variant = suggestedFields.length > 0 ? "withLunch" : "afternoonOnly";

  function formatTotal(shift: Shift): string {
    return formatDuration(
      calculateDraftHours({ ...toEntryDraft(entry), shift }, logbook).creditedMinutes,
    );
  }

  function handleSave(shift: Shift): void {
    const confirmation = t("day.saved", {
      date: formatDate(entry.date, "long"),
      total: formatTotal(shift),
    });
    trySave(() => {
      showSuccess(confirmation, saveEntries([{ ...toEntryDraft(entry), shift }]));
      sheet.dismiss();
    });
  }

  return (
    <ModalSheet
      controller={sheet}
      title={t("day.finish.title")}
      subtitle={t(`day.finish.message.${variant}`)}
    >
      <TimeTiles shift={proposal.shift} suggestedFields={suggestedFields} />
      <SplitRow>
        <AppText color="foregroundMuted">{t(`day.finish.total.${variant}`)}</AppText>
        <AppText variant="statValue" isTabular>
          {formatTotal(proposal.shift)}
        </AppText>
      </SplitRow>
      <ActionButton label={t("day.finish.save")} onPress={() => handleSave(proposal.shift)} />
      <Columns>
        {shiftWithoutBreak && (
          <ActionButton
            kind="outlined"
            label={t("day.finish.noBreak")}
            onPress={() => handleSave(shiftWithoutBreak)}
          />
        )}
        <ActionButton
          kind="outlined"
          label={t("day.finish.stillWorking")}
          onPress={sheet.dismiss}
        />
      </Columns>
    </ModalSheet>
  );
}
