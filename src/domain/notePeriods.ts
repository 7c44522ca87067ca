import { addDays, DAYS_PER_WEEK, getMonth, getWeekRange } from "./dates";
import type { LocalDate, LocalMonth, Note } from "./types";

export interface NoteGroup {
  period: "upcoming" | "thisWeek" | "lastWeek" | "month";
  /** The month of the group's newest note. */
  month: LocalMonth;
  notes: Note[];
}

/** Groups recent notes by week and older ones by month. `notes` must be newest first. */
export function groupNotesByPeriod(notes: readonly Note[], today: LocalDate): NoteGroup[] {
  const thisWeekStart = getWeekRange(today).from;
  const lastWeekStart = addDays(thisWeekStart, -DAYS_PER_WEEK);

  function getPeriod(date: LocalDate): NoteGroup["period"] {
    if (date > today) return "upcoming";
    if (date >= thisWeekStart) return "thisWeek";
    return date >= lastWeekStart ? "lastWeek" : "month";
  }

  const groups: NoteGroup[] = [];
  for (const note of notes) {
    const period = getPeriod(note.date);
    const group = groups.at(-1);
    if (group?.period === period && (period !== "month" || note.date.startsWith(group.month))) {
      group.notes.push(note);
    } else {
      groups.push({ period, month: getMonth(note.date), notes: [note] });
    }
  }
  return groups;
}
