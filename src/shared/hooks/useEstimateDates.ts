import { findDateInProgress } from "@/src/domain/dutyStatus";
import type { EstimateDates } from "@/src/domain/estimate";

import { useNow, useToday } from "../providers/ClockProvider";
import { useLogbook } from "../store/useLogbook";

/** The only facts about the clock that an estimate needs, so that it is not redone each minute. */
export function useEstimateDates(): EstimateDates {
  const logbook = useLogbook();
  const today = useToday();
  const dateInProgress = useNow((now) => findDateInProgress(logbook, now));
  return { today, dateInProgress };
}
