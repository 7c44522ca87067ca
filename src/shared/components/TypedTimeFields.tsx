import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { parseTypedTime, toTypedTime, type TypedTime } from "@/src/domain/typedTime";
import type { ClockTime } from "@/src/domain/types";

import { SegmentedPicker } from "./SegmentedPicker";
import { TextField } from "./TextField";
import { Columns } from "../atoms/Columns";
import { FieldError } from "../atoms/FieldError";
import { useFormatter } from "../providers/LocaleProvider";

const MERIDIEM_OPTIONS = [
  { value: "AM", label: "AM" },
  { value: "PM", label: "PM" },
] as const;

const TWO_DIGIT_INPUT = { inputMode: "numeric", maxLength: 2, selectTextOnFocus: true } as const;

interface TypedTimeFieldsProps {
  initialTime: ClockTime;
  /** Receives null while the text is not a time. */
  onChange: (time: ClockTime | null) => void;
  onSubmit: () => void;
}

export function TypedTimeFields({
  initialTime,
  onChange,
  onSubmit,
}: TypedTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatter();
  const [typedTime, setTypedTime] = useState(() => toTypedTime(initialTime, uses24HourClock));
  const minuteInputRef = useRef<TextInput>(null);
  const isInvalid =
    typedTime.hour !== "" && typedTime.minute !== "" && parseTypedTime(typedTime) === null;

  function handleChange(fields: Partial<TypedTime>): void {
    const nextTypedTime = { ...typedTime, ...fields };
    setTypedTime(nextTypedTime);
    onChange(parseTypedTime(nextTypedTime));
  }

  return (
    <>
      <Columns canStack={false}>
        <TextField
          {...TWO_DIGIT_INPUT}
          autoFocus
          label={t("pickers.hour")}
          returnKeyType="next"
          submitBehavior="submit"
          value={typedTime.hour}
          onChangeText={(hour) => handleChange({ hour })}
          onSubmitEditing={() => minuteInputRef.current?.focus()}
        />
        <TextField
          {...TWO_DIGIT_INPUT}
          ref={minuteInputRef}
          label={t("pickers.minute")}
          returnKeyType="done"
          value={typedTime.minute}
          onChangeText={(minute) => handleChange({ minute })}
          onSubmitEditing={onSubmit}
        />
      </Columns>
      <FieldError text={isInvalid ? t("validation.timeInvalid") : undefined} />
      {typedTime.meridiem && (
        <SegmentedPicker
          label={t("pickers.meridiem")}
          options={MERIDIEM_OPTIONS}
          value={typedTime.meridiem}
          onChange={(meridiem) => handleChange({ meridiem })}
        />
      )}
    </>
  );
}
