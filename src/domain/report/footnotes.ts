import { formatDuration } from "../formatFigures";
import { hasMarker, MARKERS, type Marker, type ReportDay } from "./reportDay";
import type { ReportModel } from "./reportModel";
import { formatSessions } from "./reportText";
import { estimateTextHeight, type TextStyle } from "./textLayout";

export interface Footnote {
  marker: Marker;
  text: string;
}

/** Quotes the scheduled hours if all reduced days have the same ones. */
function describeCreditRules(
  days: readonly ReportDay[],
  { settings, uses24HourClock }: ReportModel,
): string {
  const limits: string[] = [];
  if (settings.countsScheduledHoursOnly) {
    const [hours, ...otherHours] = new Set(
      days
        .filter(({ hoursMarkers }) => hoursMarkers.includes(MARKERS.reducedCredit))
        .map(({ entry }) => formatSessions(entry.scheduledShift, uses24HourClock)),
    );
    limits.push(`the scheduled hours${otherHours.length === 0 ? ` (${hours})` : ""}`);
  }
  if (settings.dailyCapMinutes !== null) {
    limits.push(`${formatDuration(settings.dailyCapMinutes)} a day`);
  }
  return `Credit is limited to ${limits.join(" and to ")}.`;
}

/** Explains each marker that `days` have. A Journal prints no times, and so no next-day marker. */
export function listFootnotes(days: readonly ReportDay[], model: ReportModel): Footnote[] {
  const hasTimes = model.settings.reportStyle !== "journal";
  return [
    {
      marker: MARKERS.nextDay,
      text: "On the next day. The hours count on the day the shift began.",
    },
    { marker: MARKERS.reducedCredit, text: describeCreditRules(days, model) },
    { marker: MARKERS.approvedOvertime, text: "Approved overtime, credited in full." },
    {
      marker: MARKERS.openSession,
      text: "A session without a time in or a time out is not counted.",
    },
  ].filter(({ marker }) => hasMarker(days, marker) && (hasTimes || marker !== MARKERS.nextDay));
}

export function estimateFootnotesHeight(
  footnotes: readonly Footnote[],
  width: number,
  style: TextStyle,
): number {
  return footnotes.reduce(
    (height, { marker, text }) => height + estimateTextHeight(`${marker} ${text}`, width, style),
    0,
  );
}
