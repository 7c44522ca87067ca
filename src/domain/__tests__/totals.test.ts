import { buildDayOffEntry, buildLogbook, buildWorkEntry } from "@/test/builders";

import { calculateProgress } from "../totals";

describe("calculateProgress", () => {
  it("counts prior hours in the total but not in the days or the average", () => {
    const logbook = buildLogbook({ profile: { priorHours: 100 }, entries: [buildWorkEntry()] });

    expect(calculateProgress(logbook)).toMatchObject({
      loggedMinutes: 108 * 60,
      remainingMinutes: 378 * 60,
      completedDayCount: 1,
      averageMinutes: 480,
    });
  });

  it("counts only entries with minutes as completed days", () => {
    const entries = [
      buildWorkEntry({ date: "2027-01-11" }),
      buildWorkEntry({ date: "2027-01-12", amOut: null, pmIn: null, pmOut: null }),
      buildDayOffEntry({ date: "2027-01-13" }),
    ];

    expect(calculateProgress(buildLogbook({ entries })).completedDayCount).toBe(1);
  });

  it("has no average without a completed day", () => {
    expect(calculateProgress(buildLogbook()).averageMinutes).toBeNull();
  });

  it("keeps the remaining minutes at 0 beyond the target", () => {
    const logbook = buildLogbook({ profile: { requiredHours: 6 }, entries: [buildWorkEntry()] });

    expect(calculateProgress(logbook)).toMatchObject({
      remainingMinutes: 0,
      isTargetReached: true,
    });
  });
});
