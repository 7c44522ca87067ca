import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

import { profileFormSchema } from "@/src/domain/schemas";
import type { Profile } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { DateField } from "@/src/shared/components/DateField";
import { ExpandableSection } from "@/src/shared/components/ExpandableSection";
import { FormContent } from "@/src/shared/components/FormContent";
import { FormTextField } from "@/src/shared/components/FormTextField";
import { Group } from "@/src/shared/components/Group";
import { Screen } from "@/src/shared/components/Screen";
import { TopBar } from "@/src/shared/components/TopBar";
import { UnsavedChangesGuard } from "@/src/shared/components/UnsavedChangesGuard";
import { useEditorForm } from "@/src/shared/hooks/useEditorForm";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

type TextFieldName = Exclude<keyof z.input<typeof profileFormSchema>, "deadlineDate">;

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useLogbook();
  const { updateProfile } = useLogbookActions();
  const { showSuccess } = useFeedback();
  const { form, guardProps, submitForm, finishWith } = useEditorForm({
    schema: profileFormSchema,
    defaultValues: {
      ...profile,
      requiredHours: String(profile.requiredHours),
      priorHours: profile.priorHours > 0 ? String(profile.priorHours) : "",
    },
  });
  const deadlineDate = useWatch({ control: form.control, name: "deadlineDate" });
  const { errors } = useFormState({ control: form.control });
  const hoursInputProps = {
    unit: t("common.hoursUnit"),
    inputMode: "decimal",
    returnKeyType: "done",
  } as const;

  function saveProfile(fields: Partial<Profile>): void {
    updateProfile(fields);
    showSuccess(t("profile.saved"));
  }

  function renderNameField(name: TextFieldName, nextName: TextFieldName): ReactNode {
    return (
      <FormTextField
        control={form.control}
        name={name}
        label={t(`profile.field.${name}`)}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(nextName)}
      />
    );
  }

  return (
    <Screen>
      <TopBar title={t("profile.title")} subtitle={t("profile.subtitle")} />
      <FormContent>
        <Group title={t("profile.group.trainee")}>
          {renderNameField("name", "school")}
          {renderNameField("school", "course")}
          {renderNameField("course", "company")}
        </Group>
        <Group title={t("profile.group.company")}>
          {renderNameField("company", "supervisorName")}
          {renderNameField("supervisorName", "supervisorPosition")}
          {renderNameField("supervisorPosition", "requiredHours")}
        </Group>
        <Group title={t("profile.group.target")}>
          <FormTextField
            control={form.control}
            name="requiredHours"
            label={t("profile.field.requiredHours")}
            {...hoursInputProps}
          />
          <ExpandableSection
            title={t("profile.moreOptions")}
            hasError={errors.priorHours !== undefined}
            isInUse={profile.priorHours > 0 || profile.deadlineDate !== null}
          >
            <FormTextField
              control={form.control}
              name="priorHours"
              label={t("profile.field.priorHours")}
              hint={t("profile.priorHoursHint")}
              placeholder="0"
              {...hoursInputProps}
            />
            <DateField
              label={t("profile.field.deadlineDate")}
              hint={t("profile.deadlineHint")}
              value={deadlineDate}
              onChange={(date) => form.setValue("deadlineDate", date, { shouldDirty: true })}
              onClear={() => form.setValue("deadlineDate", null, { shouldDirty: true })}
            />
          </ExpandableSection>
        </Group>
      </FormContent>
      <BottomActionBar>
        <ActionButton
          label={t("common.save")}
          onPress={() => submitForm((fields) => finishWith(() => saveProfile(fields)))}
        />
      </BottomActionBar>
      <UnsavedChangesGuard {...guardProps} />
    </Screen>
  );
}
