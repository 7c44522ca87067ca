import { getDocumentAsync } from "expo-document-picker";

import { filePicker } from "../filePicker";
import { fileStore } from "../fileStore";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

it("asks for a cached copy of a file of any type", async () => {
  await filePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

it("resolves to null when the user cancels", async () => {
  expect(await filePicker.pickFile()).toBeNull();
});

it("measures the cached copy when the provider reports no size", async () => {
  const uri = await fileStore.writeText("cache", "copy.json", "12345");
  const asset = { name: "backup.json", uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await filePicker.pickFile()).toEqual({ name: "backup.json", uri, sizeBytes: 5 });
});
