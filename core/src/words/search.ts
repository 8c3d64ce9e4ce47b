const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Tests that every word of a search is somewhere in the texts, whatever its case or accents. */
export function matcherFor(search: string): (...texts: (string | null | undefined)[]) => boolean {
  const words = fold(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const all = fold(texts.join(' '));
    return words.every((word) => all.includes(word));
  };
}

/** Compares names as people order them: "Medic 2" before "Medic 10". */
export const naturalOrder = new Intl.Collator('en-US', { numeric: true }).compare;
