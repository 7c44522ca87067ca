import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DEFAULT_SCHEDULE } from "@/src/domain/defaults";
import { extractShift } from "@/src/domain/shift";
import { validateUsualShift } from "@/src/domain/shiftValidation";
import { WEEKDAYS, type Schedule, type Weekday } from "@/src/domain/types";

import { FieldError } from "../atoms/FieldError";
import { FilterChip } from "../atoms/FilterChip";
import { useIsLargeText } from "../hooks/useIsLargeText";
import { useFormatter } from "../providers/LocaleProvider";
import { RADIUS, SPACE } from "../theme/tokens";
import { toggleItem } from "../toggleItem";
import { Group } from "./Group";
import { ShiftFields } from "./ShiftFields";

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}

/** The usual shift and the workdays. */
export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const isLargeText = useIsLargeText();

  function handleToggleWorkday(weekday: Weekday): void {
    const selectedDays = toggleItem(schedule.workdays, weekday);
    onChange({ ...schedule, workdays: WEEKDAYS.filter((day) => selectedDays.includes(day)) });
  }

  return (
    <>
      <ShiftFields
        shift={extractShift(schedule)}
        errors={validateUsualShift(schedule)}
        scheduledShift={DEFAULT_SCHEDULE}
        onChange={(shift) => onChange({ ...schedule, ...shift })}
      />
      <Group title={t("shift.workdays")}>
        <View style={styles.weekdays}>
          {WEEKDAYS.map((weekday) => (
            <FilterChip
              key={weekday}
              label={formatWeekday(weekday, "short")}
              spokenLabel={formatWeekday(weekday, "long")}
              isSelected={schedule.workdays.includes(weekday)}
              onPress={() => handleToggleWorkday(weekday)}
              style={[styles.weekday, isLargeText && styles.wideWeekday]}
            />
          ))}
        </View>
        <FieldError
          text={schedule.workdays.length === 0 ? t("validation.workdayRequired") : undefined}
        />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  wideWeekday: { flexBasis: "23%", flexGrow: 0 },
  weekday: {
    flexGrow: 1,
    flexBasis: "12%",
    paddingHorizontal: SPACE.xxs,
    borderRadius: RADIUS.control,
  },
});
