import { useTranslation } from "react-i18next";

import { calculateCreditedMinutes } from "@/src/domain/credit";
import { formatShortDuration } from "@/src/domain/formatFigures";
import { getReviewReason } from "@/src/domain/review";
import type { DayEntry } from "@/src/domain/types";

import { useActiveDate } from "./useActiveDate";
import { useLogbook } from "../store/useLogbook";

export interface EntryDescription {
  tone: "hours" | "dayOff" | "warning";
  /** The entry's type, or what needs review. */
  label: string;
  creditedMinutes: number;
}

/** Returns the function that gives an entry the same colour, label and hours on every screen. */
export function useDescribeEntry(): (entry: DayEntry) => EntryDescription {
  const { t } = useTranslation();
  const { settings } = useLogbook();
  const activeDate = useActiveDate();

  return (entry) => {
    const creditedMinutes = calculateCreditedMinutes(entry, settings);
    const reviewReason = getReviewReason(entry, activeDate);
    if (reviewReason)
      return { tone: "warning", label: t(`review.label.${reviewReason}`), creditedMinutes };
    const tone = entry.type === "work" ? "hours" : "dayOff";
    return { tone, label: t(`entryType.${entry.type}`), creditedMinutes };
  };
}

/** For calendar cells and chart labels. "!" marks an entry to review, so colour is not the only sign. */
export function formatEntryCaption({ tone, creditedMinutes }: EntryDescription): string {
  return formatShortDuration(creditedMinutes) + (tone === "warning" ? " !" : "");
}
