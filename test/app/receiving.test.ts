import { LIMITS } from '@vialtrail/core/limits';
import { describe, expect, test } from 'vitest';

import { findShelfId } from '../../src/screens/receive/findShelfId';
import { buildReceiptEntries, suggestFirstNumber } from '../../src/screens/receive/receiptFields';
import { buildReceiptStatement } from '../../src/screens/receive/receiptText';
import { validatePacking } from '../../src/screens/receive/validatePacking';
import { statementText } from '../../src/screens/witnessing/logic/statement';

const OXYCODONE = { id: 'oxycodone', name: 'Oxycodone', concentration: '5 mg', form: 'tablet' };
const FENTANYL = { id: 'fentanyl', name: 'Fentanyl', concentration: '100 mcg/2 mL', form: 'vial' };
const DELIVERY = {
  source: 'vendor',
  vendorId: 'vendor',
  orderNo: '',
  orderedQty: {},
  reference: '',
  fillDate: '',
  toUnitId: 'safe',
  toStaffId: 'admin',
};

function createUnsealedLine(drug, lotNo, ...quantities) {
  const unsealed = quantities.map((qty, index) => ({ key: String(index), qty }));
  const lot = { drugId: drug.id, lotNo, expiry: '2098-01-31' };
  return { key: lotNo, drug, lot, packing: { way: 'unsealed', unsealed } };
}

const createNumberedPacking = (firstNo, lastNo) => ({ way: 'numbered', firstNo, lastNo });

function buildEntries(lines, delivery = {}) {
  return buildReceiptEntries(lines, { ...DELIVERY, ...delivery }, (key) => key);
}

function buildStatementText(lines, delivery = {}) {
  const names = { supplier: 'Test Wholesale', holder: 'Avery at Safe' };
  return statementText(buildReceiptStatement(lines, { ...DELIVERY, ...delivery }, names));
}

describe('the entries of a receipt', () => {
  const lines = [
    createUnsealedLine(OXYCODONE, 'A1', 100, 100),
    createUnsealedLine(FENTANYL, 'F1', 20),
    createUnsealedLine(OXYCODONE, 'B2', 100),
  ];

  test('each container of each lot has its own item id', () => {
    expect(new Set(buildEntries(lines).map(({ itemId }) => itemId)).size).toBe(4);
  });

  test('a shortfall is computed across the lots of a drug and recorded once', () => {
    const entries = buildEntries(lines, { orderedQty: { oxycodone: 500, fentanyl: 25 } });
    expect(entries.map(({ shortBy }) => shortBy)).toEqual([200, undefined, 5, undefined]);
  });

  test('an opening balance ignores orderedQty', () => {
    const entries = buildEntries(lines, {
      source: 'opening_balance',
      orderedQty: { oxycodone: 500 },
    });
    expect(entries.filter(({ shortBy }) => shortBy)).toEqual([]);
  });
});

describe('the statement of a receipt', () => {
  test('one lot is one sentence', () => {
    const lines = [createUnsealedLine(OXYCODONE, 'A1', 100, 40)];
    expect(buildStatementText(lines, { source: 'opening_balance' })).toBe(
      'I received 140 tablets of oxycodone 5 mg, lot A1, in 2 containers, as an opening balance, into the custody of Avery at Safe.',
    );
  });

  test('a few lots are itemized', () => {
    const lines = [
      createUnsealedLine(OXYCODONE, 'A1', 100),
      createUnsealedLine(FENTANYL, 'F1', 20),
    ];
    expect(buildStatementText(lines, { orderedQty: { fentanyl: 25 } }).split('\n')).toEqual([
      'I received 2 lots of 2 drugs from Test Wholesale, into the custody of Avery at Safe:',
      '• 100 tablets of oxycodone 5 mg, lot A1',
      '• 20 vials of fentanyl 100 mcg/2 mL, lot F1',
      'The order came short by 5 vials of fentanyl 100 mcg/2 mL.',
    ]);
  });

  test('many lots are summarized within the stored length', () => {
    const lines = Array.from({ length: 80 }, (_, index) =>
      createUnsealedLine(OXYCODONE, `L${index}`, 100),
    );
    const text = buildStatementText(lines);
    expect(text).toMatch(/^I received 80 lots of 1 drug from/);
    expect(text.length).toBeLessThan(LIMITS.note);
  });
});

describe('control numbers', () => {
  const packing = createNumberedPacking('F-001', 'F-025');

  test('a range that overlaps another lot on the receipt is rejected', () => {
    expect(validatePacking(packing, [{ seal: 'f-025' }], new Set())).toEqual({
      firstNo: 'F-025 is already in use',
    });
  });

  test('a range that contains a recorded number is rejected', () => {
    expect(validatePacking(packing, [], new Set(['F-010']))).toEqual({
      firstNo: 'F-010 is already in use',
    });
  });

  test('the suggestion follows the highest control number of the same drug', () => {
    const items = [
      { drugId: 'fentanyl', unsealed: true, bagSeal: 'F-100' },
      { drugId: 'fentanyl', unsealed: true, bagSeal: 'F-99' },
      { drugId: 'fentanyl', unsealed: true, bagSeal: 'VT-637A02-841981' },
      { drugId: 'fentanyl', unsealed: false, bagSeal: 'S-500' },
      { drugId: 'oxycodone', unsealed: true, bagSeal: 'X-700' },
    ];
    expect(suggestFirstNumber('fentanyl', items, [])).toBe('F-101');
  });

  test('the suggestion follows an earlier lot on the receipt', () => {
    expect(suggestFirstNumber('fentanyl', [], [{ drug: FENTANYL, packing }])).toBe('F-026');
  });
});

describe('findShelfId', () => {
  const units = new Map([
    ['safe', { type: 'vault' }],
    ['shelves', { type: 'shelf' }],
  ]);
  const items = new Map([
    ['first', { drugId: 'oxycodone', unitId: 'safe' }],
    ['second', { drugId: 'tramadol', unitId: 'shelves' }],
  ]);

  test('returns the shelf that holds all stock of the drugs', () => {
    expect(findShelfId(['tramadol'], { items, units })).toBe('shelves');
  });

  test('returns nothing if one drug is kept in a vault', () => {
    expect(findShelfId(['tramadol', 'oxycodone'], { items, units })).toBeUndefined();
  });

  test('returns nothing if one drug has no stock', () => {
    expect(findShelfId(['tramadol', 'fentanyl'], { items, units })).toBeUndefined();
  });
});
