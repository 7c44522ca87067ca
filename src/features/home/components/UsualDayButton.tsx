import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getScheduledShift } from "@/src/domain/schedule";
import type { LocalDate } from "@/src/domain/types";
import { ActionButton } from "@/src/shared/atoms/ActionButton";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

import { useQuickLog } from "../hooks/useQuickLog";

interface UsualDayButtonProps {
  date: LocalDate;
}

export function UsualDayButton({ date }: UsualDayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { schedule } = useLogbook();
  const { formatShiftSpan } = useFormatter();
  const { logUsualDay } = useQuickLog();
  return (
    <ActionButton
      kind="tonal"
      icon="checkmark-circle-outline"
      label={t("home.logUsualDay")}
      detail={formatShiftSpan(getScheduledShift(schedule, date))}
      onPress={logUsualDay}
    />
  );
}
