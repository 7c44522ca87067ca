import { parseTypedTime } from "../typedTime";

it.each([
  ["12", "00", "PM", "12:00"],
  ["12", "5", "AM", "00:05"],
  ["5", "30", "PM", "17:30"],
  ["0", "00", null, "00:00"],
  ["23", "59", null, "23:59"],
  ["13", "00", "AM", null],
  ["24", "00", null, null],
  ["8", "60", "AM", null],
  ["", "00", "AM", null],
] as const)("parseTypedTime reads %p:%p %p as %p", (hour, minute, meridiem, expectedTime) => {
  expect(parseTypedTime({ hour, minute, meridiem })).toBe(expectedTime);
});
