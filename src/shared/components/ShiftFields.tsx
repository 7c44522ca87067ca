import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isSameShift, SESSION_FIELDS } from "@/src/domain/shift";
import { toggleShiftMode } from "@/src/domain/shiftMode";
import { SHIFT_MODES, type Shift } from "@/src/domain/types";

import { SegmentedPicker } from "./SegmentedPicker";
import { SessionTimeFields, type ShiftInputProps } from "./SessionTimeFields";
import { StraightShiftOptions } from "./StraightShiftOptions";

/** The form for a shift, in the Day Editor and wherever the schedule is set. */
export function ShiftFields(props: ShiftInputProps): ReactNode {
  const { shift, scheduledShift, errors, onChange } = props;
  const { t } = useTranslation();
  // Switching straight back restores the times, so that trying the other mode loses nothing.
  const [lastSwitch, setLastSwitch] = useState<{ from: Shift; to: Shift } | null>(null);

  function handleToggleMode(): void {
    const isUnedited = lastSwitch !== null && isSameShift(lastSwitch.to, shift);
    const nextShift = isUnedited ? lastSwitch.from : toggleShiftMode(shift, scheduledShift);
    setLastSwitch({ from: shift, to: nextShift });
    onChange(nextShift);
  }

  return (
    <>
      <SegmentedPicker
        label={t("shift.modeLabel")}
        options={SHIFT_MODES.map((mode) => ({ value: mode, label: t(`shift.mode.${mode}`) }))}
        value={shift.mode}
        onChange={handleToggleMode}
      />
      {SESSION_FIELDS[shift.mode].map((session) => (
        <SessionTimeFields key={session.name} session={session} {...props} />
      ))}
      {shift.mode === "straight" && (
        <StraightShiftOptions shift={shift} errors={errors} onChange={onChange} />
      )}
    </>
  );
}
