import { Directory, File, Paths } from "expo-file-system";

import type { FileStore, StorageDirectory } from "../types";

function getDirectory(directory: StorageDirectory): Directory {
  return directory === "cache" ? Paths.cache : new Directory(Paths.document, "snapshots/");
}

function getFile(directory: StorageDirectory, name: string): File {
  // `new File(directory, name)` leaves "[", "]" and "^" unescaped, which java.net.URI rejects.
  return new File(getDirectory(directory).uri + encodeURIComponent(name));
}

export const fileStore: FileStore = {
  async writeText(directory, name, text) {
    getDirectory(directory).create({ idempotent: true });
    const file = getFile(directory, name);
    file.write(text);
    return file.uri;
  },

  async readText(uri) {
    return new File(uri).text();
  },

  async copyToCache(uri, name) {
    const copy = getFile("cache", name);
    await new File(uri).copy(copy, { overwrite: true });
    return copy.uri;
  },

  async listFiles(directory) {
    const parent = getDirectory(directory);
    if (!parent.exists) return [];
    return parent
      .list()
      .filter((child) => child instanceof File)
      .map(({ name, uri }) => ({ name, uri }));
  },

  async deleteFile(uri) {
    new File(uri).delete();
  },
};
