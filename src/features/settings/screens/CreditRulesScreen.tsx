import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MINUTES_PER_HOUR } from "@/src/domain/times";
import type { CreditRules } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { Footnote } from "@/src/shared/atoms/Footnote";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { FormContent } from "@/src/shared/components/FormContent";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { Screen } from "@/src/shared/components/Screen";
import { TextField } from "@/src/shared/components/TextField";
import { TopBar } from "@/src/shared/components/TopBar";
import { UnsavedChangesGuard } from "@/src/shared/components/UnsavedChangesGuard";
import { useEditorForm } from "@/src/shared/hooks/useEditorForm";
import { useFeedback } from "@/src/shared/providers/FeedbackProvider";
import { useLogbook, useLogbookActions } from "@/src/shared/store/useLogbook";

import { TotalComparison } from "../components/TotalComparison";
import { creditFormSchema } from "../helpers/creditFormSchema";

const DEFAULT_CAP_TEXT = "8";

function formatCapText(minutes: number | null): string | null {
  return minutes === null ? null : String(Number((minutes / MINUTES_PER_HOUR).toFixed(2)));
}

export function CreditRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { updateSettings } = useLogbookActions();
  const { showSuccess } = useFeedback();
  const { settings } = logbook;
  const { form, guardProps, submitForm, finishWith } = useEditorForm({
    schema: creditFormSchema,
    defaultValues: {
      countsScheduledHoursOnly: settings.countsScheduledHoursOnly,
      dailyCap: formatCapText(settings.dailyCapMinutes),
    },
  });
  const [countsScheduledHoursOnly, dailyCap] = useWatch({
    control: form.control,
    name: ["countsScheduledHoursOnly", "dailyCap"],
  });
  const proposedRules = creditFormSchema.safeParse({ countsScheduledHoursOnly, dailyCap }).data;

  const setScheduledOnly = (isOn: boolean): void =>
    form.setValue("countsScheduledHoursOnly", isOn, { shouldDirty: true });
  const setDailyCap = (text: string | null): void =>
    form.setValue("dailyCap", text, { shouldDirty: true });

  function saveRules(rules: CreditRules): void {
    updateSettings(rules);
    showSuccess(t("settings.credit.saved"));
  }

  return (
    <Screen>
      <TopBar title={t("settings.credit.title")} subtitle={t("settings.credit.subtitle")} />
      <FormContent>
        <View role="radiogroup" aria-label={t("settings.credit.title")}>
          <MenuSection>
            <ChoiceRow
              role="radio"
              title={t("settings.credit.everyMinute")}
              subtitle={t("settings.credit.everyMinuteHint")}
              isChecked={!countsScheduledHoursOnly}
              onChange={() => setScheduledOnly(false)}
            />
            <ChoiceRow
              role="radio"
              title={t("settings.credit.scheduledOnly")}
              subtitle={t("settings.credit.scheduledOnlyHint")}
              isChecked={countsScheduledHoursOnly}
              onChange={() => setScheduledOnly(true)}
            />
          </MenuSection>
        </View>
        <MenuSection>
          <ChoiceRow
            role="switch"
            title={t("settings.credit.cap")}
            subtitle={t("settings.credit.capHint")}
            isChecked={dailyCap !== null}
            onChange={(isOn) => setDailyCap(isOn ? DEFAULT_CAP_TEXT : null)}
          />
        </MenuSection>
        {dailyCap !== null && (
          <TextField
            label={t("settings.credit.capField")}
            value={dailyCap}
            errorText={proposedRules ? undefined : t("validation.dailyCapInvalid")}
            unit={t("common.hoursUnit")}
            inputMode="decimal"
            returnKeyType="done"
            onChangeText={setDailyCap}
          />
        )}
        <Footnote text={t("settings.credit.overtimeNote")} />
        <TotalComparison
          proposedLogbook={
            proposedRules ? { ...logbook, settings: { ...settings, ...proposedRules } } : null
          }
        />
      </FormContent>
      <BottomActionBar>
        <ActionButton
          label={t("common.save")}
          onPress={() => submitForm((rules) => finishWith(() => saveRules(rules)))}
        />
      </BottomActionBar>
      <UnsavedChangesGuard {...guardProps} />
    </Screen>
  );
}
