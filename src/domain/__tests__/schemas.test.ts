import fc from "fast-check";

import { entryArbitrary, scheduleArbitrary } from "@/test/arbitraries";
import { SPLIT_SCHEDULE } from "@/test/builders";

import { toEntryDraft } from "../entry";
import { parseHoursText } from "../hoursText";
import { entryDraftSchema, localDateSchema, profileSchema, scheduleSchema } from "../schemas";

describe("required hours", () => {
  const parseRequiredHours = (text: string) =>
    profileSchema.shape.requiredHours.safeParse(parseHoursText(text));

  it.each([
    ["486", 486],
    [" 486.5 ", 486.5],
    ["486,5", 486.5],
    ["486.3", 486.3],
    ["1,200", 1200],
    ["1", 1],
    ["10,000", 10000],
  ])("reads %p as %p", (text, expectedHours) => {
    expect(parseRequiredHours(text).data).toBe(expectedHours);
  });

  it.each(["", "0", "-5", "10001", "abc", "1e3", "1.200", "4 86", "486.25"])(
    "rejects %p",
    (text) => {
      expect(parseRequiredHours(text).error?.issues[0]?.message).toBe("requiredHoursInvalid");
    },
  );
});

describe("localDateSchema", () => {
  it.each(["2027-02-30", "2027-02-29", "2027-1-1", "0027-01-01"])("rejects %s", (date) => {
    expect(localDateSchema.safeParse(date).error?.issues[0]?.message).toBe("dateInvalid");
  });

  it("accepts a leap day", () => {
    expect(localDateSchema.parse("2028-02-29")).toBe("2028-02-29");
  });
});

describe("scheduleSchema", () => {
  it("requires a workday", () => {
    const result = scheduleSchema.safeParse({ ...SPLIT_SCHEDULE, workdays: [] });

    expect(result.error?.issues[0]?.message).toBe("workdayRequired");
  });

  it("returns any valid schedule unchanged", () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        expect(scheduleSchema.parse(schedule)).toEqual(schedule);
      }),
    );
  });
});

describe("entryDraftSchema", () => {
  it("returns the draft of any valid entry unchanged", () => {
    fc.assert(
      fc.property(entryArbitrary.map(toEntryDraft), (draft) => {
        expect(entryDraftSchema.parse(draft)).toEqual(draft);
      }),
    );
  });
});
