import type { Page } from "@playwright/test";

import { listDates } from "@/src/domain/dates";

import { pickFile } from "../../openApp";
import { dismissSnapshotErrorBefore, pressControls, type GalleryState } from "../galleryState";

type Prepare = (page: Page) => Promise<void>;

const TYPICAL_CSV = `Daily time record
Date,A.M.,,P.M.,,Hours,Tasks
,In,Out,In,Out,,
1/18/2027,8:00,12:00,1:00,5:00,8,Orientation
1/19/2027,7:55,12:05,1:00,5:30,8.67,Set up two workstations
1/20/2027,8:10,12:00,-,-,3.83,Class in the afternoon
1/21/2027,HOLIDAY,,,,,
1/22/2027,8:00,12:00,1:00,5:00,8,Labelled the patch panel
Total,,,,,28.5,`;

const UNREADABLE_ROWS_CSV = `${TYPICAL_CSV}
1/25/2027,8:00,12:00,1:00,5:7O,8,
1/26/2027,8:00 AM,12:00 PM,1:00 AM,5:00 AM,8,
1/27/2027,8:00,12:00,1:00,0:00,8,
1/32/2027,8:00,12:00,1:00,5:00,8,`;

const TWO_TIMES_CSV = `Date,Time in,Time out,Hours
2027-01-18,8:00,5:00,8
2027-01-19,16:00,1:00,9
2027-01-20,8:00,,
2027-01-21,8:00,12:00,4`;

const FIXED_BREAK_CSV = `Date,In,Out,In,Out,Break
2027-01-18,8:00,12:00,1:00,5:00,60
2027-01-19,8:00,12:05,1:00,5:00,60`;

const LOGGED_DATES_CSV = `Date,Time in,Time out,Break
2027-03-13,8:00 AM,12:00 PM,0
2027-03-15,8:00 AM,5:00 PM,60
2027-03-16,8:00 AM,6:00 PM,60`;

const OVERTIME_CSV = `Date of training,Morning time of arrival,Morning time of departure,Afternoon time of arrival,Afternoon time of departure,Overtime in,Overtime out
"Monday, January 18, 2027",8:00:00 AM,12:00:00 PM,1:00:00 PM,5:00:00 PM,6:00:00 PM,8:00:00 PM`;

function createCsv(dateCells: string[]): string {
  const rows = dateCells.map((dateCell) => `${dateCell},8:00,12:00,1:00,5:00`);
  return ["Date,AM in,AM out,PM in,PM out", ...rows].join("\n");
}

/** Picks a file, then presses controls. */
function pickCsv(
  text: string,
  steps: Parameters<typeof pressControls> = [],
  fileName = "OJT time record.csv",
): Prepare {
  return async (page) => {
    await pickFile(page, "Choose a CSV file", fileName, text);
    await pressControls(...steps)(page);
  };
}

const STATES: Omit<GalleryState, "route">[] = [
  { name: "typical" },
  { name: "empty", options: { sample: "empty" } },
  { name: "export-saved", prepare: pressControls("Save to folder") },
  { name: "export-busy", options: { stall: "disk" }, prepare: pressControls("Share CSV") },
  {
    name: "export-failed",
    options: { fail: "disk" },
    prepare: dismissSnapshotErrorBefore(pressControls("Share CSV")),
  },
  { name: "sharing-unavailable", options: { fail: "share" }, prepare: pressControls("Share CSV") },
  { name: "file-workbook", prepare: pickCsv("PK", [], "Time record.xlsx") },
  { name: "file-not-utf8", prepare: pickCsv(`${TYPICAL_CSV}Para\uFFFDaque`) },
  { name: "file-stray-quote", prepare: pickCsv(TYPICAL_CSV.replace("Set up", '"Set up')) },
  { name: "file-empty", prepare: pickCsv("") },
  { name: "file-too-many-rows", prepare: pickCsv(TWO_TIMES_CSV.repeat(3000)) },
  { name: "columns", prepare: pickCsv(TYPICAL_CSV) },
  { name: "columns-picker", prepare: pickCsv(TYPICAL_CSV, ["Lunch in"]) },
  { name: "columns-no-lunch", prepare: pickCsv(TWO_TIMES_CSV) },
  { name: "columns-incomplete", prepare: pickCsv(TYPICAL_CSV, ["Lunch in", ["None", "radio"]]) },
  {
    name: "columns-long-text",
    prepare: pickCsv(OVERTIME_CSV, [], `${"Copy of ".repeat(9)}OJT time record.csv`),
  },
  {
    name: "dates-order",
    prepare: pickCsv(createCsv(["08/01/27", "11/01/27", "12/01/27"]), [
      "Continue",
      ["Day first", "radio"],
    ]),
  },
  { name: "dates-year", prepare: pickCsv(createCsv(["Dec 28", "Jan 4"]), ["Continue"]) },
  { name: "dates-month", prepare: pickCsv(createCsv(["11", "12", "13"]), ["Continue"]) },
  { name: "preview", prepare: pickCsv(TYPICAL_CSV, ["Continue"]) },
  { name: "preview-marks", prepare: pickCsv(TWO_TIMES_CSV, ["Continue"]) },
  { name: "preview-unused-break", prepare: pickCsv(FIXED_BREAK_CSV, ["Continue"]) },
  { name: "preview-unreadable-rows", prepare: pickCsv(UNREADABLE_ROWS_CSV, ["Continue"]) },
  { name: "preview-keep", prepare: pickCsv(LOGGED_DATES_CSV, ["Continue"]) },
  {
    name: "preview-replace",
    prepare: pickCsv(LOGGED_DATES_CSV, ["Continue", ["Replace", "radio"]]),
  },
  {
    name: "preview-no-days",
    prepare: pickCsv(`${createCsv(["2027-11-01"])}\n2027-11-06,SATURDAY\nTotal,,,,8`, ["Continue"]),
  },
  {
    name: "preview-over-limit",
    prepare: pickCsv(createCsv(listDates({ from: "2015-01-01", to: "2025-12-31" })), ["Continue"]),
  },
  {
    name: "import-busy",
    options: { stall: "disk" },
    prepare: pickCsv(TYPICAL_CSV, ["Continue", "Import"]),
  },
  {
    name: "import-failed",
    options: { fail: "disk" },
    prepare: dismissSnapshotErrorBefore(pickCsv(TYPICAL_CSV, ["Continue", "Import"])),
  },
  { name: "import-done", prepare: pickCsv(TYPICAL_CSV, ["Continue", "Import"]) },
];

export const SPREADSHEET_STATES: GalleryState[] = STATES.map((state) => ({
  ...state,
  name: `spreadsheet-${state.name}`,
  route: "/spreadsheet",
}));
