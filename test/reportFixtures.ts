import { addDays } from "@/src/domain/dates";
import { buildReportHtml } from "@/src/domain/report/buildReportHtml";
import type { ReportRequest } from "@/src/domain/report/reportModel";
import { getFullRange } from "@/src/domain/report/reportRange";
import { isWorkday } from "@/src/domain/schedule";
import type { Logbook, WorkEntry } from "@/src/domain/types";

import { buildWorkEntry, SPLIT_SCHEDULE } from "./builders";

export const COMPLETE_PROFILE = {
  name: "Test Trainee",
  school: "Test College",
  course: "BS Testing",
  company: "Test Company",
  supervisorName: "Test Mentor",
  supervisorPosition: "Team Lead",
};

/** Returns entries on consecutive workdays from Monday 2027-01-11. */
export function buildWorkdayEntries(entryCount: number, overrides: Partial<WorkEntry> = {}) {
  const entries: WorkEntry[] = [];
  for (let date = "2027-01-11"; entries.length < entryCount; date = addDays(date, 1)) {
    if (isWorkday(SPLIT_SCHEDULE, date)) entries.push(buildWorkEntry({ ...overrides, date }));
  }
  return entries;
}

/** Defaults to all dates and the 12-hour clock. */
export function buildTestReport(logbook: Logbook, request: Partial<ReportRequest> = {}) {
  const today = request.today ?? "2030-06-01";
  const range = getFullRange(logbook, today);
  return buildReportHtml(logbook, { range, today, uses24HourClock: false, ...request });
}

/** Returns the text of the body, with one space for each run of tags and white space. */
export function extractBodyText(html: string) {
  return html
    .slice(html.indexOf("<body>"))
    .replace(/(<[^>]*>|\s)+/g, " ")
    .trim();
}
