type Part = string | false | null | undefined;

/** "S-0412 · Station 1", without the parts that are missing */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "fentanyl, morphine and ketamine" */
export function listText(parts: readonly string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Fentanyl" becomes "fentanyl". Other capitals mean something, as in "HYDROmorphone", and stay. */
export function midSentence(text: string): string {
  const rest = text.slice(1);
  return rest === rest.toLowerCase() ? text.toLowerCase() : text;
}

/** "Fentanyl 100 mcg/2 mL", of a drug or of an event */
export function drugLabel(
  drug: ({ name: string } | { drugName: string }) & { concentration: string },
): string {
  return `${'drugName' in drug ? drug.drugName : drug.name} ${drug.concentration}`;
}
