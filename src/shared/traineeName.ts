function listNameWords(name: string): string[] {
  // School forms often ask for "Santos, Andrea". A comma can also precede a suffix such as "Jr.".
  const [beforeComma = "", afterComma = ""] = name
    .replace(/,\s*(jr|sr|ii|iii|iv)\b\.?/i, "")
    .split(",");
  return `${afterComma} ${beforeComma}`.trim().split(/\s+/);
}

/** The first given name, skipping an abbreviation such as "Ma.". */
export function getGreetingName(name: string): string {
  return listNameWords(name).find((word) => !word.endsWith(".")) ?? name;
}

export function getInitials(name: string): string {
  return listNameWords(name)
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
