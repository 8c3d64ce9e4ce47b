import { randomUUID } from 'node:crypto';

export const NOW = '2027-01-07T14:00:00.000Z';

export interface Schema {
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
}

/** A value that the server would take for a field of this name, where the schema cannot tell. */
type Hint = (field: string) => unknown;

const choicesOf = (schema: Schema) => schema.anyOf ?? schema.oneOf;

/** The least that satisfies a JSON schema, with one element in each array. */
export function sampleOf(schema: Schema, hint: Hint, field = '') {
  const choices = choicesOf(schema);
  if (choices) return sampleOf(choices[0], hint, field);
  if (schema.type === 'object') {
    const fields = (schema.required ?? []).map((key) => [
      key,
      sampleOf(schema.properties?.[key] ?? {}, hint, key),
    ]);
    return Object.fromEntries(fields);
  }
  if (schema.items) return [sampleOf(schema.items, hint, field)];
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(schema.minimum ?? 1, 1);
  const formatted = { uuid: randomUUID(), date: NOW.slice(0, 10), 'date-time': NOW }[schema.format];
  return schema.const ?? schema.enum?.[0] ?? hint(field) ?? formatted ?? randomUUID().slice(0, 12);
}

interface Variation {
  where: string;
  value: unknown;
}

/** The sample again and again, each time with one field, optional ones too, given another value. */
export function* variationsOf(
  schema: Schema,
  hint: Hint,
  valuesFor: (field: string, schema: Schema) => unknown[],
  field = '',
): Generator<Variation> {
  const choices = choicesOf(schema);
  if (choices) {
    for (const choice of choices.filter(({ type }) => type !== 'null')) {
      yield* variationsOf(choice, hint, valuesFor, field);
    }
    return;
  }
  for (const value of valuesFor(field, schema)) {
    yield { where: ` = ${JSON.stringify(value).slice(0, 50)}`, value };
  }
  for (const inner of schema.items ? variationsOf(schema.items, hint, valuesFor, field) : []) {
    yield { where: `[0]${inner.where}`, value: [inner.value] };
  }
  for (const [key, property] of Object.entries(schema.properties ?? {})) {
    for (const inner of variationsOf(property, hint, valuesFor, key)) {
      yield {
        where: `.${key}${inner.where}`,
        value: { ...sampleOf(schema, hint), [key]: inner.value },
      };
    }
  }
}
