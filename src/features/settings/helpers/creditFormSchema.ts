import * as z from "zod";

import { parseHoursText } from "@/src/domain/hoursText";
import { settingsSchema } from "@/src/domain/schemas";
import { convertHoursToMinutes } from "@/src/domain/times";
import type { CreditRules } from "@/src/domain/types";

const capTextSchema = z.string().transform((text) => convertHoursToMinutes(parseHoursText(text)));

/** `dailyCap` is typed hours, or null while the cap is switched off. */
export const creditFormSchema = z
  .object({
    countsScheduledHoursOnly: z.boolean(),
    dailyCap: capTextSchema.nullable().pipe(settingsSchema.shape.dailyCapMinutes),
  })
  .transform(({ countsScheduledHoursOnly, dailyCap }): CreditRules => ({
    countsScheduledHoursOnly,
    dailyCapMinutes: dailyCap,
  }));
