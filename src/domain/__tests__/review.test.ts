import {
  buildLogbook,
  buildStraightShift,
  buildWorkEntry,
  NIGHT_SCHEDULE,
  NIGHT_SHIFT,
  SPLIT_SHIFT,
} from "@/test/builders";
import { parseMoment, tapQuickLog } from "@/test/tapQuickLog";

import { findActiveDate } from "../activeDate";
import { getReviewReason, listEntriesToReview } from "../review";
import { proposeReviewFix } from "../reviewFix";

const MORNING_ONLY = { pmIn: null, pmOut: null };

describe("getReviewReason", () => {
  it.each([
    ["a blank time out", { pmOut: null }, "missingTimeOut"],
    ["a blank time in", { amIn: null }, "missingTimeIn"],
    ["a morning that runs to 17:00", { ...MORNING_ONLY, amOut: "17:00" }, "missingLunch"],
    ["a morning that ends at 14:00", { ...MORNING_ONLY, amOut: "14:00" }, null],
    [
      "a session that starts after lunch began",
      { ...MORNING_ONLY, amIn: "12:30", amOut: "17:00" },
      null,
    ],
    ["a straight shift through lunch", buildStraightShift("08:00", "17:00"), null],
    ["a complete day", {}, null],
  ])("for %s on the next day", (_, fields, expectedReason) => {
    expect(getReviewReason(buildWorkEntry(fields), "2027-01-12")).toBe(expectedReason);
  });

  it("does not flag today's open session", () => {
    expect(getReviewReason(buildWorkEntry({ pmOut: null }), "2027-01-11")).toBeNull();
  });

  it.each([
    ["01-12 13:59", 0],
    ["01-12 14:00", 1],
  ])(
    "flags an open night shift only once Quick Log cannot close it (%s)",
    (moment, expectedCount) => {
      const logbook = tapQuickLog(buildLogbook({ schedule: NIGHT_SCHEDULE }), ["22:00"]);

      expect(
        listEntriesToReview(logbook.entries, findActiveDate(logbook, parseMoment(moment))),
      ).toHaveLength(expectedCount);
    },
  );
});

describe("proposeReviewFix", () => {
  it("suggests the scheduled time out", () => {
    expect(proposeReviewFix(buildWorkEntry({ pmOut: null }))).toEqual({
      shift: SPLIT_SHIFT,
      suggestedFields: ["pmOut"],
    });
  });

  it.each([
    ["only a time in", { amOut: null, pmIn: null, pmOut: null }, ["amOut", "pmIn", "pmOut"]],
    ["a stray tap at 15:10", { amOut: "15:10", pmIn: "17:00", pmOut: null }, ["amOut", "pmIn"]],
  ])("suggests the rest of a day that has %s", (_, fields, suggestedFields) => {
    expect(proposeReviewFix(buildWorkEntry(fields))).toMatchObject({
      shift: SPLIT_SHIFT,
      suggestedFields,
    });
  });

  it("suggests no night shift on a day schedule", () => {
    expect(
      proposeReviewFix({
        ...buildStraightShift("23:00", null),
        scheduledShift: buildStraightShift("06:00", "12:00"),
      }),
    ).toBeNull();
  });

  it("suggests no shift of almost 24 hours on a night schedule", () => {
    expect(
      proposeReviewFix({ ...buildStraightShift("06:02", null), scheduledShift: NIGHT_SHIFT }),
    ).toBeNull();
  });

  it("ends an open night shift on the next day", () => {
    const entry = buildWorkEntry({
      ...buildStraightShift("22:00", null),
      scheduledShift: NIGHT_SHIFT,
    });

    expect(proposeReviewFix(entry)?.shift).toEqual(NIGHT_SHIFT);
  });

  it.each([
    ["split", { amIn: null, amOut: null, pmIn: "17:30", pmOut: null }],
    ["straight", buildStraightShift("17:30", null)],
  ])("suggests nothing for a %s session that starts after the scheduled end", (_, fields) => {
    expect(proposeReviewFix(buildWorkEntry(fields))).toBeNull();
  });
});
