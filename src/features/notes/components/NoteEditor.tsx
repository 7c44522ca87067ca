import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { noteDraftSchema } from "@/src/domain/schemas";
import { NOTE_CATEGORIES, type LocalDate, type Note, type NoteDraft } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { ConfirmDialog } from "@/src/shared/components/ConfirmDialog";
import { DateField } from "@/src/shared/components/DateField";
import { FormContent } from "@/src/shared/components/FormContent";
import { FormTextField } from "@/src/shared/components/FormTextField";
import { Screen } from "@/src/shared/components/Screen";
import { SegmentedPicker } from "@/src/shared/components/SegmentedPicker";
import { TopBar } from "@/src/shared/components/TopBar";
import { UnsavedChangesGuard } from "@/src/shared/components/UnsavedChangesGuard";
import { useEditorForm } from "@/src/shared/hooks/useEditorForm";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useLogbookActions } from "@/src/shared/store/useLogbook";

interface NoteEditorProps {
  note: Note | undefined;
  /** The date of the Day Summary that opened the editor, and that it returns to. */
  summaryDate: LocalDate | undefined;
}

export function NoteEditor({ note, summaryDate }: NoteEditorProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { saveNote, deleteNote } = useLogbookActions();
  const { showSuccess } = useFeedback();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { form, guardProps, submitForm, finishWith } = useEditorForm({
    schema: noteDraftSchema,
    defaultValues: note ?? { date: summaryDate ?? today, category: "task", body: "" },
  });
  const [category, date] = useWatch({ control: form.control, name: ["category", "date"] });
  const returnToSummary = summaryDate
    ? () => router.replace(`/day/${summaryDate}?after=note`)
    : undefined;

  function saveDraft(draft: NoteDraft): void {
    saveNote(draft, note);
    showSuccess(t("notes.saved"));
  }

  function handleDelete(savedNote: Note): void {
    setIsConfirmingDelete(false);
    finishWith(() => showSuccess(t("notes.deleted"), deleteNote(savedNote)));
  }

  return (
    <Screen>
      <TopBar
        exit="close"
        title={t(note ? "notes.editTitle" : "notes.newTitle")}
        onExit={returnToSummary}
      >
        {note && (
          <IconButton
            icon="trash-outline"
            label={t("notes.delete")}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </TopBar>
      <FormContent>
        <SegmentedPicker
          label={t("notes.category")}
          options={NOTE_CATEGORIES.map((value) => ({ value, label: t(`noteCategory.${value}`) }))}
          value={category}
          onChange={(value) => form.setValue("category", value, { shouldDirty: true })}
        />
        <FormTextField
          control={form.control}
          name="body"
          label={t("notes.body")}
          placeholder={t(`notes.placeholder.${category}`)}
          autoFocus={!note}
          multiline
        />
        <DateField
          label={t("notes.date")}
          value={date}
          onChange={(value) => form.setValue("date", value, { shouldDirty: true })}
        />
      </FormContent>
      <BottomActionBar>
        <ActionButton
          label={t("common.save")}
          onPress={() => submitForm((draft) => finishWith(() => saveDraft(draft)))}
        />
      </BottomActionBar>
      <UnsavedChangesGuard {...guardProps} onFinished={returnToSummary} />
      {note && isConfirmingDelete && (
        <ConfirmDialog
          title={t("notes.deleteTitle")}
          message={t("notes.deleteMessage")}
          confirmLabel={t("common.delete")}
          onCancel={() => setIsConfirmingDelete(false)}
          onConfirm={() => handleDelete(note)}
        />
      )}
    </Screen>
  );
}
