import { buildStraightShift, NIGHT_SHIFT, SPLIT_SHIFT } from "@/test/builders";

import { BLANK_SHIFT } from "../defaults";
import { toggleShiftMode } from "../shiftMode";

it.each([
  [
    "keeps the first and the last time of a split day",
    SPLIT_SHIFT,
    buildStraightShift("08:00", "17:00"),
  ],
  [
    "keeps an open afternoon open",
    { ...SPLIT_SHIFT, pmOut: null },
    buildStraightShift("08:00", null),
  ],
  [
    "inserts the scheduled lunch",
    buildStraightShift("07:30", "18:00"),
    { ...SPLIT_SHIFT, amIn: "07:30", pmOut: "18:00" },
  ],
  [
    "makes a late shift the afternoon",
    buildStraightShift("14:00", "17:00"),
    { ...BLANK_SHIFT, pmIn: "14:00", pmOut: "17:00" },
  ],
  ["replaces a night shift with the scheduled day", NIGHT_SHIFT, SPLIT_SHIFT],
])("toggleShiftMode %s", (_, shift, expectedShift) => {
  expect(toggleShiftMode(shift, SPLIT_SHIFT)).toEqual(expectedShift);
});
