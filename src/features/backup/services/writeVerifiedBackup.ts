import { parseBackup } from "@/src/domain/backup/parseBackup";
import type { FileStore, StorageDirectory, StoredFile } from "@/src/services/types";

interface BackupTarget {
  directory: StorageDirectory;
  name: string;
}

async function deletePartialFile(
  fileStore: FileStore,
  { directory, name }: BackupTarget,
): Promise<void> {
  const partialFile = (await fileStore.listFiles(directory)).find((file) => file.name === name);
  if (partialFile) await fileStore.deleteFile(partialFile.uri);
}

/** Writes a backup's text, reads it back and validates it. On failure it throws and leaves no file. */
export async function writeVerifiedBackup(
  fileStore: FileStore,
  target: BackupTarget,
  text: string,
): Promise<StoredFile> {
  const { directory, name } = target;
  try {
    const uri = await fileStore.writeText(directory, name, text);
    const storedText = await fileStore.readText(uri);
    if (storedText !== text) {
      throw new Error(
        `${name} read back as ${storedText.length} characters that differ from the ${text.length} written.`,
      );
    }
    const result = parseBackup(storedText);
    if (!result.isValid)
      throw new Error(`${name} is not a valid backup: ${JSON.stringify(result.problem)}`);
    return { name, uri };
  } catch (error) {
    await deletePartialFile(fileStore, target);
    throw error;
  }
}
