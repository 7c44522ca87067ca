import { interpretLabel } from "./columnLabel";
import { isEvidentDate } from "./dateCell";
import type { SheetRow } from "./parseCsv";
import { isBlankCell, isEvidentTime, parseTimeCell } from "./timeCell";

interface SheetHeader {
  /** None, one, or two adjacent rows. */
  rows: SheetRow[];
  /** By column index. */
  labels: string[];
}

const MAX_TITLE_ROW_COUNT = 50;
const MIN_LABEL_COUNT = 3;
/** A label that Sanay knows outweighs any number of other cells. */
const KNOWN_LABEL_SCORE = 1000;

/** In a row with in and out labels, a date or time label outweighs any number of other labels. */
const MAIN_LABEL_SCORE = 1_000_000;

function isDayRow({ cells }: SheetRow): boolean {
  return cells.filter(isEvidentTime).length >= 2 && cells.some(isEvidentDate);
}

function hasOnlyText({ cells }: SheetRow): boolean {
  return !cells.some((cell) => parseTimeCell(cell) || isEvidentDate(cell));
}

function isTimeLabel(cell: string): boolean {
  const { field, direction, session } = interpretLabel(cell);
  return field === null && (direction !== null || session !== null);
}

function isDateLabel(cell: string): boolean {
  return interpretLabel(cell).field === "date";
}

function hasInAndOutLabels({ cells }: SheetRow): boolean {
  const directions = cells.filter(isTimeLabel).map((cell) => interpretLabel(cell).direction);
  return directions.includes("in") && directions.includes("out");
}

function countMainLabels(row: SheetRow): number {
  if (!hasInAndOutLabels(row)) return 0;
  return row.cells.filter(isTimeLabel).length + (row.cells.some(isDateLabel) ? 1 : 0);
}

function countKnownLabels({ cells }: SheetRow): number {
  return cells.filter((cell) => isTimeLabel(cell) || interpretLabel(cell).field).length;
}

function scoreRow(row: SheetRow): number {
  const labelCount = row.cells.filter((cell) => !isBlankCell(cell)).length;
  const knownCount = countKnownLabels(row);
  if (knownCount < 2) return labelCount;
  return countMainLabels(row) * MAIN_LABEL_SCORE + knownCount * KNOWN_LABEL_SCORE + labelCount;
}

/** True when `row` adds time labels or the missing date label, which a title row does not. */
function completesHeader(row: SheetRow, mainRow: SheetRow): boolean {
  const addsDateLabel = row.cells.some(isDateLabel) && !mainRow.cells.some(isDateLabel);
  const repeatsInAndOut = hasInAndOutLabels(row) && hasInAndOutLabels(mainRow);
  return addsDateLabel || (row.cells.filter(isTimeLabel).length >= 2 && !repeatsInAndOut);
}

/** A merged cell is saved in only one of its columns, so "A.M." is repeated over "In" and "Out". */
function joinLabels(upperCells: string[], lowerCells: string[]): string[] {
  const labels = Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, () => "");
  const indexes = [...labels.keys()];
  const isGroupLabelLast = isBlankCell(upperCells[lowerCells.findIndex(isTimeLabel)] ?? "");
  let groupLabel = "";
  for (const index of isGroupLabelLast ? indexes.reverse() : indexes) {
    const upperLabel = upperCells[index]?.trim() ?? "";
    const lowerLabel = lowerCells[index]?.trim() ?? "";
    if (upperLabel !== "" || !isTimeLabel(lowerLabel)) groupLabel = upperLabel;
    labels[index] = `${groupLabel} ${lowerLabel}`;
  }
  return labels;
}

/** Finds the row above the first day that looks most like labels, and the other row of a two-row header. */
export function findHeader(rows: SheetRow[]): SheetHeader {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  // A date and times above the in and out labels are a title, such as the start date and schedule.
  const labelRowIndex = topRows.findIndex((row) => hasOnlyText(row) && hasInAndOutLabels(row));
  const firstDayRowNumber = topRows.slice(labelRowIndex + 1).find(isDayRow)?.rowNumber ?? Infinity;
  const [mainRow, ...otherRows] = topRows
    .filter((row) => row.rowNumber < firstDayRowNumber && hasOnlyText(row))
    .map((row) => ({ row, score: scoreRow(row) }))
    .filter(({ score }) => score >= MIN_LABEL_COUNT)
    .sort((left, right) => right.score - left.score || left.row.rowNumber - right.row.rowNumber)
    .map(({ row }) => row);
  if (!mainRow) return { rows: [], labels: [] };

  const secondRow = otherRows.find(
    (row) => Math.abs(row.rowNumber - mainRow.rowNumber) === 1 && completesHeader(row, mainRow),
  );
  if (!secondRow) return { rows: [mainRow], labels: mainRow.cells };
  const [upperRow, lowerRow] =
    secondRow.rowNumber < mainRow.rowNumber ? [secondRow, mainRow] : [mainRow, secondRow];
  return { rows: [upperRow, lowerRow], labels: joinLabels(upperRow.cells, lowerRow.cells) };
}
