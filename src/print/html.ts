/** Markup that is safe to put in a page. Text becomes it only through `html`. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | false | null | undefined | Content[];

function markupOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(markupOf).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template whose values stay text. Nested templates and lists of them are kept as markup. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: parts.map((part, index) => part + markupOf(values[index])).join('') };
}
