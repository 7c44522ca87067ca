// File systems allow 255 bytes, and a character takes up to 4.
const MAX_PART_LENGTH = 48;

/** Makes user text safe as one part of a file name on Android, iOS and Windows. */
export function toFileNamePart(text: string): string {
  const safeText = text.replace(/[\p{Cc}\p{Cf}<>:"/\\|?*%#]/gu, " ").replace(/\s+/g, " ");
  return Array.from(safeText.trim()).slice(0, MAX_PART_LENGTH).join("").trim();
}
