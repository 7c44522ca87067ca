import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { addMonths, getMonth } from "@/src/domain/dates";
import type { DateRange, LocalDate } from "@/src/domain/types";

import { ModalSheet } from "./ModalSheet";
import { MonthGrid } from "./MonthGrid";
import { PeriodStepper } from "./PeriodStepper";
import { useSheetController } from "../hooks/useSheetController";
import { useToday } from "../providers/ClockProvider";
import { useFormatter } from "../providers/LocaleProvider";

interface DateSheetProps {
  title: string;
  value: LocalDate | null;
  range?: DateRange;
  onChange: (date: LocalDate) => void;
  onClosed: () => void;
}

export function DateSheet({ title, value, range, onChange, onClosed }: DateSheetProps): ReactNode {
  const { formatMonth } = useFormatter();
  const today = useToday();
  const sheet = useSheetController(onClosed);
  const [month, setMonth] = useState(getMonth(value ?? today));

  function handleStepMonth(monthCount: number): void {
    setMonth(addMonths(month, monthCount));
  }

  function handlePressDate(date: LocalDate): void {
    onChange(date);
    sheet.dismiss();
  }

  return (
    <ModalSheet controller={sheet} title={title}>
      <PeriodStepper unit="month" label={formatMonth(month)} onStep={handleStepMonth} />
      <View style={styles.sixWeeks}>
        <MonthGrid
          month={month}
          getAppearance={(date) => ({
            isSelected: date === value,
            tone: range && date >= range.from && date <= range.to ? "neutral" : undefined,
          })}
          onPressDate={handlePressDate}
          onStepMonth={handleStepMonth}
        />
      </View>
    </ModalSheet>
  );
}

// The height of the longest month, so that the arrows do not move between taps.
const styles = StyleSheet.create({ sixWeeks: { minHeight: 328 } });
