import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getMonth, getMonthRange } from "@/src/domain/dates";
import { sliceEntries } from "@/src/domain/entryLookup";
import { formatDuration } from "@/src/domain/formatFigures";
import { summarizeMonthWeeks } from "@/src/domain/monthSummary";
import { localDateSchema } from "@/src/domain/schemas";
import { calculateTotals } from "@/src/domain/totals";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { DayRow } from "@/src/shared/components/DayRow";
import { FigureRow } from "@/src/shared/components/FigureRow";
import { Group } from "@/src/shared/components/Group";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { NotFoundScreen } from "@/src/shared/components/NotFoundScreen";
import { PinnedContent } from "@/src/shared/components/PinnedContent";
import { ReviewBanner } from "@/src/shared/components/ReviewBanner";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TopBar } from "@/src/shared/components/TopBar";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

export function MonthSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { formatMonth, formatWeek } = useFormatter();
  const firstDate = localDateSchema.safeParse(`${useLocalSearchParams().month}-01`).data;
  if (!firstDate) return <NotFoundScreen />;

  const month = getMonth(firstDate);
  const monthEntries = sliceEntries(logbook.entries, getMonthRange(month));
  const { creditedMinutes, completedDayCount, holidayCount, absentCount } = calculateTotals(
    monthEntries,
    logbook.settings,
  );
  const dayOffCount = holidayCount + absentCount;
  return (
    <Screen>
      <TopBar title={formatMonth(month)} subtitle={t("calendar.monthSummary")} />
      <PinnedContent>
        <SurfaceCard>
          <FigureRow
            figures={[
              { value: formatDuration(creditedMinutes), caption: t("calendar.total") },
              {
                value: String(completedDayCount),
                caption: t("calendar.daysWorked", { count: completedDayCount }),
              },
              {
                value: String(dayOffCount),
                caption: t("calendar.daysOff", { count: dayOffCount }),
              },
            ]}
          />
        </SurfaceCard>
      </PinnedContent>
      <ScrollContent>
        <ReviewBanner entries={monthEntries} />
        {summarizeMonthWeeks(logbook, month).map((week) => (
          <Group
            key={week.range.from}
            title={formatWeek(week.range)}
            value={formatDuration(week.creditedMinutes)}
          >
            <MenuSection>
              {week.days.map((day) => (
                <DayRow key={day.date} {...day} />
              ))}
            </MenuSection>
          </Group>
        ))}
      </ScrollContent>
    </Screen>
  );
}
