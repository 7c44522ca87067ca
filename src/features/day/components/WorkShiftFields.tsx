import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DayProposal } from "@/src/domain/dayProposal";
import { formatDuration } from "@/src/domain/formatFigures";
import { isUnusuallyLong } from "@/src/domain/plausibility";
import { proposeReviewFix } from "@/src/domain/reviewFix";
import { calculateWorkedMinutes } from "@/src/domain/shift";
import { isValidShift, validateShift } from "@/src/domain/shiftValidation";
import type { Shift } from "@/src/domain/types";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { ShiftFields } from "@/src/shared/components/ShiftFields";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";

interface WorkShiftFieldsProps {
  shift: Shift;
  scheduledShift: Shift;
  /** True for an entry to review, which is offered the scheduled times. */
  needsReview: boolean;
  /** The proposal that `shift` starts as, if the editor opened with one. */
  initialFix: DayProposal | null;
  onChange: (shift: Shift) => void;
}

export function WorkShiftFields({
  shift,
  scheduledShift,
  needsReview,
  initialFix,
  onChange,
}: WorkShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatShiftSpan } = useFormatter();
  const [appliedFix, setAppliedFix] = useState(initialFix);
  const offeredFix = needsReview ? proposeReviewFix({ ...shift, scheduledShift }) : null;

  function handleApplyFix(fix: DayProposal): void {
    setAppliedFix(fix);
    onChange(fix.shift);
  }

  return (
    <>
      {offeredFix && (
        <AlertBanner
          title={t("day.fixTitle")}
          message={t("day.fixMessage", { span: formatShiftSpan(offeredFix.shift) })}
          action={{ label: t("day.applyFix"), onPress: () => handleApplyFix(offeredFix) }}
        />
      )}
      {isValidShift(shift) && isUnusuallyLong(shift, scheduledShift) && (
        <AlertBanner
          title={t("day.longTitle", { duration: formatDuration(calculateWorkedMinutes(shift)) })}
          message={t("day.longMessage")}
        />
      )}
      <ShiftFields
        shift={shift}
        errors={validateShift(shift)}
        scheduledShift={scheduledShift}
        suggestedFields={appliedFix?.suggestedFields.filter(
          (field) => shift[field] === appliedFix.shift[field],
        )}
        onChange={onChange}
      />
    </>
  );
}
