import type { UseFormReturn } from "react-hook-form";
import type * as z from "zod";

import { profileFormSchema, scheduleSchema } from "@/src/domain/schemas";

export const onboardingSchema = profileFormSchema
  .pick({ name: true, requiredHours: true })
  .extend({ schedule: scheduleSchema });

export type OnboardingForm = UseFormReturn<
  z.input<typeof onboardingSchema>,
  unknown,
  z.output<typeof onboardingSchema>
>;
