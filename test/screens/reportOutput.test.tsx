import { act, screen } from "@testing-library/react-native";

import { renderApp } from "../renderApp";
import { getControl, pressControl } from "../userActions";
import { LOGBOOK, readPreviewText, renderReport, REPORT_FILE } from "./reportSetup";

describe("Save and Share", () => {
  it.each([
    ["saved", "Report saved"],
    ["cancelled", "Not saved. No folder was chosen."],
  ])("show the directory picker's outcome %s", async (outcome, expectedMessage) => {
    const { fileSharer } = await renderReport();
    fileSharer.saveToDirectory = jest.fn().mockResolvedValue(outcome);

    await pressControl("Save");

    expect(fileSharer.saveToDirectory).toHaveBeenCalledWith(REPORT_FILE);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("save through the share sheet when there is no directory picker", async () => {
    const { fileSharer } = await renderReport();
    fileSharer.saveToDirectory = null;

    await pressControl("Save");

    expect(fileSharer.shareFile).toHaveBeenCalledWith(REPORT_FILE);
  });

  it("show a message when sharing is unavailable", async () => {
    const { fileSharer } = await renderReport();
    fileSharer.shareFile.mockResolvedValueOnce("unavailable");

    await pressControl("Share");

    expect(screen.getByText("Sharing isn't available")).toBeOnTheScreen();
  });

  it("show an error when the printer fails", async () => {
    const { pdfPrinter } = await renderReport();
    pdfPrinter.printToFile.mockRejectedValueOnce(new Error("ENOSPC"));

    await pressControl("Share");

    expect(screen.getByText("Couldn't share the report")).toBeOnTheScreen();
  });

  it("ignore presses while the printer runs", async () => {
    const { pdfPrinter } = await renderReport();
    pdfPrinter.printToFile.mockReturnValue(new Promise(() => undefined));

    for (const name of ["Share", "Share", "Save", "Preview"]) await pressControl(name);

    expect(pdfPrinter.printToFile).toHaveBeenCalledTimes(1);
  });
});

describe("the preview", () => {
  it("shows progress and disables Share while the printer runs", async () => {
    const { pdfPrinter } = await renderReport();
    pdfPrinter.printToFile.mockReturnValue(new Promise(() => undefined));

    await pressControl("Preview");

    expect(screen.getByText("Making your PDF…")).toBeVisible();
    expect(getControl("Share")).toBeDisabled();
  });

  it("shares the previewed file without printing again", async () => {
    const { pdfPrinter } = await renderReport();

    await pressControl("Preview");
    await pressControl("Share");

    expect(pdfPrinter.printToFile).toHaveBeenCalledTimes(1);
  });

  it("prints again on a retry after a printer failure", async () => {
    const services = await renderReport();
    services.pdfPrinter.printToFile.mockRejectedValueOnce(new Error("ENOSPC"));

    await pressControl("Preview");
    await pressControl("Try again");

    expect(await readPreviewText(services)).toContain("This period 15h 45m");
  });

  it("still shares the file when the viewer fails", async () => {
    const { fileSharer } = await renderReport();
    await pressControl("Preview");

    act(() => screen.getByTestId("pdf-viewer").props.onError(new Error("Unreadable page")));
    await pressControl("Share");

    expect(screen.getByText("Couldn't show the PDF")).toBeVisible();
    expect(fileSharer.shareFile).toHaveBeenCalledWith(REPORT_FILE);
  });

  it.each([
    ["from=2027-02-01&to=2027-02-28", "No days logged in these dates"],
    ["from=2027-01-11&to=2027-01-01", "This page doesn't exist"],
    ["from=2027-01-01&to=2027-02-30", "This page doesn't exist"],
  ])("calls no printer for the parameters %s", async (query, expectedTitle) => {
    const { pdfPrinter } = await renderApp({ logbook: LOGBOOK, route: `/report/preview?${query}` });

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(pdfPrinter.printToFile).not.toHaveBeenCalled();
  });
});
