import { Platform, View } from "react-native";

import { createMemoryFileStore } from "@/dev/standIns/memoryFileStore";
import { createRecordingScheduler } from "@/dev/standIns/recordingScheduler";
import type { AppServices, FilePicker, FileSharer, PdfPrinter } from "@/src/services/types";

import type { TestDatabase } from "./createTestDatabase";

type SaveToDirectory = NonNullable<FileSharer["saveToDirectory"]>;

/** The printer, the sharer and the picker are Jest mocks. A printed "PDF" contains its HTML. */
export function createTestServices(database: TestDatabase) {
  const clock = { getNow: () => new Date() };
  const fileStore = createMemoryFileStore();
  let idCount = 0;
  const createId = () => `id-${(idCount += 1)}`;

  const printToFile: PdfPrinter["printToFile"] = (html) =>
    fileStore.writeText("cache", `${createId()}.pdf`, html);
  const shareFile: FileSharer["shareFile"] = async () => "opened";
  const saveToDirectory: SaveToDirectory = async () => "saved";
  const pickFile: FilePicker["pickFile"] = async () => null;

  return {
    database,
    clock,
    fileStore,
    idGenerator: { createId },
    notificationScheduler: createRecordingScheduler(clock),
    pdfPrinter: { printToFile: jest.fn(printToFile) },
    PdfViewer: (props) => <View testID="pdf-viewer" {...props} />,
    fileSharer: {
      shareFile: jest.fn(shareFile),
      saveToDirectory: Platform.OS === "android" ? jest.fn(saveToDirectory) : null,
    },
    filePicker: { pickFile: jest.fn(pickFile) },
  } satisfies AppServices;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Makes the next use of the file picker return a file with this name and content. */
export async function stagePickedFile(
  services: TestServices,
  name: string,
  text: string,
): Promise<void> {
  const uri = await services.fileStore.writeText("cache", name, text);
  services.filePicker.pickFile.mockResolvedValueOnce({
    name,
    uri,
    sizeBytes: Buffer.byteLength(text),
  });
}

/** Returns the content of the file that was last handed to the share sheet. */
export function readSharedFile({ fileSharer, fileStore }: TestServices): Promise<string> {
  const [file] = fileSharer.shareFile.mock.lastCall ?? [];
  if (!file) throw new Error("shareFile has not been called.");
  return fileStore.readText(file.uri);
}
