import { calculateCreditedMinutes } from "../credit";
import { previewEntry } from "../entry";
import { findEntry } from "../entryLookup";
import { MAX_ENTRY_COUNT } from "../limits";
import { MINUTES_PER_TENTH_HOUR } from "../times";
import { calculateProgress, calculateTotals } from "../totals";
import type { DayEntry, EntryDraft, Logbook } from "../types";
import { isExportMapping, type ColumnMapping } from "./columnMapping";
import type { SheetDay } from "./readDays";
import type { ShiftMark } from "./readShift";

export interface PlannedDay {
  draft: EntryDraft;
  /** What saving `draft` would store, without an ID or timestamps. */
  entry: DayEntry;
  creditedMinutes: number;
  marks: ShiftMark[];
  /** The sheet's own total, when it matches neither the worked nor the credited minutes. */
  differingSheetMinutes: number | null;
  /** The entry that the logbook already has on this date. */
  loggedEntry: DayEntry | undefined;
}

export type LoggedDateAction = "keep" | "replace";

export interface ImportOutcome {
  drafts: EntryDraft[];
  importedMinutes: number;
  loggedMinutesBefore: number;
  loggedMinutesAfter: number;
  isOverEntryLimit: boolean;
}

/** A total that the sheet rounds to one decimal is off by up to this much. */
const ROUNDING_TOLERANCE_MINUTES = MINUTES_PER_TENTH_HOUR / 2;

/** Compares a day with the logbook. A logged remark or overtime approval survives a sheet without one. */
export function planDay(day: SheetDay, mapping: ColumnMapping, logbook: Logbook): PlannedDay {
  const { marks, sheetMinutes } = day;
  const draft = { ...day.draft };
  const loggedEntry = findEntry(logbook.entries, draft.date);
  if (loggedEntry && !isExportMapping(mapping)) draft.remark ||= loggedEntry.remark;
  if (loggedEntry && mapping.isOvertimeApproved === undefined) {
    draft.isOvertimeApproved = loggedEntry.isOvertimeApproved;
  }

  const entry = previewEntry(draft, logbook);
  const creditedMinutes = calculateCreditedMinutes(entry, logbook.settings);
  const matchesSheet = [entry.minutes, creditedMinutes].some(
    (minutes) => Math.abs(minutes - (sheetMinutes ?? minutes)) <= ROUNDING_TOLERANCE_MINUTES,
  );
  const differingSheetMinutes = matchesSheet ? null : sheetMinutes;
  return { draft, entry, creditedMinutes, marks, differingSheetMinutes, loggedEntry };
}

/** Returns the drafts to save and their effect on the logbook. */
export function planImport(
  days: readonly PlannedDay[],
  logbook: Logbook,
  loggedDateAction: LoggedDateAction,
): ImportOutcome {
  const savedDays = days.filter(
    ({ loggedEntry }) => !loggedEntry || loggedDateAction === "replace",
  );
  const savedEntries = savedDays.map(({ entry }) => entry);
  const replacedEntries = new Set(savedDays.map(({ loggedEntry }) => loggedEntry));
  const entries = logbook.entries
    .filter((entry) => !replacedEntries.has(entry))
    .concat(savedEntries);
  return {
    drafts: savedDays.map(({ draft }) => draft),
    importedMinutes: calculateTotals(savedEntries, logbook.settings).creditedMinutes,
    loggedMinutesBefore: calculateProgress(logbook).loggedMinutes,
    loggedMinutesAfter: calculateProgress({ ...logbook, entries }).loggedMinutes,
    isOverEntryLimit: entries.length > MAX_ENTRY_COUNT,
  };
}
