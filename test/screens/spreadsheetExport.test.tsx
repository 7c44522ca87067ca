import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildLogbook, buildWorkEntry } from "../builders";
import { readSharedFile } from "../createTestServices";
import { renderApp } from "../renderApp";
import { pressControl, queryControl } from "../userActions";

const logbook = buildLogbook({ profile: { name: "Test/Trainee" }, entries: [buildWorkEntry()] });

function openScreen() {
  return renderApp({ logbook, route: "/spreadsheet" });
}

it("shares the entries as CSV", async () => {
  const services = await openScreen();

  await pressControl("Share CSV");

  expect(await readSharedFile(services)).toContain(
    "\r\n2027-01-11,work,split,08:00,12:00,13:00,17:00,no,0,no,8,8,\r\n",
  );
});

it("gives the file a name that file systems accept", async () => {
  const { fileSharer } = await openScreen();

  await pressControl("Share CSV");

  expect(fileSharer.shareFile.mock.lastCall).toMatchObject([
    { name: "OJT hours - Test Trainee - 2027-01-11.csv", mimeType: "text/csv" },
  ]);
});

if (Platform.OS === "android") {
  it("confirms a save to a directory", async () => {
    await openScreen();

    await pressControl("Save to folder");

    expect(screen.getByText("CSV file saved")).toBeOnTheScreen();
  });

  it("does not confirm a cancelled save", async () => {
    const { fileSharer } = await openScreen();
    fileSharer.saveToDirectory?.mockResolvedValueOnce("cancelled");

    await pressControl("Save to folder");

    expect(screen.queryByText("CSV file saved")).toBeNull();
  });
} else {
  it("leaves saving to the share sheet", async () => {
    await openScreen();

    expect(queryControl("Save to folder")).toBeNull();
  });
}

it("says when sharing is unavailable", async () => {
  const { fileSharer } = await openScreen();
  fileSharer.shareFile.mockResolvedValueOnce("unavailable");

  await pressControl("Share CSV");

  expect(screen.getByText("Sharing isn't available")).toBeOnTheScreen();
});

it("says when the file cannot be written", async () => {
  const { fileStore } = await openScreen();
  jest.spyOn(fileStore, "writeText").mockRejectedValueOnce(new Error("ENOSPC"));

  await pressControl("Share CSV");

  expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
});

it("offers no export without entries", async () => {
  await renderApp({ route: "/spreadsheet" });

  expect(screen.getByText("No days to export yet")).toBeOnTheScreen();
  expect(queryControl("Share CSV")).toBeNull();
});
