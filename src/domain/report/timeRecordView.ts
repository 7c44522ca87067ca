import { getMonth, getMonthRange } from "../dates";
import { formatTime } from "../formatDateTime";
import { formatDuration } from "../formatFigures";
import { TIME_FIELDS, type TimeFieldName } from "../types";
import { groupItems } from "./groupItems";
import { getContentArea } from "./paper";
import { wrapParagraphs } from "./paragraphs";
import { hasMarker, MARKERS, type ReportDay, type TimeCell } from "./reportDay";
import type { ReportModel } from "./reportModel";
import { formatReportDate } from "./reportText";
import {
  createSectionTotal,
  layOutTablePages,
  type TablePage,
  type TableRow,
  type TableSection,
} from "./tablePages";
import type { DocumentView } from "./templates/document";
import { TABLE_SIZES } from "./templates/tablePage";
import { TIME_RECORD_ROW_PADDING } from "./templates/timeRecord";

/** In points. Remarks take the remaining width; without them, these columns share it. */
const COLUMN_WIDTHS = { date: 68, weekday: 28, time: 48, worked: 44, credited: 58 } as const;

interface RowCells {
  date: string;
  weekday: string;
  /** In the order of `TIME_FIELDS`. */
  times: TimeCell[];
  /** Printed instead of `times`. Null on a split day. */
  straightShift: { timeIn: TimeCell; timeOut: TimeCell; breakText: string } | null;
  workedHours: string;
}

type TimeRecordRow = TableRow & RowCells;

export interface TimeRecordView extends DocumentView<TablePage<TimeRecordRow>> {
  columnWidths: number[];
  columnCount: number;
  /** The number of columns to the left of the credited hours. */
  totalLabelSpan: number;
  hasSplitDays: boolean;
  hasWorkedColumn: boolean;
  hasRemarks: boolean;
}

function createRowCells({ entry, nextDayFields }: ReportDay, uses24HourClock: boolean): RowCells {
  const createCell = (field: TimeFieldName): TimeCell => ({
    time: entry[field] === null ? "—" : formatTime(entry[field], uses24HourClock),
    isNextDay: nextDayFields.includes(field),
  });
  const breakText = `${entry.breakMinutes > 0 ? formatDuration(entry.breakMinutes) : "No"} break`;
  return {
    date: formatReportDate(entry.date, "shortWithYear"),
    weekday: formatReportDate(entry.date, "weekday"),
    times: TIME_FIELDS.map(createCell),
    straightShift:
      entry.mode === "straight"
        ? { timeIn: createCell("amIn"), timeOut: createCell("pmOut"), breakText }
        : null,
    workedHours: formatDuration(entry.minutes),
  };
}

/** The Table style, and the Detailed style, which adds a column of remarks. */
export function createTimeRecordView(model: ReportModel): TimeRecordView {
  const hasRemarks = model.settings.reportStyle === "detailed";
  const hasWorkedColumn = hasMarker(model.days, MARKERS.reducedCredit);
  const { date, weekday, time, worked, credited } = COLUMN_WIDTHS;
  const hoursWidths = hasWorkedColumn ? [worked, credited] : [credited];
  const columnWidths: number[] = [date, weekday, time, time, time, time, ...hoursWidths];
  const remarkWidth =
    getContentArea(model.paper).width -
    columnWidths.reduce((total, width) => total + width) -
    2 * TABLE_SIZES.cellPadding;

  const daysByMonth = groupItems(model.days, ({ entry }) => getMonth(entry.date));
  const sections = [...daysByMonth].map(([month, days]): TableSection<TimeRecordRow> => {
    const heading = formatReportDate(`${month}-01`, "month");
    return {
      heading,
      subheading: "",
      rows: days.map((day) => ({
        ...createRowCells(day, model.uses24HourClock),
        day,
        lines: hasRemarks
          ? wrapParagraphs([{ text: day.entry.remark, isListItem: false }], remarkWidth)
          : [],
      })),
      totals: [createSectionTotal(heading, getMonthRange(month), model)],
    };
  });

  return {
    title: hasRemarks ? "Detailed Time Record" : "Daily Time Record",
    pages: layOutTablePages(model, sections, {
      rowPadding: TIME_RECORD_ROW_PADDING,
      sectionTotal: TABLE_SIZES.total,
    }),
    columnWidths,
    columnCount: columnWidths.length + (hasRemarks ? 1 : 0),
    totalLabelSpan: columnWidths.length - 1,
    hasSplitDays: model.days.some(({ entry }) => entry.mode === "split"),
    hasWorkedColumn,
    hasRemarks,
  };
}
