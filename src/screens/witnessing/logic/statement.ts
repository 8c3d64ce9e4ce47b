/** A sentence to sign, in runs, so that its facts can stand out. */
export type Statement = { text: string; isFact: boolean }[];

/** attest`I counted ${counted}.` A nested statement keeps its own runs, and a missing part is left out. */
export function attest(
  words: TemplateStringsArray,
  ...parts: (string | Statement | false | null | undefined)[]
): Statement {
  return words.flatMap((text, index) => {
    const part = parts[index] || [];
    const runs = typeof part === 'string' ? [{ text: part, isFact: true }] : part;
    return [{ text, isFact: false }, ...runs];
  });
}

/** Words for `attest` that should not stand out. */
export function plain(text: string): Statement {
  return [{ text, isFact: false }];
}

export function statementText(statement: Statement): string {
  return statement.map(({ text }) => text).join('');
}
