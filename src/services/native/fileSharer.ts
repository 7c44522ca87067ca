import { Directory, File } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileSharer, OutgoingFile } from "../types";

function isPickerCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const hasCancellationCode = "code" in error && error.code === "ERR_PICKER_CANCELLED";
  // The code derives from a Kotlin class name, which minification can change.
  return hasCancellationCode || error.message.includes("picker was cancelled");
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isPickerCancellation(error)) return null;
    throw error;
  }
}

async function saveToDirectory(file: OutgoingFile): Promise<"saved" | "cancelled"> {
  const bytes = await new File(file.uri).bytes();
  const directory = await pickDirectory();
  if (!directory) return "cancelled";

  // Android numbers the name if it is taken, so `copy` is always a new file.
  const copy = directory.createFile(file.name, file.mimeType);
  try {
    copy.write(bytes);
  } catch (error) {
    // A truncated file would look like a usable backup.
    copy.delete();
    throw error;
  }
  return "saved";
}

export const fileSharer: FileSharer = {
  async shareFile({ uri, name, mimeType }) {
    if (!(await isAvailableAsync())) return "unavailable";
    await shareAsync(uri, { mimeType, dialogTitle: name });
    return "opened";
  },
  saveToDirectory: Platform.OS === "android" ? saveToDirectory : null,
};
