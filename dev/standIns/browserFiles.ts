import type { FilePicker, FileSharer, FileStore, OutgoingFile } from "@/src/services/types";

import type { DevOptions } from "../devOptions";
import { openPrintDialog } from "./browserPdf";

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  return {
    async pickFile() {
      const file = await chooseFile();
      if (!file) return null;
      const uri = await fileStore.writeText("cache", file.name, await file.text());
      return { name: file.name, uri, sizeBytes: file.size };
    },
  };
}

/** Sharing and saving both download. A "PDF" here is HTML, so it goes to the print dialog. */
export function createBrowserFileSharer(fileStore: FileStore, { fail }: DevOptions): FileSharer {
  async function downloadFile({ uri, name, mimeType }: OutgoingFile): Promise<void> {
    const text = await fileStore.readText(uri);
    if (mimeType === "application/pdf") return openPrintDialog(text);
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  }

  return {
    async shareFile(file) {
      if (fail === "share") return "unavailable";
      await downloadFile(file);
      return "opened";
    },
    async saveToDirectory(file) {
      if (fail === "directory") return "cancelled";
      await downloadFile(file);
      return "saved";
    },
  };
}
