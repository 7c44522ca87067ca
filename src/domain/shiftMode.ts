import { BLANK_SHIFT, DEFAULT_SCHEDULE } from "./defaults";
import { extractShift, hasLunch } from "./shift";
import type { Shift } from "./types";

function joinSessions({ amIn, amOut, pmIn, pmOut }: Shift): Shift {
  const timeOut = pmOut ?? (pmIn === null ? amOut : null);
  return { ...BLANK_SHIFT, mode: "straight", amIn: amIn ?? pmIn, pmOut: timeOut };
}

function splitAtLunch(
  { amIn: timeIn, pmOut: timeOut, endsNextDay }: Shift,
  template: Shift,
): Shift {
  if (endsNextDay || timeIn === null || !hasLunch(template)) return template;
  if (timeIn >= template.amOut) return { ...BLANK_SHIFT, pmIn: timeIn, pmOut: timeOut };
  if (timeOut === null || timeOut <= template.pmIn)
    return { ...BLANK_SHIFT, amIn: timeIn, amOut: timeOut };
  return { ...template, amIn: timeIn, pmOut: timeOut };
}

/** Converts a shift to the other mode, keeping its first and last time where they fit. */
export function toggleShiftMode(shift: Shift, scheduledShift: Shift): Shift {
  if (shift.mode === "split") return joinSessions(shift);

  return splitAtLunch(
    shift,
    extractShift(hasLunch(scheduledShift) ? scheduledShift : DEFAULT_SCHEDULE),
  );
}
