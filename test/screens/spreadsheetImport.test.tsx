import { screen } from "@testing-library/react-native";

import { parseBackup } from "@/src/domain/backup/parseBackup";
import { listDates } from "@/src/domain/dates";
import type { Logbook } from "@/src/domain/types";
import { listSnapshots } from "@/src/features/backup/services/snapshots";

import { buildLogbook, buildWorkEntry } from "../builders";
import { stagePickedFile, type TestServices } from "../createTestServices";
import { renderApp } from "../renderApp";
import { getControl, pressControl } from "../userActions";

const HEADER = "Date,Time in,Time out";
const TWO_DAYS_CSV = `${HEADER}\n2027-01-08,8:00,5:00\n2027-01-11,8:00,12:00`;
const MONDAY_LOGBOOK = buildLogbook({ entries: [buildWorkEntry()] });

async function pickCsv(text: string, logbook = buildLogbook(), name = "hours.csv") {
  const services = await renderApp({ logbook, route: "/spreadsheet" });
  await stagePickedFile(services, name, text);
  await pressControl("Choose a CSV file");
  return services;
}

async function previewCsv(text: string, logbook?: Logbook) {
  const services = await pickCsv(text, logbook);
  await pressControl("Continue");
  return services;
}

function readSavedMinutes({ database }: TestServices) {
  return Object.fromEntries(
    database.readSavedLogbook().entries.map(({ date, minutes }) => [date, minutes]),
  );
}

describe("picking a file", () => {
  it.each([
    ["hours.xlsx", "PK", /Save As › CSV UTF-8/],
    ["latin1.csv", `${TWO_DAYS_CSV}\uFFFD`, "This file isn't CSV UTF-8"],
    ["quote.csv", `${HEADER}\n2027-01-08,"8:00,5:00`, "Row 2 has a stray quotation mark"],
    ["empty.csv", "", "This file has no days"],
    ["long.csv", TWO_DAYS_CSV.repeat(5001), /up to 10,000 rows/],
  ])("refuses %s and names the cause", async (name, text, message) => {
    await pickCsv(text, buildLogbook(), name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each([
    ["is over the size limit", 40_000_001, /up to 40 MB/],
    ["cannot be read", 100, "Couldn't open that file"],
  ])("explains a file that %s", async (_, sizeBytes, message) => {
    const { filePicker } = await renderApp({ route: "/spreadsheet" });
    filePicker.pickFile.mockResolvedValueOnce({ name: "hours.csv", uri: "missing", sizeBytes });

    await pressControl("Choose a CSV file");

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe("columns", () => {
  it("imports from a column that the user chooses", async () => {
    const services = await pickCsv(`${HEADER},Actual\n2027-01-08,8:00,17:00,12:00`);

    await pressControl("Time out");
    await pressControl("Actual (D)", "radio");
    await pressControl("Continue");
    await pressControl("Import");

    expect(readSavedMinutes(services)).toEqual({ "2027-01-08": 240 });
  });

  it("names a column whose times would be left out", async () => {
    await pickCsv(`${HEADER},OT in,OT out\n2027-01-08,8:00,17:00,18:00,20:00`);

    expect(screen.getByText("OT in (D), OT out (E)")).toBeOnTheScreen();
  });

  it("does not continue without a time out", async () => {
    await pickCsv(TWO_DAYS_CSV);

    await pressControl("Time out");
    await pressControl("None", "radio");

    expect(getControl("Continue")).toBeDisabled();
  });
});

describe("ambiguous dates", () => {
  it("does not continue without an answer", async () => {
    await previewCsv(`${HEADER}\n08/01/27,8:00,12:00`);

    expect(getControl("Continue")).toBeDisabled();
  });

  it.each([
    ["08/01/27", "Day first", "2027-01-08"],
    ["Dec 28", "2026", "2026-12-28"],
    ["28", "December 2026", "2026-12-28"],
  ])("reads %s with the answer %s as %s", async (dateCell, answer, date) => {
    const services = await previewCsv(`${HEADER}\n${dateCell},8:00,12:00`);

    await pressControl(answer, "radio");
    await pressControl("Continue");
    await pressControl("Import");

    expect(readSavedMinutes(services)).toEqual({ [date]: 240 });
  });
});

describe("preview", () => {
  it("shows the total before and after", async () => {
    await previewCsv(TWO_DAYS_CSV, MONDAY_LOGBOOK);

    expect(screen.getByText("Your total: 8h → 17h")).toBeOnTheScreen();
  });

  it.each([
    ["8:00,5:00", "Read as PM"],
    ["16:00,1:00", "Ends the next day"],
  ])("marks %s as %s", async (timeCells, mark) => {
    await previewCsv(`${HEADER}\n2027-01-08,${timeCells}`);

    expect(screen.getByText(mark)).toBeOnTheScreen();
  });

  it("lists an unreadable row with its number and cause", async () => {
    await previewCsv(`${TWO_DAYS_CSV}\n2027-01-12,8:00,17:00`);

    expect(screen.getByText("Row 4")).toBeOnTheScreen();
    expect(screen.getByText("A future date can only be Holiday or Absent")).toBeOnTheScreen();
  });

  it("refuses more days than the logbook holds", async () => {
    const rows = listDates({ from: "2015-01-01", to: "2025-12-31" }).map(
      (date) => `${date},8:00,17:00`,
    );

    await previewCsv([HEADER, ...rows].join("\n"));

    expect(screen.getByText(/up to 4,000 days/)).toBeOnTheScreen();
    expect(getControl("Import")).toBeDisabled();
  });

  it("goes back to the columns", async () => {
    await previewCsv(TWO_DAYS_CSV);

    await pressControl("Back");

    expect(screen.getByText("Match the columns")).toBeOnTheScreen();
  });
});

describe("importing", () => {
  it("keeps a date that is already logged", async () => {
    const services = await previewCsv(TWO_DAYS_CSV, MONDAY_LOGBOOK);

    await pressControl("Import");

    expect(readSavedMinutes(services)).toEqual({ "2027-01-08": 540, "2027-01-11": 480 });
  });

  it("replaces a logged date when the user chooses Replace", async () => {
    const services = await previewCsv(TWO_DAYS_CSV, MONDAY_LOGBOOK);

    await pressControl("Replace", "radio");
    await pressControl("Import");

    expect(readSavedMinutes(services)).toEqual({ "2027-01-08": 540, "2027-01-11": 240 });
  });

  it("restores the logbook on Undo", async () => {
    const { database } = await previewCsv(TWO_DAYS_CSV, MONDAY_LOGBOOK);
    await pressControl("Replace", "radio");
    await pressControl("Import");

    await pressControl("Undo");

    expect(database.readSavedLogbook()).toEqual(MONDAY_LOGBOOK);
  });

  it("takes a snapshot of the logbook as it was", async () => {
    const { fileStore } = await previewCsv(TWO_DAYS_CSV, MONDAY_LOGBOOK);

    await pressControl("Import");

    const snapshot = (await listSnapshots(fileStore)).find(({ reason }) => reason === "import");
    expect(parseBackup(await fileStore.readText(snapshot?.uri ?? ""))).toMatchObject({
      backup: { logbook: MONDAY_LOGBOOK },
    });
  });

  it("does not run when the snapshot fails", async () => {
    const services = await previewCsv(TWO_DAYS_CSV);
    jest.spyOn(services.fileStore, "writeText").mockRejectedValueOnce(new Error("ENOSPC"));

    await pressControl("Import");

    expect(screen.getByText("Couldn't import")).toBeOnTheScreen();
    expect(readSavedMinutes(services)).toEqual({});
  });

  it("saves nothing when the transaction fails", async () => {
    const services = await previewCsv(TWO_DAYS_CSV);
    services.database.failStatement(3);

    await pressControl("Import");

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(readSavedMinutes(services)).toEqual({});
  });
});
