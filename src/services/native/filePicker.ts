import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "../types";

export const filePicker: FilePicker = {
  async pickFile() {
    // Providers label JSON and CSV inconsistently, so a type filter would hide valid files.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // A provider may omit `asset.size`. The cached copy always has one.
    return { name: asset.name, uri: asset.uri, sizeBytes: new File(asset.uri).size };
  },
};
