import type { ReportColumn } from '@vialtrail/core/contract/reports';

export interface Column extends ReportColumn {
  csvOnly?: boolean;
  /** What a CSV says where the row has no value. */
  csvBlank?: string;
}

type Options = Partial<Omit<Column, 'key' | 'label' | 'kind'>>;

const ofKind =
  (kind: Column['kind'], width: number, defaults?: Options) =>
  (key: string, label: string, options?: Options): Column => ({
    key,
    label,
    kind,
    width,
    ...defaults,
    ...options,
  });

export const column = {
  text: ofKind('text', 130),
  number: ofKind('number', 72),
  tally: ofKind('number', 72, { quietZero: true }),
  date: ofKind('date', 112),
  time: ofKind('time', 112),
  picture: ofKind('picture', 130),
};
