import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getWeekday, listDates, listMonthWeeks } from "@/src/domain/dates";
import { WEEKDAYS, type LocalDate, type LocalMonth } from "@/src/domain/types";

import { MonthGridCell, type DayAppearance } from "./MonthGridCell";
import { AppText } from "../atoms/AppText";
import { useFormatter } from "../providers/LocaleProvider";
import { SPACE } from "../theme/tokens";

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 48;

interface MonthGridProps {
  month: LocalMonth;
  getAppearance: (date: LocalDate) => DayAppearance;
  onPressDate: (date: LocalDate) => void;
  /** A swipe to the left is 1, the next month. */
  onStepMonth: (monthCount: 1 | -1) => void;
}

export function MonthGrid({
  month,
  getAppearance,
  onPressDate,
  onStepMonth,
}: MonthGridProps): ReactNode {
  const { formatWeekday } = useFormatter();
  const weeks = listMonthWeeks(month).map(
    (week) => new Map(listDates(week).map((date) => [getWeekday(date), date])),
  );
  const swipe = Gesture.Pan()
    .withTestId("month-swipe")
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onStepMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} style={styles.weekdayName}>
              <AppText variant="caption" color="foregroundMuted" isScaleCapped>
                {formatWeekday(weekday, "short")}
              </AppText>
            </View>
          ))}
        </View>
        {weeks.map((datesByWeekday, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {WEEKDAYS.map((weekday) => {
              const date = datesByWeekday.get(weekday);
              return (
                <View key={weekday} style={styles.column}>
                  {date && (
                    <MonthGridCell date={date} {...getAppearance(date)} onPress={onPressDate} />
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  week: { flexDirection: "row", gap: 3 },
  column: { flex: 1 },
  weekdayName: { flex: 1, alignItems: "center", paddingVertical: SPACE.xxs },
});
