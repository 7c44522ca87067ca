import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatDuration } from "@/src/domain/formatFigures";
import { parseHoursText } from "@/src/domain/hoursText";
import { scheduleSchema } from "@/src/domain/schemas";
import { calculateWorkedMinutes } from "@/src/domain/shift";
import { convertHoursToMinutes } from "@/src/domain/times";
import { AlertBanner } from "@/src/shared/components/AlertBanner";
import { ScheduleFields } from "@/src/shared/components/ScheduleFields";

import { StepHeading } from "./StepHeading";
import type { OnboardingForm } from "../helpers/onboardingSchema";

interface ScheduleStepProps {
  form: OnboardingForm;
}

export function ScheduleStep({ form }: ScheduleStepProps): ReactNode {
  const { t } = useTranslation();
  const [schedule, hoursText] = useWatch({
    control: form.control,
    name: ["schedule", "requiredHours"],
  });
  const hours = parseHoursText(hoursText);
  const dailyMinutes = calculateWorkedMinutes(schedule);
  return (
    <>
      <StepHeading
        title={t("onboarding.scheduleTitle")}
        message={t("onboarding.scheduleMessage")}
      />
      <ScheduleFields schedule={schedule} onChange={(value) => form.setValue("schedule", value)} />
      {scheduleSchema.safeParse(schedule).success && (
        <AlertBanner
          tone="hours"
          icon="flag"
          title={t("onboarding.forecast", {
            daily: formatDuration(dailyMinutes),
            hours,
            count: Math.ceil(convertHoursToMinutes(hours) / dailyMinutes),
          })}
        />
      )}
    </>
  );
}
