import { cellOf } from '@vialtrail/core/records/cells';
import { expect, test } from 'vitest';

import { layOutTable } from '../../src/components/reports/tableLayout';

const COLUMNS = [
  { key: 'given', label: 'Amount given', kind: 'text', width: 100 },
  { key: 'actor', label: 'Given by', kind: 'text', width: 100, collapsedPrefix: 'By ' },
];
const ROW = { id: 'dose', given: '75 mcg', actor: 'Morgan Medic' };

function renderRow(availableWidth) {
  const { fits, groups } = layOutTable(COLUMNS, 'UTC', availableWidth);
  return { fits, cells: groups.map((group) => cellOf(group, ROW, 'UTC')) };
}

test('a table that fits keeps every column', () => {
  expect(renderRow(200)).toMatchObject({
    fits: true,
    cells: [{ text: '75 mcg' }, { text: 'Morgan Medic' }],
  });
});

test('a table that is too wide collapses a column into the previous cell', () => {
  expect(renderRow(150)).toMatchObject({
    fits: true,
    cells: [{ text: '75 mcg', detail: 'By Morgan Medic' }],
  });
});

test('a table that is too wide even when collapsed is stacked with every column', () => {
  expect(renderRow(100)).toMatchObject({
    fits: false,
    cells: [{ text: '75 mcg' }, { text: 'Morgan Medic' }],
  });
});
