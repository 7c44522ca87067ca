import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { isFutureWork } from "@/src/domain/entry";
import { findEntry } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { getReviewReason } from "@/src/domain/review";
import { proposeReviewFix } from "@/src/domain/reviewFix";
import { getEntryScheduledShift } from "@/src/domain/schedule";
import { entryDraftSchema } from "@/src/domain/schemas";
import type { EntryDraft, LocalDate } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { FormContent } from "@/src/shared/components/FormContent";
import { FormTextField } from "@/src/shared/components/FormTextField";
import { Group } from "@/src/shared/components/Group";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { Screen } from "@/src/shared/components/Screen";
import { TopBar } from "@/src/shared/components/TopBar";
import { TotalActionBar } from "@/src/shared/components/TotalActionBar";
import { UnsavedChangesGuard } from "@/src/shared/components/UnsavedChangesGuard";
import { useActiveDate } from "@/src/shared/hooks/useActiveDate";
import { useEditorForm } from "@/src/shared/hooks/useEditorForm";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { EntryTypePicker } from "./EntryTypePicker";
import { WorkShiftFields } from "./WorkShiftFields";
import { calculateDraftHours } from "../helpers/calculateDraftHours";
import { createInitialDraft } from "../helpers/createInitialDraft";

const MARK_DIRTY = { shouldDirty: true };

interface DayEditorProps {
  date: LocalDate;
  /** Opens an entry to review with the suggested times already filled in. */
  startsWithFix: boolean;
}

export function DayEditor({ date, startsWithFix }: DayEditorProps): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const today = useToday();
  const activeDate = useActiveDate();
  const { saveEntries } = useLogbookActions();
  const { formatDate } = useFormatter();
  const { showSuccess } = useFeedback();

  const [savedEntry] = useState(() => findEntry(logbook.entries, date));
  const needsReview =
    savedEntry?.type === "work" && getReviewReason(savedEntry, activeDate) !== null;
  const initialFix = needsReview && startsWithFix ? proposeReviewFix(savedEntry) : null;
  const initialDraft = createInitialDraft(logbook, date, today);
  const { form, guardProps, submitForm, finishWith } = useEditorForm({
    schema: entryDraftSchema.refine((values) => !isFutureWork(values, today), { path: ["type"] }),
    defaultValues: initialFix ? { ...initialDraft, shift: initialFix.shift } : initialDraft,
  });
  const [type, shift, isOvertimeApproved] = useWatch({
    control: form.control,
    name: ["type", "shift", "isOvertimeApproved"],
  });
  const hours = calculateDraftHours({ date, type, shift, isOvertimeApproved, remark: "" }, logbook);
  const total = formatDuration(hours.creditedMinutes);

  function saveDraft(draft: EntryDraft): void {
    showSuccess(t("day.saved", { date: formatDate(date, "long"), total }), saveEntries([draft]));
  }

  return (
    <Screen>
      <TopBar
        exit="close"
        title={t(savedEntry ? "day.editTitle" : "day.logTitle")}
        subtitle={formatDate(date, "full")}
      />
      <FormContent>
        <EntryTypePicker
          type={type}
          isWorkDisabled={date > today}
          onChange={(value) => form.setValue("type", value, MARK_DIRTY)}
        />
        {date > today && (
          <AlertBanner
            tone={type === "work" ? "error" : "neutral"}
            icon="calendar-outline"
            title={t("day.futureTitle")}
            message={t("validation.workInFuture")}
          />
        )}
        {type === "work" ? (
          <WorkShiftFields
            shift={shift}
            scheduledShift={getEntryScheduledShift(logbook, date)}
            needsReview={needsReview}
            initialFix={initialFix}
            onChange={(value) => form.setValue("shift", value, MARK_DIRTY)}
          />
        ) : (
          <AlertBanner
            tone="dayOff"
            icon="remove-circle-outline"
            title={t("day.dayOffTitle")}
            message={savedEntry?.type === "work" ? t("day.timesCleared") : undefined}
          />
        )}
        {hours.isReducedByRule && (
          <MenuSection>
            <ChoiceRow
              role="switch"
              icon="ribbon-outline"
              title={t("day.overtimeApproved")}
              subtitle={t("day.overtimeHint", { worked: formatDuration(hours.workedMinutes) })}
              isChecked={isOvertimeApproved}
              onChange={(value) => form.setValue("isOvertimeApproved", value, MARK_DIRTY)}
            />
          </MenuSection>
        )}
        <Group title={t("day.remark")}>
          <FormTextField
            control={form.control}
            name="remark"
            label={t("day.remark")}
            placeholder={t(`day.remarkPlaceholder.${type}`)}
            isLabelHidden
            multiline
          />
        </Group>
      </FormContent>
      <TotalActionBar
        total={total}
        caption={
          hours.creditedMinutes === hours.workedMinutes
            ? t("day.total")
            : t("day.creditedOf", { worked: formatDuration(hours.workedMinutes) })
        }
      >
        <ActionButton
          label={t("common.save")}
          onPress={() => submitForm((draft) => finishWith(() => saveDraft(draft)))}
        />
      </TotalActionBar>
      <UnsavedChangesGuard {...guardProps} />
    </Screen>
  );
}
