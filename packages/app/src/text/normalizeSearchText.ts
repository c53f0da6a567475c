/** Removes case, accents, and the difference between straight and curly apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replaceAll(/[\u0300-\u036f]/g, "")
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/\s+/g, " ")
    .toLowerCase()
    .trim();
}
