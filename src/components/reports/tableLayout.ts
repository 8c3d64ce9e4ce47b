import type { ReportColumn } from '@vialtrail/core/contract/reports';
import { type ColumnGroup, groupColumns, leastWidth } from '@vialtrail/core/records/cells';

export interface TableLayout {
  groups: ColumnGroup[];
  timeZone: string;
  /** Where the columns do not fit, each row lists its values instead. */
  fits: boolean;
}

export function layOutTable(columns: ReportColumn[], timeZone: string, room: number): TableLayout {
  const groups = groupColumns(columns.filter((column) => column.kind !== 'picture'));
  return { groups, timeZone, fits: leastWidth(groups) <= room };
}
