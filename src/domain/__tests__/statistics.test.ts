import { buildLogbook, buildWorkEntry } from "@/test/builders";

import { listDates } from "../dates";
import { findBestDay, listCumulativeTotals } from "../statistics";

it("findBestDay gives a tie to the earliest date", () => {
  const entries = [
    buildWorkEntry({ date: "2027-01-08", pmOut: "15:00" }),
    buildWorkEntry(),
    buildWorkEntry({ date: "2027-01-12" }),
  ];

  expect(findBestDay(buildLogbook({ entries }))).toEqual({ date: "2027-01-11", minutes: 480 });
});

describe("listCumulativeTotals", () => {
  it("starts from the prior hours", () => {
    expect(
      listCumulativeTotals(
        buildLogbook({ profile: { priorHours: 10 }, entries: [buildWorkEntry()] }),
      ),
    ).toEqual([
      { date: "2027-01-10", minutes: 600 },
      { date: "2027-01-11", minutes: 1080 },
    ]);
  });

  it("ends on the total when it thins a long history", () => {
    const entries = listDates({ from: "2026-01-01", to: "2026-12-31" }).map((date) =>
      buildWorkEntry({ date }),
    );

    expect(listCumulativeTotals(buildLogbook({ entries })).at(-1)).toEqual({
      date: "2026-12-31",
      minutes: 365 * 480,
    });
  });
});
