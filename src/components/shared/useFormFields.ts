import type { ErrorBody } from '@vialtrail/core/contract/common';
import { useState } from 'react';

const CHECK_FIELDS_MESSAGE = 'Check the marked fields.';

export type FieldErrors = Partial<Record<string, string>>;

export interface FormFields<Values> {
  values: Values;
  dirty: boolean;
  errors: FieldErrors;
  /** Why the last save failed. */
  failure: string | null;
  /** The `value`, `onChange` and `error` props of one input. */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error?: string };
  change: (changes: Partial<Values>) => void;
  /** Shows the given problems beside their inputs, and says whether there were none. */
  check: (problems: Partial<Record<keyof Values, string | false | null>>) => boolean;
  /** Shows a refusal, with its `fields` beside their inputs. */
  fail: (error: Pick<ErrorBody, 'message' | 'fields'>) => void;
  /** Starts again, clean, from these values. */
  reset: (values: Values) => void;
}

export function useFormFields<Values extends object>(initial: Values): FormFields<Values> {
  const [clean, setClean] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<string | null>(null);

  // The server names a nested field by its path, such as "barcodes.0".
  const inputOf = (path: string): string => path.split('.')[0] ?? path;
  const change = (changes: Partial<Values>): void => {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([path]) => !(inputOf(path) in changes))),
    );
    setFailure(null);
  };

  return {
    values,
    dirty: JSON.stringify(values) !== JSON.stringify(clean),
    errors,
    failure,
    change,
    field: (name) => ({
      value: values[name],
      onChange: (value) => {
        const changes: Partial<Values> = {};
        changes[name] = value;
        change(changes);
      },
      error: Object.entries(errors).find(([path]) => inputOf(path) === name)?.[1],
    }),
    check: (problems) => {
      const found = Object.entries(problems).filter((entry): entry is [string, string] =>
        Boolean(entry[1]),
      );
      setErrors(Object.fromEntries(found));
      // A new error scrolls into view. A repeated one may be off screen, so it gets a notice.
      const isRepeated = found.some(([name, message]) => errors[name] === message);
      setFailure(isRepeated ? CHECK_FIELDS_MESSAGE : null);
      return found.length === 0;
    },
    fail: ({ message, fields = {} }) => {
      const isShownByField = Object.entries(fields).some(
        ([path, fieldMessage]) => inputOf(path) in values && fieldMessage === message,
      );
      setErrors(fields);
      setFailure(isShownByField ? CHECK_FIELDS_MESSAGE : message);
    },
    reset: (next) => {
      setClean(next);
      setValues(next);
      setErrors({});
      setFailure(null);
    },
  };
}
