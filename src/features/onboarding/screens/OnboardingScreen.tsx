import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { DEFAULT_SCHEDULE } from "@/src/domain/defaults";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { BottomActionBar } from "@/src/shared/components/BottomActionBar";
import { FormContent } from "@/src/shared/components/FormContent";
import { Screen } from "@/src/shared/components/Screen";
import { useBackButton } from "@/src/shared/hooks/useBackButton";
import { useEditorForm } from "@/src/shared/hooks/useEditorForm";
import { useLogbookActions } from "@/src/shared/store/useLogbook";

import { ScheduleStep } from "../components/ScheduleStep";
import { StepIndicator } from "../components/StepIndicator";
import { TraineeStep } from "../components/TraineeStep";
import { onboardingSchema } from "../helpers/onboardingSchema";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { completeOnboarding } = useLogbookActions();
  const { form, submitForm, finishWith } = useEditorForm({
    schema: onboardingSchema,
    defaultValues: { name: "", requiredHours: "", schedule: DEFAULT_SCHEDULE },
  });
  const [step, setStep] = useState<1 | 2>(1);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  useBackButton(() => setStep(1), step === 2);

  function handleContinue(): void {
    void form.trigger(["name", "requiredHours"], { shouldFocus: true }).then((isValid) => {
      if (isValid) setStep(2);
    });
  }

  function handleStart(): void {
    submitForm(({ schedule, ...trainee }) =>
      finishWith(() => completeOnboarding(trainee, schedule)),
    );
  }

  return (
    <Screen>
      <StepIndicator step={step} stepCount={2} />
      <FormContent key={step}>
        {step === 1 ? (
          <TraineeStep form={form} onSubmit={handleContinue} />
        ) : (
          <ScheduleStep form={form} />
        )}
      </FormContent>
      <BottomActionBar>
        {step === 1 ? (
          <>
            <ActionButton label={t("onboarding.continue")} onPress={handleContinue} />
            {!isKeyboardVisible && (
              <ActionButton
                kind="text"
                label={t("onboarding.restore")}
                onPress={() => router.navigate("/restore")}
              />
            )}
          </>
        ) : (
          <ButtonRow>
            <ActionButton
              kind="outlined"
              grow={1}
              label={t("common.back")}
              onPress={() => setStep(1)}
            />
            <ActionButton grow={4} label={t("onboarding.start")} onPress={handleStart} />
          </ButtonRow>
        )}
      </BottomActionBar>
    </Screen>
  );
}
