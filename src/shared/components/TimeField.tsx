import { useState, type ReactNode } from "react";

import type { ClockTime } from "@/src/domain/types";

import { PickerField, type PickerFieldOptions } from "./PickerField";
import { TimePickerDialog } from "./TimePickerDialog";
import { useFormatter } from "../providers/LocaleProvider";

interface TimeFieldProps extends PickerFieldOptions {
  value: ClockTime | null;
  /** Where the dial starts while `value` is blank. */
  defaultTime: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({
  value,
  defaultTime,
  onChange,
  ...fieldOptions
}: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldOptions}
        icon="time-outline"
        valueText={value && formatTime(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePickerDialog
          title={fieldOptions.spokenLabel ?? fieldOptions.label}
          initialTime={value ?? defaultTime}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
