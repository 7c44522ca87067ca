import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "./ChoiceRow";
import { ExpandableSection } from "./ExpandableSection";
import { MenuSection } from "./MenuSection";
import type { ShiftInputProps } from "./SessionTimeFields";
import { TextField } from "./TextField";
import { useValidationText } from "../hooks/useValidationText";

export function StraightShiftOptions({
  shift,
  errors,
  onChange,
}: Pick<ShiftInputProps, "shift" | "errors" | "onChange">): ReactNode {
  const { t } = useTranslation();
  const getValidationText = useValidationText();

  function handleChangeBreak(text: string): void {
    if (/^\d*$/.test(text)) onChange({ ...shift, breakMinutes: Number(text) });
  }

  return (
    <ExpandableSection
      title={t("shift.moreOptions")}
      hasError={errors.breakMinutes !== undefined}
      isInUse={shift.endsNextDay || shift.breakMinutes > 0}
    >
      <MenuSection>
        <ChoiceRow
          role="switch"
          icon="moon-outline"
          title={t("shift.endsNextDay")}
          subtitle={t("shift.endsNextDayHint")}
          isChecked={shift.endsNextDay}
          onChange={(endsNextDay) => onChange({ ...shift, endsNextDay })}
        />
      </MenuSection>
      <TextField
        label={t("shift.break")}
        hint={t("shift.breakHint")}
        unit={t("shift.minutesUnit")}
        placeholder="0"
        inputMode="numeric"
        returnKeyType="done"
        maxLength={4}
        value={shift.breakMinutes > 0 ? String(shift.breakMinutes) : ""}
        errorText={getValidationText(errors.breakMinutes)}
        onChangeText={handleChangeBreak}
      />
    </ExpandableSection>
  );
}
