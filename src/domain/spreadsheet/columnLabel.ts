import type { TimeFieldName } from "../types";
import type { ImportField } from "./columnMapping";

type NamedField = Exclude<ImportField, TimeFieldName>;

/** What the words of a column's label say. Each part is null when they do not say it. */
export interface LabelMeaning {
  field: NamedField | null;
  direction: "in" | "out" | null;
  session: "morning" | "lunch" | "afternoon" | "overtime" | null;
}

type Patterns<Value> = [Value, RegExp][];

const MAX_LABEL_LENGTH = 80;

const DATE_WORD = /\b(date|petsa)\b/;

// In each list, the first match wins.
const FIELD_PATTERNS: Patterns<NamedField> = [
  ["endsNextDay", /\b(next day|overnight)\b/],
  ["isOvertimeApproved", /\b(overtime|ot) approved\b/],
  ["date", DATE_WORD],
  ["date", /^(days?|araw)$/],
  ["remark", /\b(remark|note|task|activit|accomplishment|description|comment|gawain)/],
  ["type", /\b(type|status|attendance)\b/],
  ["mode", /\bmode\b/],
  // "Hours less lunch" is a total, but "Lunch (hours)" and "Hours of break" are breaks.
  ["hours", /\b(hours|hrs)\b(?! of (break|lunch)).*\b(break|lunch)/],
  ["breakMinutes", /\b(break|lunch)/],
  ["hours", /\b(hours|hrs|total|duration)\b|^oras$/],
];
const DIRECTION_PATTERNS: Patterns<LabelMeaning["direction"]> = [
  ["in", /\b(in|arrival|arrived?|start(ed)?|from|(pag)?pasok)\b/],
  ["out", /\b(out|departure|end(ed)?|finish(ed)?|to|(pag)?labas|uwi)\b/],
];
const SESSION_PATTERNS: Patterns<LabelMeaning["session"]> = [
  ["overtime", /\b(overtime|ot)\b/],
  ["morning", /\b(am|morning|umaga)\b/],
  ["afternoon", /\b(pm|afternoon|hapon)\b/],
];

/** `A.M._In`, `amIn` and `AMIN` all become `am in`. Drops format hints such as `(AM/PM)`. */
function toWords(label: string): string {
  return label
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ")
    .replace(/\b([ap]) m\b/g, "$1m")
    .replace(/\b(time|am|pm|log|clock|check)(in|out)\b/, "$1 $2")
    .replace(/\bam pm\b|(?<!time )\bin (?=charge|hours|hrs|min)/g, "")
    .trim();
}

function findMatch<Value>(patterns: Patterns<Value>, words: string): Value | null {
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function interpretLabel(label: string): LabelMeaning {
  const words = toWords(label);
  const field = findMatch(FIELD_PATTERNS, words);
  const direction = findMatch(DIRECTION_PATTERNS, words);
  const session = findMatch(SESSION_PATTERNS, words);
  // "Lunch in" starts the break in some sheets and ends it in others, so its direction says nothing.
  if (field === "breakMinutes" && direction)
    return { field: null, direction: null, session: "lunch" };
  const namesTime = /\b(time|am|pm) (in|out)\b|\b(in|out)$/.test(words);
  return { field: namesTime ? null : field, direction, session };
}

/** False for "Day", whose column may hold a weekday or a running count. */
export function hasDateWord(label: string): boolean {
  return DATE_WORD.test(toWords(label));
}
