import { findActiveDate } from "@/src/domain/activeDate";

import { openDayEditor } from "../navigation";
import { useReadNow } from "../providers/ClockProvider";
import { useGetLogbook } from "../store/useLogbook";

/** Returns the function that opens the editor of the day that Quick Log would write to. */
export function useOpenTodayEditor(): () => void {
  const getLogbook = useGetLogbook();
  const readNow = useReadNow();
  return () => openDayEditor(findActiveDate(getLogbook(), readNow()));
}
