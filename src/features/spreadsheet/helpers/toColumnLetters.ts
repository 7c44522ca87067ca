const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Names a column as a spreadsheet program does: 0 is A, 26 is AA. */
export function toColumnLetters(index: number): string {
  if (index < 0) return "";
  return (
    toColumnLetters(Math.floor(index / LETTERS.length) - 1) + LETTERS.charAt(index % LETTERS.length)
  );
}
