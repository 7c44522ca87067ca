import { screen } from "@testing-library/react-native";

import type { Logbook } from "@/src/domain/types";

import { buildDayOffEntry, buildLogbook, buildWorkEntry } from "../builders";
import type { TestServices } from "../createTestServices";
import { renderApp } from "../renderApp";
import { COMPLETE_PROFILE, extractBodyText } from "../reportFixtures";

// The clock starts on Monday 2027-01-11 at 18:00.

export const LOGBOOK = buildLogbook({
  profile: COMPLETE_PROFILE,
  entries: [
    buildWorkEntry({ date: "2026-12-28" }),
    buildDayOffEntry({ date: "2027-01-01" }),
    buildWorkEntry({ date: "2027-01-11", pmOut: "16:45" }),
  ],
});
export const REPORT_FILE = expect.objectContaining({
  name: "OJT report - Test Trainee - 2026-12-28 to 2027-01-11.pdf",
  mimeType: "application/pdf",
});

export function renderReport(overrides: Partial<Logbook> = {}) {
  return renderApp({ logbook: { ...LOGBOOK, ...overrides }, route: "/report" });
}

export async function readPreviewText({ fileStore }: TestServices) {
  return extractBodyText(await fileStore.readText(screen.getByTestId("pdf-viewer").props.uri));
}
