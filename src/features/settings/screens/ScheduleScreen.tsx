import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { applyScheduleToEntries, removeRestDayShifts } from "@/src/domain/schedule";
import { scheduleSchema } from "@/src/domain/schemas";
import type { Schedule } from "@/src/domain/types";
import { takeSnapshot } from "@/src/features/backup/services/snapshots";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { FormContent } from "@/src/shared/components/FormContent";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { ScheduleFields } from "@/src/shared/components/ScheduleFields";
import { Screen } from "@/src/shared/components/Screen";
import { TopBar } from "@/src/shared/components/TopBar";
import { UnsavedChangesGuard } from "@/src/shared/components/UnsavedChangesGuard";
import { useAsyncTask } from "@/src/shared/hooks/useAsyncTask";
import { useEditorForm } from "@/src/shared/hooks/useEditorForm";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useServices } from "@/src/shared/providers/useServices";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { TotalComparison } from "../components/TotalComparison";
import { WeekdayShiftFields } from "../components/WeekdayShiftFields";

const scheduleFormSchema = z.object({ schedule: scheduleSchema, appliesToLoggedDays: z.boolean() });

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const logbook = useLogbook();
  const { saveSchedule } = useLogbookActions();
  const { showError, showSuccess } = useFeedback();
  const { isBusy, runTask } = useAsyncTask();
  const { form, guardProps, submitForm, finishWith } = useEditorForm({
    schema: scheduleFormSchema,
    defaultValues: { schedule: logbook.schedule, appliesToLoggedDays: false },
  });
  const [schedule, appliesToLoggedDays] = useWatch({
    control: form.control,
    name: ["schedule", "appliesToLoggedDays"],
  });

  function handleChange(value: Schedule): void {
    form.setValue("schedule", removeRestDayShifts(value), { shouldDirty: true });
  }

  async function saveForm(values: z.output<typeof scheduleFormSchema>): Promise<void> {
    if (values.appliesToLoggedDays) await takeSnapshot(services, logbook, "schedule");
    finishWith(() => {
      saveSchedule(values.schedule, values);
      showSuccess(t("settings.schedule.saved"));
    });
  }

  function handleSnapshotError(cause: unknown): void {
    showError({ title: t("errors.saveTitle"), message: t("errors.saveMessage"), cause });
  }

  return (
    <Screen>
      <TopBar title={t("settings.schedule.title")} subtitle={t("onboarding.scheduleMessage")} />
      <FormContent>
        <ScheduleFields schedule={schedule} onChange={handleChange} />
        <WeekdayShiftFields schedule={schedule} onChange={handleChange} />
        {logbook.entries.length > 0 && (
          <MenuSection>
            <ChoiceRow
              role="switch"
              title={t("settings.schedule.applyToLogged")}
              subtitle={t("settings.schedule.applyToLoggedHint")}
              isChecked={appliesToLoggedDays}
              onChange={(isOn) => form.setValue("appliesToLoggedDays", isOn, { shouldDirty: true })}
            />
          </MenuSection>
        )}
        {appliesToLoggedDays && (
          <TotalComparison
            proposedLogbook={
              scheduleSchema.safeParse(schedule).success
                ? { ...logbook, entries: applyScheduleToEntries(logbook.entries, schedule) }
                : null
            }
          />
        )}
      </FormContent>
      <BottomActionBar>
        <ActionButton
          label={t("common.save")}
          isBusy={isBusy}
          onPress={() =>
            submitForm((values) => runTask(() => saveForm(values), handleSnapshotError))
          }
        />
      </BottomActionBar>
      <UnsavedChangesGuard {...guardProps} />
    </Screen>
  );
}
