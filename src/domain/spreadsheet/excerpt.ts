/** Returns `text` on one line, cut to `maxLength` characters with an ellipsis. */
export function toExcerpt(text: string, maxLength = 40): string {
  const trimmedText = text.trim();
  const excerpt = trimmedText.slice(0, maxLength).replace(/\s+/g, " ");
  // The cut must not leave the first half of a surrogate pair.
  return trimmedText.length > maxLength ? `${excerpt.replace(/[\uD800-\uDBFF]$/, "")}…` : excerpt;
}
