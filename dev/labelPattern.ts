export type ControlRole = "button" | "tab" | "radio" | "checkbox" | "switch";

/** Matches an accessible name that is `label`, or that continues after it with a comma. */
export function toLabelPattern(label: string | RegExp): RegExp {
  if (label instanceof RegExp) return label;
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(,|$)`);
}
