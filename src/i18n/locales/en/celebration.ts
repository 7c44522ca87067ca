export const celebration = {
  headline_one: "{{count}} hour.\nYou did it, {{name}}.",
  headline_other: "{{count}} hours.\nYou did it, {{name}}.",
  perDay: "a day",
  firstDay: "first day",
};
