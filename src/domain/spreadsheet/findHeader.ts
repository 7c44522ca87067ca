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

function countKnownLabels({ cells }: SheetRow): number {
  return cells.filter((cell) => isTimeLabel(cell) || interpretLabel(cell).field).length;
}

function scoreRow(row: SheetRow): number {
  const labelCount = row.cells.filter((cell) => !isBlankCell(cell)).length;
  const knownCount = countKnownLabels(row);
  return knownCount >= 2 ? knownCount * KNOWN_LABEL_SCORE + labelCount : labelCount;
}

/** True when `row` adds time labels or the missing date label, which a title row does not. */
function completesHeader(row: SheetRow, mainRow: SheetRow): boolean {
  const isDateLabel = (cell: string): boolean => interpretLabel(cell).field === "date";
  const addsDateLabel = row.cells.some(isDateLabel) && !mainRow.cells.some(isDateLabel);
  return addsDateLabel || row.cells.filter(isTimeLabel).length >= 2;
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
  const firstDayRowNumber = topRows.find(isDayRow)?.rowNumber ?? Infinity;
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
