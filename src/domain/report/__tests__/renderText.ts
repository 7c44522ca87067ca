import { buildLogbook } from "@/test/builders";
import { buildTestReport, extractBodyText } from "@/test/reportFixtures";

import type { ReportStyle } from "../../types";
import type { ReportRequest } from "../reportModel";

export function renderText(
  reportStyle: ReportStyle,
  overrides: NonNullable<Parameters<typeof buildLogbook>[0]>,
  request?: Partial<ReportRequest>,
) {
  const logbook = buildLogbook({ ...overrides, settings: { ...overrides.settings, reportStyle } });
  return extractBodyText(buildTestReport(logbook, request));
}
