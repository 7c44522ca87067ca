import { useTranslation } from "react-i18next";

import { findEntry } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { isUnloggedWorkday } from "@/src/domain/monthSummary";
import type { LocalDate } from "@/src/domain/types";
import type { DayAppearance } from "@/src/shared/components/MonthGridCell";
import { useActiveDate } from "@/src/shared/hooks/useActiveDate";
import { formatEntryCaption, useDescribeEntry } from "@/src/shared/hooks/useDescribeEntry";
import { useLogbook } from "@/src/shared/store/useLogbook";

export function useGetDayAppearance(): (date: LocalDate) => DayAppearance {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const activeDate = useActiveDate();
  const describeEntry = useDescribeEntry();

  return (date) => {
    const entry = findEntry(logbook.entries, date);
    if (!entry) {
      const isOutlined = isUnloggedWorkday(logbook, date, activeDate);
      return {
        caption: "",
        isOutlined,
        description: isOutlined ? t("dayStatus.notLogged") : undefined,
      };
    }
    const description = describeEntry(entry);
    return {
      tone: description.tone,
      caption: formatEntryCaption(description),
      description: `${description.label}, ${formatDuration(description.creditedMinutes)}`,
    };
  };
}
