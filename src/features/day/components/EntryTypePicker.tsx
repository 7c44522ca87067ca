import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ENTRY_TYPES, type EntryType } from "@/src/domain/types";
import { SegmentedPicker } from "@/src/shared/components/SegmentedPicker";

interface EntryTypePickerProps {
  type: EntryType;
  isWorkDisabled?: boolean;
  onChange: (type: EntryType) => void;
}

export function EntryTypePicker({
  type,
  isWorkDisabled = false,
  onChange,
}: EntryTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const options = ENTRY_TYPES.map((value) => ({
    value,
    label: t(`entryType.${value}`),
    isDisabled: isWorkDisabled && value === "work",
  }));
  return (
    <SegmentedPicker
      label={t("day.typeLabel")}
      options={options}
      value={type}
      onChange={onChange}
    />
  );
}
