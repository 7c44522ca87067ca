import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { OutgoingFile } from "../../types";
import { fileSharer } from "../fileSharer";
import { clearFiles } from "./clearFiles";

jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const PDF_BYTES = new Uint8Array([0x25, 0x50, 0xff, 0x00, 0xfe]);
const REPORT: OutgoingFile = {
  name: "report.pdf",
  uri: `${Paths.cache.uri}report.pdf`,
  mimeType: "application/pdf",
};

describe("shareFile", () => {
  beforeEach(() => jest.mocked(shareAsync).mockClear());

  it("opens the share sheet with the file's type and name", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    expect(await fileSharer.shareFile(REPORT)).toBe("opened");
    expect(shareAsync).toHaveBeenCalledWith(REPORT.uri, {
      mimeType: "application/pdf",
      dialogTitle: "report.pdf",
    });
  });

  it("opens nothing when sharing is unavailable", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    expect(await fileSharer.shareFile(REPORT)).toBe("unavailable");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

it("offers saveToDirectory on Android only", () => {
  expect(fileSharer.saveToDirectory !== null).toBe(Platform.OS === "android");
});

const { saveToDirectory } = fileSharer;
if (saveToDirectory) {
  describe("saveToDirectory", () => {
    const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync");

    beforeEach(() => {
      clearFiles();
      new File(REPORT.uri).write(PDF_BYTES);
      pickDirectory.mockResolvedValue(Paths.document);
    });

    it("writes the same bytes into the picked directory", async () => {
      expect(await saveToDirectory(REPORT)).toBe("saved");
      expect(await new File(Paths.document, "report.pdf").bytes()).toEqual(PDF_BYTES);
    });

    it.each([
      { code: "ERR_PICKER_CANCELLED", message: "Call was rejected." },
      { code: "ERR_A", message: "The file picker was cancelled by the user" },
    ])("reports cancellation for the rejection $code: $message", async ({ code, message }) => {
      pickDirectory.mockRejectedValue(Object.assign(new Error(message), { code }));

      expect(await saveToDirectory(REPORT)).toBe("cancelled");
    });

    it("rejects when the picker fails for another reason", async () => {
      pickDirectory.mockRejectedValue(new Error("No activity handles the intent"));

      await expect(saveToDirectory(REPORT)).rejects.toThrow("No activity");
    });

    it("leaves no partial file when the write fails", async () => {
      jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
        throw new Error("ENOSPC");
      });

      await expect(saveToDirectory(REPORT)).rejects.toThrow("ENOSPC");
      expect(Paths.document.list()).toEqual([]);
    });
  });
}
