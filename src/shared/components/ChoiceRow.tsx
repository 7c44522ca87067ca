import type { ReactNode } from "react";

import { Icon } from "../atoms/Icon";
import { SwitchIndicator } from "../atoms/SwitchIndicator";
import { Touchable } from "../atoms/Touchable";
import { playSelectionHaptic } from "../haptics";
import { getRowLabel, RowLayout, type RowContent } from "./RowLayout";

const CHECKED_ICONS = { checkbox: "checkbox", radio: "radio-button-on" } as const;
const UNCHECKED_ICONS = { checkbox: "square-outline", radio: "radio-button-off" } as const;

interface ChoiceRowProps extends RowContent {
  role: "switch" | "checkbox" | "radio";
  isChecked: boolean;
  /** Receives the opposite of `isChecked`. */
  onChange: (isChecked: boolean) => void;
}

/** A row that is, as a whole, a switch, a checkbox or a radio button. */
export function ChoiceRow({ role, isChecked, onChange, ...content }: ChoiceRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={handlePress}
    >
      <RowLayout {...content}>
        {role === "switch" ? (
          <SwitchIndicator isOn={isChecked} />
        ) : (
          <Icon
            name={isChecked ? CHECKED_ICONS[role] : UNCHECKED_ICONS[role]}
            size="lg"
            color={isChecked ? "foreground" : "foregroundMuted"}
          />
        )}
      </RowLayout>
    </Touchable>
  );
}
