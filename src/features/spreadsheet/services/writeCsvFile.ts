import { toLocalMoment } from "@/src/domain/dates";
import { toFileNamePart } from "@/src/domain/fileName";
import { serializeCsv } from "@/src/domain/spreadsheet/serializeCsv";
import type { Logbook } from "@/src/domain/types";
import type { AppServices, OutgoingFile } from "@/src/services/types";

/** Writes the export to the cache directory, ready for the share sheet or a directory picker. */
export async function writeCsvFile(
  { fileStore, clock }: Pick<AppServices, "fileStore" | "clock">,
  { profile, entries, settings }: Logbook,
): Promise<OutgoingFile> {
  const name = `OJT hours - ${toFileNamePart(profile.name)} - ${toLocalMoment(clock.getNow()).date}.csv`;
  const uri = await fileStore.writeText("cache", name, serializeCsv(entries, settings));
  return { name, uri, mimeType: "text/csv" };
}
