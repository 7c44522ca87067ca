import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ButtonRow } from "@/src/shared/atoms/ButtonRow";
import { FilterChip } from "@/src/shared/atoms/FilterChip";
import { Logo } from "@/src/shared/atoms/Logo";
import { FormTextField } from "@/src/shared/components/FormTextField";
import { useScreenFit } from "@/src/shared/hooks/useScreenFit";
import { SPACE } from "@/src/shared/theme/tokens";

import { StepHeading } from "./StepHeading";
import type { OnboardingForm } from "../helpers/onboardingSchema";

const COMMON_REQUIRED_HOURS = ["240", "300", "486", "500", "600"];

interface TraineeStepProps {
  form: OnboardingForm;
  onSubmit: () => void;
}

export function TraineeStep({ form, onSubmit }: TraineeStepProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenFit();
  const requiredHours = useWatch({ control: form.control, name: "requiredHours" });
  return (
    <>
      <View style={!isShort && styles.logo}>
        <Logo size={isShort ? 40 : 64} />
      </View>
      <StepHeading title={t("onboarding.welcomeTitle")} message={t("onboarding.welcomeMessage")} />
      <FormTextField
        control={form.control}
        name="name"
        label={t("onboarding.name")}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("requiredHours")}
      />
      <FormTextField
        control={form.control}
        name="requiredHours"
        label={t("profile.field.requiredHours")}
        unit={t("common.hoursUnit")}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <ButtonRow>
        {COMMON_REQUIRED_HOURS.map((hours) => (
          <FilterChip
            key={hours}
            label={hours}
            isSelected={hours === requiredHours}
            onPress={() => form.setValue("requiredHours", hours, { shouldValidate: true })}
            style={styles.preset}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { marginTop: SPACE.xl, marginBottom: SPACE.xs },
  preset: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
