import { getCell, listTimeCells, type ColumnMapping } from "./columnMapping";
import type { SheetRow } from "./parseCsv";

const TOTAL_LABEL = /^\W*(\w+ ){0,2}((sub)?totals?|sum|kabuuan)\b/i;

export function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL.test(cell);
}

/** True when a label such as "Total" replaces the row's date or its first time. */
export function isTotalRow(row: SheetRow, mapping: ColumnMapping): boolean {
  const [firstTimeCell = ""] = listTimeCells(row, mapping);
  return isTotalLabel(getCell(row, mapping, "date")) || isTotalLabel(firstTimeCell);
}
