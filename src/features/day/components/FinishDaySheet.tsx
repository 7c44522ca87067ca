import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DayProposal } from "@/src/domain/dayProposal";
import { toEntryDraft } from "@/src/domain/entry";
import { findEntry } from "@/src/domain/entryLookup";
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

// The buttons open over Quick Log, where the second press of a double tap would confirm unseen.
const PRESS_DELAY_MS = 600;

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

  const [acceptsPresses, setAcceptsPresses] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setAcceptsPresses(true), PRESS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // A save or an Undo changes the entry, and either one answers the question.
  const hasEntryChanged = findEntry(logbook.entries, entry.date) !== entry;
  const dismissSheet = useEffectEvent(sheet.dismiss);
  useEffect(() => {
    if (hasEntryChanged) dismissSheet();
  }, [hasEntryChanged]);

  function formatTotal(shift: Shift): string {
    return formatDuration(
      calculateDraftHours({ ...toEntryDraft(entry), shift }, logbook).creditedMinutes,
    );
  }

  function handleSave(shift: Shift): void {
    if (!acceptsPresses || hasEntryChanged) return;
    const confirmation = t("day.saved", {
      date: formatDate(entry.date, "long"),
      total: formatTotal(shift),
    });
    trySave(() => showSuccess(confirmation, saveEntries([{ ...toEntryDraft(entry), shift }])));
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
