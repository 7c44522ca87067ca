import Papa from "papaparse";

import { calculateCreditedMinutes } from "../credit";
import { MINUTES_PER_HOUR } from "../times";
import { TIME_FIELDS, type CreditRules, type DayEntry } from "../types";
import { escapeRemark } from "./remarkCell";

export const EXPORT_HEADER = [
  "Date",
  "Type",
  "Mode",
  "AM in",
  "AM out",
  "PM in",
  "PM out",
  "Ends next day",
  "Break minutes",
  "Overtime approved",
  "Worked hours",
  "Credited hours",
  "Remark",
];

// With two decimals, the sum of a few weeks of rows would already be minutes off.
const HOURS_DECIMAL_COUNT = 4;

function toDecimalHours(minutes: number): number {
  return Number((minutes / MINUTES_PER_HOUR).toFixed(HOURS_DECIMAL_COUNT));
}

// Spreadsheet programs translate TRUE and FALSE when they save, but leave these words alone.
function formatBoolean(value: boolean): string {
  return value ? "yes" : "no";
}

/** Returns one row for each entry, after a byte-order mark that makes Excel decode UTF-8. */
export function serializeCsv(entries: readonly DayEntry[], rules: CreditRules): string {
  const rows = entries.map((entry) => [
    entry.date,
    entry.type,
    entry.mode,
    ...TIME_FIELDS.map((field) => entry[field]),
    formatBoolean(entry.endsNextDay),
    entry.breakMinutes,
    formatBoolean(entry.isOvertimeApproved),
    toDecimalHours(entry.minutes),
    toDecimalHours(calculateCreditedMinutes(entry, rules)),
    escapeRemark(entry.remark),
  ]);
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([EXPORT_HEADER, ...rows])}\r\n`;
}
