import { Paths } from "expo-file-system";

/** Empties the in-memory file system that expo-file-system publishes for jest-expo. */
export function clearFiles(): void {
  for (const child of [...Paths.document.list(), ...Paths.cache.list()]) child.delete();
}
