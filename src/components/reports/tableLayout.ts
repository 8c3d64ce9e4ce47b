import type { ReportColumn } from '@vialtrail/core/contract/reports';
import { type ColumnGroup, groupColumns, leastWidth } from '@vialtrail/core/records/cells';

const COLLAPSED_COLUMN_WIDTH = 30;

export interface TableLayout {
  /** The cells to render. */
  groups: ColumnGroup[];
  /** The cells with no column collapsed, so that a screen reader gets every label. */
  spokenGroups: ColumnGroup[];
  timeZone: string;
  /** Where the columns do not fit, each row lists its values instead. */
  fits: boolean;
}

function collapseColumn(column: ReportColumn): ReportColumn {
  const { collapsedPrefix: prefix } = column;
  return prefix === undefined ? column : { ...column, under: true, prefix };
}

/** Adds width to a cell for each column that was collapsed into it. */
function widenGroup([lead, ...rest]: ColumnGroup): ColumnGroup {
  const collapsedCount = rest.filter((column) => column.collapsedPrefix !== undefined).length;
  return [{ ...lead, width: lead.width + collapsedCount * COLLAPSED_COLUMN_WIDTH }, ...rest];
}

export function layOutTable(
  columns: ReportColumn[],
  timeZone: string,
  availableWidth: number,
): TableLayout {
  const visibleColumns = columns.filter((column) => column.kind !== 'picture');
  const groups = groupColumns(visibleColumns);
  const layout = {
    groups,
    spokenGroups: groups,
    timeZone,
    fits: leastWidth(groups) <= availableWidth,
  };
  if (layout.fits) return layout;

  const collapsedGroups = groupColumns(visibleColumns.map(collapseColumn)).map(widenGroup);
  if (leastWidth(collapsedGroups) > availableWidth) return layout;
  return { ...layout, groups: collapsedGroups, fits: true };
}
