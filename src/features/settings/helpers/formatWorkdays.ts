import type { Formatter } from "@/src/domain/createFormatter";
import { WEEKDAYS, type Weekday } from "@/src/domain/types";

/** `Mon–Fri` for three or more consecutive days, otherwise `Mon, Wed, Fri`. */
export function formatWorkdays(workdays: readonly Weekday[], { formatWeekday }: Formatter): string {
  const orderedDays = WEEKDAYS.filter((weekday) => workdays.includes(weekday));
  const names = orderedDays.map((weekday) => formatWeekday(weekday, "short"));
  const firstIndex = WEEKDAYS.findIndex((weekday) => workdays.includes(weekday));
  const isConsecutive = orderedDays.every(
    (weekday, index) => weekday === WEEKDAYS[firstIndex + index],
  );
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}
