import { alignSessionsToSchedule, calculateCreditedMinutes } from "../credit";
import { formatDuration } from "../formatFigures";
import { listUnpairedBlankFields } from "../shift";
import { MINUTES_PER_DAY } from "../times";
import { TIME_FIELDS, type CreditRules, type DayEntry, type TimeFieldName } from "../types";
import { fillOpenSessions } from "./openSessions";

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
  /** The recorded times that fall on the day after `entry.date`. */
  nextDayFields: TimeFieldName[];
}

/** The view of the `time` template. */
export interface TimeCell {
  time: string;
  isNextDay: boolean;
}

function listNextDayFields(entry: DayEntry): TimeFieldName[] {
  if (entry.type !== "work") return [];
  if (entry.endsNextDay) return ["pmOut"];
  const startsNextDay = alignSessionsToSchedule(fillOpenSessions(entry)).some(
    ({ start }) => start >= MINUTES_PER_DAY,
  );
  return startsNextDay ? TIME_FIELDS.filter((field) => entry[field] !== null) : [];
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
    nextDayFields: listNextDayFields(entry),
  };
}

export function hasMarker(days: readonly ReportDay[], marker: Marker): boolean {
  return days.some(({ nextDayFields, hoursMarkers }) =>
    marker === MARKERS.nextDay ? nextDayFields.length > 0 : hoursMarkers.includes(marker),
  );
}
