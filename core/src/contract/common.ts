import { z } from 'zod';

import { LIMITS } from '../limits';

// Lower case, as PostgreSQL returns it, so that ids compare as text.
export const id = z.guid('This is not a valid id').toLowerCase();

/** Trimmed text that PostgreSQL stores as given: no NUL and no half of a surrogate pair. */
export function text(max: number): z.ZodString {
  return z
    .string('This is required')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      'This holds a character that is not text',
    );
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1, 'This is required');
}

export const name = requiredText(LIMITS.name);
export const code = requiredText(LIMITS.code);
export const note = text(LIMITS.note);

export const quantity = z
  .int('Enter a whole number')
  .min(0, 'This cannot be negative')
  .max(LIMITS.quantity, `Enter at most ${LIMITS.quantity}`);
export const positiveQuantity = quantity.min(1, 'Enter at least 1');

export const amount = z
  .number('Enter a number')
  .positive('Enter more than 0')
  .max(LIMITS.amount, `Enter at most ${LIMITS.amount}`)
  .refine((value) => Number(value.toFixed(3)) === value, 'Use at most three decimals');

// A device whose clock was reset reports 1969 or 1970, and what it signed must still get in.
function isPlausibleYear(value: string): boolean {
  const year = new Date(value).getUTCFullYear();
  return year >= 1969 && year < 2200;
}

export const calendarDate = z.iso
  .date('Enter a real date')
  .refine(isPlausibleYear, 'Check the year');
export const instant = z.iso
  .datetime({ offset: true, error: 'Give a time such as 2027-01-07T14:03:00Z' })
  .refine(isPlausibleYear, 'Check the year');

export const idParams = z.object({ id });

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows).default(50),
  cursor: text(LIMITS.note).optional(),
});

export interface Page<Row> {
  rows: Row[];
  next: string | null;
}

export function pageOf<Row extends z.ZodType>(
  row: Row,
): z.ZodObject<{ rows: z.ZodArray<Row>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ rows: z.array(row), next: z.string().nullable() });
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field'),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
