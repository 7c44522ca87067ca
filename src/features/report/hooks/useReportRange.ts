import { useState } from "react";

import {
  addPeriods,
  getFullRange,
  getPeriodRange,
  type PeriodUnit,
  type RangeKind,
} from "@/src/domain/report/reportRange";
import type { DateRange } from "@/src/domain/types";
import { useToday } from "@/src/shared/providers/ClockProvider";
import { useLogbook } from "@/src/shared/store/useLogbook";

export interface RangeSelection {
  kind: RangeKind;
  range: DateRange;
  setKind: (kind: RangeKind) => void;
  setCustomRange: (range: DateRange) => void;
  stepPeriod: (unit: PeriodUnit, periodCount: number) => void;
}

/** Each kind keeps its own range. Month and Week start at the latest entry up to today. */
export function useReportRange(): RangeSelection {
  const logbook = useLogbook();
  const today = useToday();
  const [kind, setKind] = useState<RangeKind>("all");
  const [chosenRanges, setChosenRanges] = useState<Partial<Record<RangeKind, DateRange>>>({});

  const latestDate = logbook.entries.findLast(({ date }) => date <= today)?.date ?? today;
  const range =
    chosenRanges[kind] ??
    (kind === "month" || kind === "week"
      ? getPeriodRange(kind, latestDate)
      : getFullRange(logbook, today));

  return {
    kind,
    range,
    setKind,
    setCustomRange: (custom) => setChosenRanges({ ...chosenRanges, custom }),
    stepPeriod: (unit, periodCount) =>
      setChosenRanges({ ...chosenRanges, [unit]: addPeriods(unit, range, periodCount) }),
  };
}
