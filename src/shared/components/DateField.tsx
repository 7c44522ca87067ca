import { useState, type ReactNode } from "react";

import type { DateRange, LocalDate } from "@/src/domain/types";

import { DateSheet } from "./DateSheet";
import { PickerField, type PickerFieldOptions } from "./PickerField";
import { useFormatter } from "../providers/LocaleProvider";

interface DateFieldProps extends PickerFieldOptions {
  value: LocalDate | null;
  /** The range that `value` is a bound of, which the sheet tints. */
  range?: DateRange;
  onChange: (date: LocalDate) => void;
}

export function DateField({ value, range, onChange, ...fieldOptions }: DateFieldProps): ReactNode {
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = value && formatDate(value, range ? "shortWithYear" : "full");
  return (
    <>
      <PickerField
        {...fieldOptions}
        icon="calendar-outline"
        valueText={valueText}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={fieldOptions.label}
          value={value}
          range={range}
          onChange={onChange}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
