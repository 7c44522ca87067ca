import { buildLogbook, NIGHT_SCHEDULE } from "@/test/builders";
import { parseMoment, tapQuickLog } from "@/test/tapQuickLog";

import { countOpenSessionMinutes, getDutyStatus } from "../dutyStatus";

it.each([
  [[], "07:00", "notLogged"],

  [["08:00"], "09:00", "onDuty"],
  [["08:00", "12:00"], "14:59", "atLunch"],
  [["08:00", "12:00"], "15:00", "done"],
  [["08:00", "12:00", "13:00", "17:00"], "17:01", "done"],
])("getDutyStatus after the taps %j, at %s, is %s", (taps, moment, expectedStatus) => {
  expect(getDutyStatus(tapQuickLog(buildLogbook(), taps), parseMoment(moment))).toBe(
    expectedStatus,
  );
});

it("countOpenSessionMinutes counts across midnight", () => {
  const logbook = tapQuickLog(buildLogbook({ schedule: NIGHT_SCHEDULE }), ["22:00"]);

  expect(countOpenSessionMinutes(logbook, parseMoment("01-12 01:30"))).toBe(210);
});
