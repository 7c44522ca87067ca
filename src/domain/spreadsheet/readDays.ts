import { compareEntries } from "../ordering";
import type { LocalDate } from "../types";
import { hasSessionColumns, type ColumnMapping } from "./columnMapping";
import type { SheetRow } from "./parseCsv";
import { readRow, type DayReading, type RowContext, type RowProblem } from "./readRow";
import type { Sheet } from "./readSheet";

export interface SheetDay extends DayReading {
  row: SheetRow;
}

export interface UnreadableRow {
  row: SheetRow;
  problem: RowProblem;
}

/** Every row that is neither empty nor the header is in exactly one list. */
export interface SheetDays {
  /** Valid, with distinct dates, in ascending date order. */
  days: SheetDay[];
  unreadableRows: UnreadableRow[];
  skippedRows: SheetRow[];
}

interface ReadDaysOptions {
  mapping: ColumnMapping;
  /** From `readDateColumn`: one for each row of the sheet. */
  dates: (LocalDate | null)[];
  today: LocalDate;
}

/** Identical rows count once. Rows that disagree are all unreadable, because either may be right. */
function addDaysOfDate(result: SheetDays, [firstDay, ...laterDays]: SheetDay[]): void {
  if (!firstDay) return;
  const differingDay = laterDays.find(
    ({ draft }) => JSON.stringify(draft) !== JSON.stringify(firstDay.draft),
  );
  if (!differingDay) {
    result.days.push(firstDay);
    result.skippedRows.push(...laterDays.map(({ row }) => row));
    return;
  }
  for (const { row } of [firstDay, ...laterDays]) {
    const otherRowNumber = (row === firstDay.row ? differingDay : firstDay).row.rowNumber;
    result.unreadableRows.push({ row, problem: { kind: "duplicateDate", otherRowNumber } });
  }
}

export function readDays(sheet: Sheet, { mapping, dates, today }: ReadDaysOptions): SheetDays {
  const context: RowContext = {
    sheet,
    mapping,
    today,
    hasSessionColumns: hasSessionColumns(mapping),
  };
  const result: SheetDays = { days: [], unreadableRows: [], skippedRows: [...sheet.titleRows] };
  const daysByDate = new Map<LocalDate, SheetDay[]>();

  sheet.rows.forEach((row, index) => {
    const reading = readRow(row, dates[index] ?? null, context);
    if (reading.status === "skipped") {
      result.skippedRows.push(row);
    } else if (reading.status === "unreadable") {
      result.unreadableRows.push({ row, problem: reading.problem });
    } else {
      const daysOfDate = daysByDate.get(reading.draft.date) ?? [];
      daysOfDate.push({ ...reading, row });
      daysByDate.set(reading.draft.date, daysOfDate);
    }
  });
  for (const daysOfDate of daysByDate.values()) addDaysOfDate(result, daysOfDate);

  result.days.sort((left, right) => compareEntries(left.draft, right.draft));
  result.unreadableRows.sort((left, right) => left.row.rowNumber - right.row.rowNumber);
  result.skippedRows.sort((left, right) => left.rowNumber - right.rowNumber);
  return result;
}
