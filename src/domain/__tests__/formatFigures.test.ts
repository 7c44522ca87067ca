import {
  formatAverageHours,
  formatDuration,
  formatProgress,
  formatShortDuration,
} from "../formatFigures";

describe("formatProgress", () => {
  it.each([
    [0, "0", "486", 0],
    [480, "8", "478", 1],
    [14_584, "243.1", "242.9", 50],
    [29_158, "485.9", "0.1", 99],
    [29_160, "486", "0", 100],
    [29_280, "488", "0", 100],
  ])(
    "shows %i of 29,160 minutes as %s with %s remaining",
    (loggedMinutes, logged, remaining, percent) => {
      const figures = formatProgress({ loggedMinutes, requiredMinutes: 29_160 });

      expect(figures).toEqual({ logged, remaining, percent, required: "486" });
    },
  );
});

it.each([
  [0, "0h"],
  [45, "45m"],
  [465, "7h 45m"],
  [480, "8h"],
  [20 * 465, "155h"],
])("formatDuration shows %i minutes as %s", (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

it("formatShortDuration rounds to a tenth of an hour", () => {
  expect(formatShortDuration(465)).toBe("7.8h");
});

it("formatAverageHours keeps the decimal of a whole number", () => {
  expect(formatAverageHours(420)).toBe("7.0");
});
