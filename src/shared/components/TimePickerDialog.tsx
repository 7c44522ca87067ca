import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ClockTime } from "@/src/domain/types";

import { AppDialog } from "./AppDialog";
import { ClockDial } from "./ClockDial";
import { TypedTimeFields } from "./TypedTimeFields";
import { ActionButton } from "../atoms/ActionButton";
import { ButtonRow } from "../atoms/ButtonRow";
import { IconButton } from "../atoms/IconButton";

interface TimePickerDialogProps {
  title: string;
  initialTime: ClockTime;
  onChange: (time: ClockTime) => void;
  /** Called after a confirmation too. */
  onClose: () => void;
}

/**
 * The dial is react-native-paper-dates'. Its keyboard mode is not used: there, typing 12 and then
 * pressing PM gives midnight.
 */
export function TimePickerDialog({
  title,
  initialTime,
  onChange,
  onClose,
}: TimePickerDialogProps): ReactNode {
  const { t } = useTranslation();

  // Null while the typed text is not a time.
  const [time, setTime] = useState<ClockTime | null>(initialTime);
  const [isTyping, setIsTyping] = useState(false);

  function handleToggleInput(): void {
    setTime(time ?? initialTime);
    setIsTyping(!isTyping);
  }

  function handleConfirm(): void {
    if (time === null) return;
    onChange(time);
    onClose();
  }

  return (
    <AppDialog
      title={title}
      isWide
      isAtTop={isTyping}
      onDismiss={onClose}
      actions={
        <ButtonRow>
          <IconButton
            kind="outlined"
            icon={isTyping ? "time-outline" : "keypad-outline"}
            label={t(isTyping ? "pickers.useDial" : "pickers.typeTime")}
            onPress={handleToggleInput}
          />
          <ActionButton kind="outlined" grow={1} label={t("common.cancel")} onPress={onClose} />
          <ActionButton
            grow={2}
            label={t("common.ok")}
            isDisabled={time === null}
            onPress={handleConfirm}
          />
        </ButtonRow>
      }
    >
      {isTyping ? (
        <TypedTimeFields
          initialTime={time ?? initialTime}
          onChange={setTime}
          onSubmit={handleConfirm}
        />
      ) : (
        <ClockDial time={time ?? initialTime} onChange={setTime} />
      )}
    </AppDialog>
  );
}
