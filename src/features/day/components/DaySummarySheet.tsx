import { router, type Href } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { findEntry } from "@/src/domain/entryLookup";
import type { DayEntry, LocalDate } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { Columns } from "@/src/shared/atoms/Columns";
import { ConfirmDialog } from "@/src/shared/components/ConfirmDialog";
import { ModalSheet } from "@/src/shared/components/ModalSheet";
import { useSheetController } from "@/src/shared/hooks/useSheetController";
import { closeScreen, getFixPath } from "@/src/shared/navigation";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { DayNotes } from "./DayNotes";
import { EntryDetails } from "./EntryDetails";

interface DaySummarySheetProps {
  date: LocalDate;
}

export function DaySummarySheet({ date }: DaySummarySheetProps): ReactNode {
  const { t } = useTranslation();
  const { entries } = useLogbook();
  const { deleteEntries } = useLogbookActions();
  const { formatDate } = useFormatter();
  const { showSuccess, trySave } = useFeedback();
  const sheet = useSheetController(closeScreen);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  // Keeps the content in place while the sheet slides away.
  const [deletedEntry, setDeletedEntry] = useState<DayEntry>();
  const entry = deletedEntry ?? findEntry(entries, date);
  const dateText = formatDate(date, "long");

  function handleNavigate(path: Href): void {
    sheet.closeWith(() => router.replace(path));
  }

  function handleDelete(): void {
    setIsConfirmingDelete(false);
    trySave(() => {
      showSuccess(t("day.deleted", { date: dateText }), deleteEntries([date]));
      setDeletedEntry(entry);
      sheet.dismiss();
    });
  }

  const actions = (
    <Columns>
      {entry && (
        <ActionButton
          kind="destructive"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ActionButton
        icon="create-outline"
        label={t(entry ? "common.edit" : "day.logTitle")}
        onPress={() => handleNavigate(`/day/${date}/edit`)}
      />
    </Columns>
  );

  return (
    <>
      <ModalSheet
        controller={sheet}
        actions={actions}
        title={formatDate(date, "full")}
        subtitle={
          entry
            ? t(`day.kind.${entry.type === "work" ? entry.mode : entry.type}`)
            : t("dayStatus.notLogged")
        }
      >
        {entry && <EntryDetails entry={entry} onFix={() => handleNavigate(getFixPath(date))} />}
        <DayNotes date={date} onNavigate={handleNavigate} />
      </ModalSheet>
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t("day.deleteTitle", { date: dateText })}
          message={t("day.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
