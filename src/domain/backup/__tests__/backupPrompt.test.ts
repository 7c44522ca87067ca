import { buildLogbook, buildWorkEntry } from "@/test/builders";

import { addDays, listDates, toInstant } from "../../dates";
import { isBackupDue } from "../backupPrompt";

it.each([
  ["five entries and no backup", 5, null, true],
  ["four entries and no backup", 4, null, false],
  ["five changes and a backup of 15 days", 5, "2027-01-16", true],
  ["five changes and a backup of 14 days", 5, "2027-01-17", false],
])("isBackupDue with %s", (_, entryCount, backupDate, expectedResult) => {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    buildWorkEntry({ date: addDays("2027-01-20", index), updatedAt: "2027-01-25T00:00:00.000Z" }),
  );
  const lastBackupAt = backupDate && toInstant({ date: backupDate, time: "12:00" }).toISOString();

  expect(isBackupDue(buildLogbook({ entries, settings: { lastBackupAt } }), "2027-01-31")).toBe(
    expectedResult,
  );
});

it("isBackupDue ignores entries that the last backup already has", () => {
  const entries = listDates({ from: "2026-12-01", to: "2026-12-10" }).map((date) =>
    buildWorkEntry({ date }),
  );

  expect(
    isBackupDue(
      buildLogbook({ entries, settings: { lastBackupAt: "2027-01-05T00:00:00.000Z" } }),
      "2027-03-01",
    ),
  ).toBe(false);
});
