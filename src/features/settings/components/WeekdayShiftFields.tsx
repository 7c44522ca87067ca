import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { scheduleSchema } from "@/src/domain/schemas";
import { extractShift } from "@/src/domain/shift";
import { validateWeekdayShift } from "@/src/domain/shiftValidation";
import { WEEKDAYS, type Schedule, type Shift, type Weekday } from "@/src/domain/types";
import { ChoiceRow } from "@/src/shared/components/ChoiceRow";
import { ExpandableSection } from "@/src/shared/components/ExpandableSection";
import { MenuSection } from "@/src/shared/components/MenuSection";
import { ShiftFields } from "@/src/shared/components/ShiftFields";
import { useFormatter } from "@/src/shared/providers/LocaleProvider";
import { createStylesHook } from "@/src/shared/theme/createStylesHook";
import { SPACE } from "@/src/shared/theme/tokens";

interface WeekdayShiftFieldsProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}

/** Lets each workday have its own shift, such as a half-day Saturday. */
export function WeekdayShiftFields({ schedule, onChange }: WeekdayShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWeekday } = useFormatter();

  function handleChangeShift(weekday: Weekday, shift: Shift | undefined): void {
    onChange({ ...schedule, weekdayShifts: { ...schedule.weekdayShifts, [weekday]: shift } });
  }

  return (
    <ExpandableSection
      title={t("settings.schedule.weekdayShifts")}
      hasError={!scheduleSchema.shape.weekdayShifts.safeParse(schedule.weekdayShifts).success}
      isInUse={Object.keys(schedule.weekdayShifts).length > 0}
    >
      {WEEKDAYS.filter((weekday) => schedule.workdays.includes(weekday)).map((weekday) => {
        const shift = schedule.weekdayShifts[weekday];
        const weekdayName = formatWeekday(weekday, "long");
        return (
          <View
            key={weekday}
            role="group"
            aria-label={weekdayName}
            style={shift && styles.expanded}
          >
            <MenuSection>
              <ChoiceRow
                role="switch"
                title={weekdayName}
                subtitle={t(shift ? "settings.schedule.ownTimes" : "settings.schedule.usualTimes")}
                isChecked={shift !== undefined}
                onChange={(isOn) =>
                  handleChangeShift(weekday, isOn ? extractShift(schedule) : undefined)
                }
              />
            </MenuSection>
            {shift && (
              <ShiftFields
                shift={shift}
                errors={validateWeekdayShift(shift)}
                scheduledShift={schedule}
                onChange={(value) => handleChangeShift(weekday, value)}
              />
            )}
          </View>
        );
      })}
    </ExpandableSection>
  );
}

const useStyles = createStylesHook((palette) => ({
  expanded: {
    gap: SPACE.sm,
    paddingBottom: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.outlineControl,
  },
}));
