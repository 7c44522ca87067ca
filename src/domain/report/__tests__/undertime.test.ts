import fc from "fast-check";

import { entryArbitrary } from "@/test/arbitraries";
import { buildStraightShift, buildWorkEntry, NIGHT_SHIFT } from "@/test/builders";

import { calculateUndertimeMinutes } from "../undertime";

const DAY_SHIFT = buildStraightShift("08:00", "17:00", { breakMinutes: 60 });

it.each([
  ["does not offset a late arrival with a late departure", { amIn: "08:20", pmOut: "17:40" }, 20],
  [
    "adds both ends of both sessions",
    { amIn: "08:01", amOut: "11:58", pmIn: "13:04", pmOut: "16:52" },
    15,
  ],
  ["counts a missed session in full", { amIn: null, amOut: null }, 240],
  ["does not treat a blank time out as an early departure", { pmIn: "13:10", pmOut: null }, 10],
  [
    "counts the missed afternoon after an open morning",
    { amOut: null, pmIn: null, pmOut: null },
    240,
  ],
  ["does not treat a blank time in as a late arrival", { amIn: null, amOut: "11:45" }, 15],
  [
    "counts only the late arrival of an open night shift",
    { ...buildStraightShift("22:10", null), scheduledShift: NIGHT_SHIFT },
    10,
  ],
  [
    "counts only the late arrival of an open morning on a straight schedule",
    { amIn: "08:20", amOut: null, scheduledShift: DAY_SHIFT },
    20,
  ],
  ["is 0 for a straight shift that covers a split schedule", DAY_SHIFT, 0],
  ["is 0 for a lunch inside a straight schedule", { scheduledShift: DAY_SHIFT }, 0],
  [
    "counts an arrival after midnight from the start of the night shift",
    { ...buildStraightShift("00:10", "06:00"), scheduledShift: NIGHT_SHIFT },
    130,
  ],
  [
    "is at most the scheduled minutes",
    { ...buildStraightShift("18:00", "22:00"), scheduledShift: DAY_SHIFT },
    480,
  ],
  [
    "excludes the scheduled break from a missed half day",
    { ...buildStraightShift("08:00", "12:00"), scheduledShift: DAY_SHIFT },
    240,
  ],
  [
    "is not offset by approved overtime",
    { amIn: "08:20", pmOut: "19:00", isOvertimeApproved: true },
    20,
  ],
])("%s", (_, fields, expectedMinutes) => {
  expect(calculateUndertimeMinutes(buildWorkEntry(fields))).toBe(expectedMinutes);
});

it("is 0 for any shift worked exactly as scheduled", () => {
  fc.assert(
    fc.property(entryArbitrary, ({ scheduledShift }) => {
      expect(calculateUndertimeMinutes(buildWorkEntry({ ...scheduledShift, scheduledShift }))).toBe(
        0,
      );
    }),
  );
});
