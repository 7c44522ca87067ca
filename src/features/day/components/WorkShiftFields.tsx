import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DayProposal } from "@/src/domain/dayProposal";
import { validateShift } from "@/src/domain/shiftValidation";
import type { Shift } from "@/src/domain/types";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { ShiftFields } from "@/src/shared/components/ShiftFields";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";

interface WorkShiftFieldsProps {
  shift: Shift;
  scheduledShift: Shift;
  /** The times to offer for an entry to review. */
  fix: DayProposal | null;
  onChange: (shift: Shift) => void;
}

export function WorkShiftFields({
  shift,
  scheduledShift,
  fix,
  onChange,
}: WorkShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatShiftSpan } = useFormatter();
  const canApplyFix =
    fix?.suggestedFields.every((field) => shift[field] === null) && shift.mode === fix.shift.mode;
  return (
    <>
      {fix && canApplyFix && (
        <AlertBanner
          title={t("day.fixTitle")}
          message={t("day.fixMessage", { span: formatShiftSpan(fix.shift) })}
          action={{ label: t("day.applyFix"), onPress: () => onChange(fix.shift) }}
        />
      )}
      <ShiftFields
        shift={shift}
        errors={validateShift(shift)}
        scheduledShift={scheduledShift}
        suggestedFields={fix?.suggestedFields.filter((field) => shift[field] === fix.shift[field])}
        onChange={onChange}
      />
    </>
  );
}
