const NON_ASCII = /[\u0080-\uffff]/;

function fold(text: string): string {
  // A search folds every row on each keystroke, and `normalize` is most of that cost.
  const unaccented = NON_ASCII.test(text)
    ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : text;
  return unaccented.toLowerCase();
}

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
