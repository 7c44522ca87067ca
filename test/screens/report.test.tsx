import { screen } from "@testing-library/react-native";

import { buildWorkEntry } from "../builders";
import { readSharedFile } from "../createTestServices";
import { COMPLETE_PROFILE, extractBodyText } from "../reportFixtures";
import { getControl, pressControl, queryControl } from "../userActions";
import { LOGBOOK, readPreviewText, renderReport, REPORT_FILE } from "./reportSetup";

it("10. the Table preview shows the profile and every entry, and Share opens the share sheet", async () => {
  const services = await renderReport({
    settings: { ...LOGBOOK.settings, reportStyle: "journal" },
  });

  await pressControl("Table", "radio");
  await pressControl("Preview");
  await pressControl("Share");

  const text = await readPreviewText(services);
  for (const value of Object.values(COMPLETE_PROFILE)) expect(text).toContain(value);
  expect(text).toContain("Dec 28, 2026 Mon 8:00 AM 12:00 PM 1:00 PM 5:00 PM 8h");
  expect(text).toContain("Jan 1, 2027 Fri Holiday 0h");
  expect(text).toContain("Jan 11, 2027 Mon 8:00 AM 12:00 PM 1:00 PM 4:45 PM 7h 45m");
  expect(services.fileSharer.shareFile).toHaveBeenCalledWith(REPORT_FILE);
  expect(extractBodyText(await readSharedFile(services))).toBe(text);
});

describe("the range", () => {
  it("defaults to all dates", async () => {
    await renderReport();

    expect(getControl("All", "radio")).toBeChecked();
    expect(screen.getByText("Dec 28 – Jan 11")).toBeVisible();
    expect(screen.getByLabelText("15h 45m counted")).toBeVisible();
  });

  it("shows the completed days and hours of the latest month", async () => {
    await renderReport();

    await pressControl("Month", "radio");

    expect(screen.getByLabelText("1 day")).toBeVisible();
    expect(screen.getByLabelText("7h 45m counted")).toBeVisible();
  });

  it("prints only the chosen week", async () => {
    const services = await renderReport();

    await pressControl("Week", "radio");
    await pressControl("Previous week");
    await pressControl("Previous week");
    await pressControl("Preview");

    const text = await readPreviewText(services);
    expect(text).toContain("December 28, 2026 – January 3, 2027");
    expect(text).not.toContain("Jan 11, 2027");
  });

  it("follows a custom end date", async () => {
    await renderReport();

    await pressControl("Custom", "radio");
    await pressControl("To");
    await pressControl("Monday, January 4");

    expect(screen.getByLabelText("8h counted")).toBeVisible();
  });

  it("shows a message and calls no printer when it has no entry", async () => {
    const { pdfPrinter } = await renderReport();

    await pressControl("Month", "radio");
    await pressControl("Next month");
    for (const name of ["Save", "Share", "Preview"]) await pressControl(name);

    expect(screen.getByText("No days logged in these dates")).toBeVisible();
    expect(pdfPrinter.printToFile).not.toHaveBeenCalled();
  });
});

describe("the options", () => {
  it("are saved as they change", async () => {
    const { database } = await renderReport();

    await pressControl("Journal", "radio");
    await pressControl("Signature lines", "switch");
    await pressControl("Paper size");
    await pressControl("Long", "radio");

    expect(database.readSavedLogbook().settings).toMatchObject({
      reportStyle: "journal",
      paperSize: "long",
      hasSignatureLines: false,
    });
  });

  it("give the printer the paper size in points", async () => {
    const { pdfPrinter } = await renderReport({
      settings: { ...LOGBOOK.settings, paperSize: "long" },
    });

    await pressControl("Share");

    expect(pdfPrinter.printToFile.mock.lastCall?.[1]).toEqual({ width: 612, height: 936 });
  });

  it("have no signature switch for Form 48", async () => {
    await renderReport();

    await pressControl("Form 48", "radio");

    expect(queryControl("Signature lines", "switch")).toBeNull();
  });

  it("are replaced by a link to the editor when the logbook is empty", async () => {
    await renderReport({ entries: [] });

    await pressControl("Log today");

    expect(getControl("Morning time in")).toBeVisible();
  });
});

describe("the warnings", () => {
  const profile = { ...LOGBOOK.profile, school: "", supervisorName: "" };
  const entries = [buildWorkEntry({ date: "2027-01-08", pmOut: null })];

  it("link the blank profile fields to Profile", async () => {
    await renderReport({ profile });

    await pressControl(/^Fill in.*: school, supervisor's name$/);

    expect(screen.getByText("Printed on your report")).toBeVisible();
  });

  it("link an entry to review to its editor", async () => {
    await renderReport({ entries });

    await pressControl("Fix, January 8 has no time out");

    expect(getControl("Afternoon time out")).toBeVisible();
  });

  it("do not prevent printing", async () => {
    const { fileSharer } = await renderReport({ profile, entries });

    await pressControl("Share");

    expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
  });
});
