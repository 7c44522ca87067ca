import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";

import { listEntriesToReview } from "@/src/domain/review";
import type { DayEntry } from "@/src/domain/types";

import { useActiveDate } from "../hooks/useActiveDate";
import { getFixPath } from "../navigation";
import { AlertBanner } from "./AlertBanner";
import { useFormatter } from "../providers/LocaleProvider";

interface ReviewBannerProps {
  /** The entries that the screen covers. Nothing is rendered if none of them needs review. */
  entries: readonly DayEntry[];
  style?: ViewStyle;
}

/** Names the latest entry to review, and opens its editor with the scheduled time filled in. */
export function ReviewBanner({ entries, style }: ReviewBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const reviews = listEntriesToReview(entries, useActiveDate());
  const latest = reviews.at(-1);
  if (!latest) return null;

  const otherCount = reviews.length - 1;
  return (
    <AlertBanner
      style={style}
      title={t(`review.title.${latest.reason}`, { date: formatDate(latest.date, "long") })}
      message={
        otherCount > 0
          ? t("review.otherDays", { count: otherCount })
          : t(`review.effect.${latest.reason}`)
      }
      action={{ label: t("review.fix"), onPress: () => router.navigate(getFixPath(latest.date)) }}
    />
  );
}
