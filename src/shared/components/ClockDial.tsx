import { useState, type ReactNode } from "react";
import { TimePicker } from "react-native-paper-dates";

import { MINUTES_PER_HOUR, toClockTime, toMinutes, toNearestHalfOfDay } from "@/src/domain/times";
import { toTypedTime } from "@/src/domain/typedTime";
import type { ClockTime } from "@/src/domain/types";

import { useFormatter } from "../providers/LocaleProvider";

const DIAL_FONT_SIZE = 44;

type DialUnit = "hours" | "minutes";

interface ClockDialProps {
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function ClockDial({ time, onChange }: ClockDialProps): ReactNode {
  const { uses24HourClock } = useFormatter();
  const [unit, setUnit] = useState<DialUnit>("hours");
  // Until AM or PM is pressed, an hour means the one nearest to this: 11 from noon is 11 AM.
  const [referenceTime, setReferenceTime] = useState(uses24HourClock ? null : time);

  /** The library passes "hours" for a press on AM or PM, and "minutes" when an hour is released. */
  function handleChange({
    hours,
    minutes,
    focused,
  }: {
    hours: number;
    minutes: number;
    focused?: DialUnit;
  }): void {
    const dialledTime = toClockTime(hours * MINUTES_PER_HOUR + minutes);
    onChange(
      focused === "minutes" && referenceTime
        ? toNearestHalfOfDay(dialledTime, referenceTime)
        : dialledTime,
    );
    if (focused === "hours") setReferenceTime(null);
    if (focused) setUnit(focused);
  }

  return (
    <TimePicker
      // The library reads AM or PM from `hours` only when it mounts.
      key={toTypedTime(time, uses24HourClock).meridiem}
      inputType="picker"
      use24HourClock={uses24HourClock}
      inputFontSize={DIAL_FONT_SIZE}
      hours={Math.floor(toMinutes(time) / MINUTES_PER_HOUR)}
      minutes={toMinutes(time) % MINUTES_PER_HOUR}
      focused={unit}
      onFocusInput={setUnit}
      onChange={handleChange}
    />
  );
}
