import { buildLogbook, buildWorkEntry } from "@/test/builders";
import { tapQuickLog } from "@/test/tapQuickLog";

import { proposeCompleteDay } from "../dayProposal";

function proposeAfterTaps(taps: string[]) {
  const [entry] = tapQuickLog(buildLogbook(), taps).entries;
  if (entry?.type !== "work") throw new Error("The taps created no work entry.");
  return proposeCompleteDay(entry);
}

describe("proposeCompleteDay", () => {
  it.each([
    [["08:00", "17:00"], ["08:00", "12:00", "13:00", "17:00"], ["amOut", "pmIn"], 480],
    [["08:00", "12:05", "17:00"], ["08:00", "12:05", "13:00", "17:00"], ["pmIn"], 485],
    [["08:00", "12:55", "17:00"], ["08:00", "12:00", "12:55", "17:00"], ["amOut"], 485],
    [["12:30", "17:00"], [null, null, "12:30", "17:00"], [], 270],
  ])(
    "completes the taps %j as %j",
    (taps, [amIn, amOut, pmIn, pmOut], suggestedFields, minutes) => {
      const proposal = proposeAfterTaps(taps);

      expect(proposal).toMatchObject({ shift: { amIn, amOut, pmIn, pmOut }, suggestedFields });
      expect(buildWorkEntry(proposal?.shift).minutes).toBe(minutes);
    },
  );

  it("offers a straight shift of 540 minutes for two taps without a break", () => {
    const shift = proposeAfterTaps(["08:00", "17:00"])?.shiftWithoutBreak;

    expect(buildWorkEntry(shift)).toMatchObject({ mode: "straight", minutes: 540 });
  });

  it.each([
    ["the last tap is before the middle of the afternoon", ["08:00", "14:59"]],
    ["the previous tap was already after that middle", ["08:00", "15:10", "17:00"]],
    ["the last tap fills pmOut", ["08:00", "12:00", "13:00", "17:00"]],
    ["the result would be invalid", ["12:40", "12:50", "17:00"]],
  ])("proposes nothing when %s", (_, taps) => {
    expect(proposeAfterTaps(taps)).toBeNull();
  });
});
