import { MAX_FILE_MEGABYTES } from "@/src/domain/limits";

import type { AppServices } from "./types";

// Phones' file managers show decimal megabytes.
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export type TextFilePick =
  | { status: "picked"; name: string; text: string }
  | { status: "tooLarge"; name: string }
  | { status: "cancelled" };

/** Checks the size limit before it reads the file. */
export async function pickTextFile({
  filePicker,
  fileStore,
}: Pick<AppServices, "filePicker" | "fileStore">): Promise<TextFilePick> {
  const file = await filePicker.pickFile();
  if (!file) return { status: "cancelled" };
  if (file.sizeBytes > MAX_FILE_BYTES) return { status: "tooLarge", name: file.name };
  return { status: "picked", name: file.name, text: await fileStore.readText(file.uri) };
}
