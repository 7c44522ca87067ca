import { listRecordedTimes, listUnpairedBlankFields } from "../shift";
import { closeStraightShift } from "../straightShift";
import type { WorkEntry } from "../types";

/**
 * Sets the blank time of each open session to its scheduled time, or to the start or end of
 * `entry.scheduledShift` if that lacks the field. A session with no time stays blank.
 */
export function fillOpenSessions(entry: WorkEntry): WorkEntry {
  const blankFields = listUnpairedBlankFields(entry);
  if (blankFields.length === 0) return entry;

  const { scheduledShift } = entry;
  const filled = { ...entry };
  for (const field of blankFields) {
    const boundaryTime = listRecordedTimes(scheduledShift).at(field.endsWith("In") ? 0 : -1);
    filled[field] = scheduledShift[field] ?? boundaryTime ?? null;
  }
  if (filled.mode === "split" || filled.pmOut === null) return filled;
  return { ...filled, ...closeStraightShift(filled, filled.pmOut, scheduledShift) };
}
