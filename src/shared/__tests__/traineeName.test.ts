import { getGreetingName, getInitials } from "../traineeName";

it.each([
  ["Given Family", "Given", "GF"],
  ["Family, Given", "Given", "GF"],
  ["Given Family, Jr.", "Given", "GF"],
  ["Ma. Given Family", "Given", "MF"],
  ["given", "given", "G"],
])("%p is greeted as %p, with the initials %p", (name, greetingName, initials) => {
  expect([getGreetingName(name), getInitials(name)]).toEqual([greetingName, initials]);
});
