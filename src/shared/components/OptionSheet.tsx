import type { ReactNode } from "react";
import { View } from "react-native";

import { ChoiceRow } from "./ChoiceRow";
import { MenuSection } from "./MenuSection";
import { ModalSheet } from "./ModalSheet";
import { useSheetController } from "../hooks/useSheetController";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Called once the sheet has slid away, with or without a choice. */
  onClosed: () => void;
}

/** Picks one of more options than a `SegmentedPicker` can hold. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClosed,
}: OptionSheetProps<Value>): ReactNode {
  const sheet = useSheetController(onClosed);

  function handleSelect(selectedValue: Value): void {
    onChange(selectedValue);
    sheet.dismiss();
  }

  return (
    <ModalSheet controller={sheet} title={title}>
      <View role="radiogroup" aria-label={title}>
        <MenuSection>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isChecked={option.value === value}
              onChange={() => handleSelect(option.value)}
            />
          ))}
        </MenuSection>
      </View>
    </ModalSheet>
  );
}
