import { Directory, Paths } from "expo-file-system";

import { fileStore } from "../fileStore";
import { clearFiles } from "./clearFiles";

beforeEach(clearFiles);

it("reads back the text that it wrote", async () => {
  const uri = await fileStore.writeText("cache", "backup.json", "Niño 日本語 🎓");

  expect(await fileStore.readText(uri)).toBe("Niño 日本語 🎓");
});

it("replaces the whole content of an existing file", async () => {
  await fileStore.writeText("snapshots", "daily.json", "a longer first text");

  const uri = await fileStore.writeText("snapshots", "daily.json", "second");

  expect(await fileStore.readText(uri)).toBe("second");
});

it("keeps snapshots in the document directory", async () => {
  const uri = await fileStore.writeText("snapshots", "daily.json", "{}");

  expect(uri).toBe(`${Paths.document.uri}snapshots/daily.json`);
});

it("escapes the characters of a name that java.net.URI rejects", async () => {
  const uri = await fileStore.writeText("cache", "Ana [IT] ^.json", "{}");

  expect(uri).toBe(`${Paths.cache.uri}Ana%20%5BIT%5D%20%5E.json`);
});

it("lists a file under its unescaped name", async () => {
  const uri = await fileStore.writeText("cache", "Niño [IT] 100%.json", "{}");

  expect(await fileStore.listFiles("cache")).toEqual([{ name: "Niño [IT] 100%.json", uri }]);
});

it("lists no snapshots before the first one is written", async () => {
  expect(await fileStore.listFiles("snapshots")).toEqual([]);
});

it("omits subdirectories from a listing", async () => {
  new Directory(Paths.cache, "Print").create();

  expect(await fileStore.listFiles("cache")).toEqual([]);
});

it("overwrites an earlier copy in the cache", async () => {
  await fileStore.writeText("cache", "OJT report.pdf", "old");
  const printedUri = await fileStore.writeText("cache", "printed.pdf", "new");

  const copyUri = await fileStore.copyToCache(printedUri, "OJT report.pdf");

  expect(await fileStore.readText(copyUri)).toBe("new");
});

it("keeps the original of a copy", async () => {
  const printedUri = await fileStore.writeText("cache", "printed.pdf", "pages");

  await fileStore.copyToCache(printedUri, "OJT report.pdf");

  expect(await fileStore.readText(printedUri)).toBe("pages");
});

it("deletes a file", async () => {
  const uri = await fileStore.writeText("snapshots", "daily.json", "{}");

  await fileStore.deleteFile(uri);

  expect(await fileStore.listFiles("snapshots")).toEqual([]);
});

it("turns the library's synchronous error into a rejection", async () => {
  await expect(fileStore.deleteFile(`${Paths.cache.uri}missing`)).rejects.toThrow("does not exist");
});
