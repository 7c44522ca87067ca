import { findActiveDate } from "@/src/domain/activeDate";
import type { LocalDate } from "@/src/domain/types";

import { useNow } from "../providers/ClockProvider";
import { useLogbook } from "../store/useLogbook";

/** Today, or yesterday during the part of a night shift that follows midnight. */
export function useActiveDate(): LocalDate {
  const { entries, schedule } = useLogbook();
  return useNow((now) => findActiveDate({ entries, schedule }, now));
}
