import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TimePicker } from "react-native-paper-dates";

import { MINUTES_PER_HOUR, toClockTime, toMinutes } from "@/src/domain/times";
import type { ClockTime } from "@/src/domain/types";

import { ActionButton } from "../atoms/ActionButton";
import { ButtonRow } from "../atoms/ButtonRow";
import { IconButton } from "../atoms/IconButton";
import { useFormatter } from "../providers/LocaleProvider";
import { AppDialog } from "./AppDialog";
import { TypedTimeFields } from "./TypedTimeFields";

const DIAL_FONT_SIZE = 44;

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
  const { uses24HourClock } = useFormatter();
  // Null while the typed text is not a time.
  const [time, setTime] = useState<ClockTime | null>(initialTime);
  const [isTyping, setIsTyping] = useState(false);
  const [dialUnit, setDialUnit] = useState<"hours" | "minutes">("hours");
  const dialMinutes = toMinutes(time ?? initialTime);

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
        <TimePicker
          inputType="picker"
          use24HourClock={uses24HourClock}
          inputFontSize={DIAL_FONT_SIZE}
          hours={Math.floor(dialMinutes / MINUTES_PER_HOUR)}
          minutes={dialMinutes % MINUTES_PER_HOUR}
          focused={dialUnit}
          onFocusInput={setDialUnit}
          onChange={({ hours, minutes, focused }) => {
            setTime(toClockTime(hours * MINUTES_PER_HOUR + minutes));
            if (focused) setDialUnit(focused);
          }}
        />
      )}
    </AppDialog>
  );
}
