import type { celebration as english } from "../en/celebration";

export const celebration: typeof english = {
  headline_one: "{{count}} oras.\nNagawa mo, {{name}}.",
  headline_other: "{{count}} oras.\nNagawa mo, {{name}}.",
  perDay: "kada araw",
  firstDay: "unang araw",
};
