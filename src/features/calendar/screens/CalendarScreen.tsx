import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { addMonths, getMonth, getMonthRange } from "@/src/domain/dates";
import { findEntry } from "@/src/domain/entryLookup";
import type { LocalMonth } from "@/src/domain/types";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { SurfaceCard } from "@/src/shared/atoms/SurfaceCard";
import { MenuRow } from "@/src/shared/components/MenuRow";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { MonthGrid } from "@/src/shared/components/MonthGrid";
import { PinnedContent } from "@/src/shared/components/PinnedContent";
import { ReviewBanner } from "@/src/shared/components/ReviewBanner";
import { Screen } from "@/src/shared/components/Screen";
import { ScrollContent } from "@/src/shared/components/ScrollContent";
import { TabTitleBar } from "@/src/shared/components/TabTitleBar";
import { useScreenFit } from "@/src/shared/hooks/useScreenFit";
import { openDay } from "@/src/shared/navigation";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";
import { SPACE } from "@/src/shared/theme/tokens";

import { MonthTotalCard } from "../components/MonthTotalCard";
import { UnloggedLegend } from "../components/UnloggedLegend";
import { useGetDayAppearance } from "../hooks/useGetDayAppearance";

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries } = useLogbook();
  const { formatDate } = useFormatter();
  const { isNarrow } = useScreenFit();
  const getDayAppearance = useGetDayAppearance();
  const currentMonth = getMonth(useToday());
  // Null follows the clock, so that the calendar turns its page at the end of a month.
  const [chosenMonth, setChosenMonth] = useState<LocalMonth | null>(null);
  const month = chosenMonth ?? currentMonth;

  function handleStepMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    setChosenMonth(nextMonth === currentMonth ? null : nextMonth);
  }

  return (
    <Screen>
      <TabTitleBar title={formatDate(getMonthRange(month).from, isNarrow ? "shortMonth" : "month")}>
        {month !== currentMonth && (
          <IconButton
            icon="today-outline"
            label={t("calendar.goToToday")}
            onPress={() => setChosenMonth(null)}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t("pickers.previous.month")}
          onPress={() => handleStepMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("pickers.next.month")}
          onPress={() => handleStepMonth(1)}
        />
      </TabTitleBar>
      <PinnedContent>
        <MonthTotalCard month={month} />
      </PinnedContent>
      <ScrollContent>
        <SurfaceCard style={styles.gridCard}>
          <MonthGrid
            month={month}
            getAppearance={getDayAppearance}
            onPressDate={(date) => openDay(date, findEntry(entries, date) !== undefined)}
            onStepMonth={handleStepMonth}
          />
          <UnloggedLegend month={month} />
        </SurfaceCard>
        <ReviewBanner entries={entries} />
        <MenuSection>
          <MenuRow
            icon="calendar-number-outline"
            title={t("day.several.title")}
            subtitle={t("day.several.hint")}
            onPress={() => router.navigate("/several-days")}
          />
        </MenuSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ gridCard: { gap: 0, padding: SPACE.sm } });
