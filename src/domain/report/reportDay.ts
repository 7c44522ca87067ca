import { calculateCreditedMinutes } from "../credit";
import { formatDuration } from "../formatFigures";
import { listUnpairedBlankFields } from "../shift";
import type { CreditRules, DayEntry } from "../types";

/** Superscripts that refer to a footnote. */
export const MARKERS = {
  nextDay: "+1",
  reducedCredit: "*",
  approvedOvertime: "OT",
  openSession: "†",
  deductedBreak: "‡",
} as const;

export type Marker = (typeof MARKERS)[keyof typeof MARKERS];

const DAY_OFF_LABELS = { work: null, holiday: "Holiday", absent: "Absent" } as const;

export interface ReportDay {
  entry: DayEntry;
  dayOffLabel: string | null;
  creditedHours: string;
  /** The reasons why `creditedHours` does not simply follow from the times and the credit rules. */
  hoursMarkers: Marker[];
}

function listHoursMarkers(entry: DayEntry, rules: CreditRules): Marker[] {
  if (entry.type !== "work") return [];
  const markers: Marker[] = [];
  if (calculateCreditedMinutes({ ...entry, isOvertimeApproved: false }, rules) < entry.minutes) {
    markers.push(entry.isOvertimeApproved ? MARKERS.approvedOvertime : MARKERS.reducedCredit);
  }
  if (listUnpairedBlankFields(entry).length > 0) markers.push(MARKERS.openSession);
  return markers;
}

export function createReportDay(entry: DayEntry, rules: CreditRules): ReportDay {
  return {
    entry,
    dayOffLabel: DAY_OFF_LABELS[entry.type],
    creditedHours: formatDuration(calculateCreditedMinutes(entry, rules)),
    hoursMarkers: listHoursMarkers(entry, rules),
  };
}

export function hasMarker(days: readonly ReportDay[], marker: Marker): boolean {
  return days.some(({ entry, hoursMarkers }) =>
    marker === MARKERS.nextDay ? entry.endsNextDay : hoursMarkers.includes(marker),
  );
}
