import { getMonth } from "../dates";
import { formatTime } from "../formatDateTime";
import { formatDuration } from "../formatFigures";
import type { ClockTime, TimeFieldName } from "../types";
import { groupItems } from "./groupItems";
import { getContentArea } from "./paper";
import { wrapParagraphs } from "./paragraphs";
import { hasMarker, MARKERS, type ReportDay } from "./reportDay";
import { sumCreditedMinutes, type ReportModel } from "./reportModel";
import { formatReportDate } from "./reportText";
import { layOutTablePages, type TableSection } from "./tablePages";
import type { DocumentView } from "./templates/document";
import { TABLE_SIZES } from "./templates/tablePage";
import { TIME_RECORD_ROW_PADDING } from "./templates/timeRecord";

/** In points. Remarks take the remaining width; without them, these columns share it. */
const COLUMN_WIDTHS = { date: 68, weekday: 28, time: 48, worked: 44, credited: 58 } as const;

interface TimeCells extends Record<TimeFieldName, string> {
  date: string;
  weekday: string;
  /** Null on a split day, whose lunch times take those cells. */
  breakText: string | null;
  workedHours: string;
}

interface TimeRecordView extends DocumentView {
  columnWidths: number[];
  columnCount: number;
  /** The number of columns to the left of the credited hours. */
  totalLabelSpan: number;
  hasSplitDays: boolean;
  hasWorkedColumn: boolean;
  hasRemarks: boolean;
}

function createTimeCells({ entry }: ReportDay, uses24HourClock: boolean): TimeCells {
  const formatCell = (time: ClockTime | null): string =>
    time === null ? "—" : formatTime(time, uses24HourClock);
  const breakText = `${entry.breakMinutes > 0 ? formatDuration(entry.breakMinutes) : "No"} break`;
  return {
    date: formatReportDate(entry.date, "shortWithYear"),
    weekday: formatReportDate(entry.date, "weekday"),
    amIn: formatCell(entry.amIn),
    amOut: formatCell(entry.amOut),
    pmIn: formatCell(entry.pmIn),
    pmOut: formatCell(entry.pmOut),
    breakText: entry.mode === "straight" ? breakText : null,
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
  const sections = [...daysByMonth].map(([month, days]): TableSection => {
    const heading = formatReportDate(`${month}-01`, "month");
    return {
      heading,
      subheading: "",
      rows: days.map((day) => ({
        ...createTimeCells(day, model.uses24HourClock),
        day,
        lines: hasRemarks
          ? wrapParagraphs([{ text: day.entry.remark, isListItem: false }], remarkWidth)
          : [],
      })),
      totals: [
        { label: `${heading} total`, hours: formatDuration(sumCreditedMinutes(days, model)) },
      ],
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
