import { useTranslation } from "react-i18next";

import type { FinishEstimate } from "@/src/domain/estimate";
import type { DateStyle } from "@/src/domain/formatDateTime";

import { useFormatter } from "../providers/LocaleProvider";

/** Returns the function that shows an estimate as its date, "Done" or a dash. */
export function useFormatEstimate(): (estimate: FinishEstimate, style: DateStyle) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (estimate, style) => {
    if (estimate.status === "estimated") return formatDate(estimate.date, style);
    return t(estimate.status === "done" ? "common.done" : "common.noValue");
  };
}
