import type { FileStore, StorageDirectory } from "@/src/services/types";

function getDirectoryUri(directory: StorageDirectory): string {
  return `memory://${directory}/`;
}

export function createMemoryFileStore(): FileStore {
  const textByUri = new Map<string, string>();

  async function readText(uri: string): Promise<string> {
    const text = textByUri.get(uri);
    if (text === undefined) throw new Error(`No file exists at uri "${uri}".`);
    return text;
  }

  async function writeText(
    directory: StorageDirectory,
    name: string,
    text: string,
  ): Promise<string> {
    const uri = getDirectoryUri(directory) + name;
    textByUri.set(uri, text);
    return uri;
  }

  return {
    readText,
    writeText,
    copyToCache: async (uri, name) => writeText("cache", name, await readText(uri)),
    async listFiles(directory) {
      const directoryUri = getDirectoryUri(directory);
      return [...textByUri.keys()]
        .filter((uri) => uri.startsWith(directoryUri))
        .map((uri) => ({ uri, name: uri.slice(directoryUri.length) }));
    },
    async deleteFile(uri) {
      if (!textByUri.delete(uri)) throw new Error(`No file exists at uri "${uri}".`);
    },
  };
}
