import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { drugMatcher } from '../src/codes/catalogue';
import { isMistypedDeaNumber } from '../src/codes/dea';
import { readPackCode } from '../src/codes/gs1';
import { readScan } from '../src/codes/scan';
import { badgeQr } from '../src/custody/badges';

const GS = '\x1d';
const GTIN = '00304099094224';
const bare = { gtin: GTIN, lot: null, expiry: null, serial: null };

describe('reading a pack code', () => {
  it.each([
    ['304099094224', {}],
    ['0304099094224', {}],
    [` ${GTIN}\r\n`, {}],
    [']E00304099094224', {}],
    [`01${GTIN}17280200`, { expiry: '2028-02-29' }],
    [`01${GTIN}17271200`, { expiry: '2027-12-31' }],
    [`]C101${GTIN}10A1`, { lot: 'A1' }],
    [`${GS}01${GTIN}10A1`, { lot: 'A1' }],
    [`01${GTIN}10440812210304`, { lot: '440812210304' }],
    [`01${GTIN}1728020010AB21CD`, { lot: 'AB21CD', expiry: '2028-02-29' }],
    [`01${GTIN}112601013103000125240X${GS}10a-1`, { lot: 'a-1' }],
    [`(01) ${GTIN} (10) A1 (240) X (17) 280131`, { lot: 'A1', expiry: '2028-01-31' }],
  ])('reads %j', (scan, fields) => {
    expect(readPackCode(scan)).toEqual({ ...bare, ...fields });
  });

  it.each([
    ['a wrong check digit', '304099094225'],
    ['a day that the month lacks', `01${GTIN}17270229`],
    ['month 13', `01${GTIN}17271300`],
    ['month 0', `01${GTIN}17270000`],
    ['a cut-off date', `01${GTIN}172702`],
    ['two different lots', `01${GTIN}10A${GS}10B`],
    ['a lot with a character outside GS1', `01${GTIN}10A\0`],
    ['no GTIN', '10A1'],
    ['a seal number', 'S-0001'],
  ])('refuses %s', (_what, scan) => {
    expect(readPackCode(scan)).toBeNull();
  });

  it('never guesses a lot when the separator was lost', () => {
    expect(readPackCode(`01${GTIN}1728022910B7731021990044556677889`)).toEqual({
      ...bare,
      expiry: '2028-02-29',
    });
    expect(readPackCode(`01${GTIN}10B7717280229`)).toEqual(bare);
    expect(readPackCode(`01${GTIN}10B7731021990044556677`)).toEqual(bare);
    expect(readPackCode(`01${GTIN}1728022910B77310217`)).toEqual({ ...bare, expiry: '2028-02-29' });
  });

  it('reads the fields in any order behind any prefix', () => {
    const value = fc.stringMatching(/^[A-Z0-9-]{1,20}$/);
    const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
    const prefix = fc.constantFrom('', ']d2', ']C1', GS);
    fc.assert(
      fc.property(value, value, order, prefix, (lot, serial, places, front) => {
        const fields = [`01${GTIN}`, '17290630', `10${lot}${GS}`, `21${serial}${GS}`];
        const scan = front + places.map((place) => fields[place]).join('');
        expect(readPackCode(scan)).toEqual({ gtin: GTIN, lot, serial, expiry: '2029-06-30' });
      }),
      { seed: 1 },
    );
  });
});

describe('matching the catalogue', () => {
  const drug = (id: string, code: string, packCount: number | null = null) => ({
    id,
    packageBarcode: code,
    barcodes: [{ code, packCount }],
  });
  const spellings = [
    GTIN,
    '304099094224',
    `]d201${GTIN}10A1`,
    'NDC 0409-9094-22',
    '0409909422',
    '00409-9094-22',
    '00409909422',
    '409909422',
  ];

  it.each(spellings)('finds a drug listed as %s by every spelling', (listed) => {
    const match = drugMatcher([drug('fentanyl', listed, 25), drug('other', '0409-9094-25')]);
    for (const code of spellings) {
      expect(match(code)).toEqual([{ drugId: 'fentanyl', packCount: 25 }]);
    }
  });

  it('names both drugs when a padded NDC fits two', () => {
    const match = drugMatcher([drug('a', '12345-678-09'), drug('b', '12345-0678-9')]);
    expect(match('12345067809').map((fit) => fit.drugId)).toEqual(['a', 'b']);
    expect(match('12345-678-09').map((fit) => fit.drugId)).toEqual(['a']);
  });

  it("does not give a case its tray's count", () => {
    const match = drugMatcher([drug('fentanyl', GTIN, 25)]);
    expect(match('30304099094225')).toEqual([{ drugId: 'fentanyl', packCount: null }]);
  });

  it("matches an agency's own code as text, and nothing to a drug without one", () => {
    const match = drugMatcher([
      drug('a', 'FEN-100'),
      { id: 'b', packageBarcode: '', barcodes: [] },
    ]);
    expect(match(' fen-100 ')).toEqual([{ drugId: 'a', packCount: null }]);
    expect(match('')).toEqual([]);
  });
});

it.each([
  ['AB1234563', false],
  ['a91234563-0042', false],
  ['AB1234564', true],
  ['AB2134563-7', true],
  ['TX-EMS-300412', false],
])('DEA number %s mistyped: %s', (value, mistyped) => {
  expect(isMistypedDeaNumber(value)).toBe(mistyped);
});

describe('reading any scan', () => {
  const lookup = (key: string, id: string) => (asked: string) => (asked === key ? id : undefined);
  const lookups = {
    itemIdBySeal: lookup('S-0001', 'bag'),
    kitIdBySeal: lookup('036000291452', 'box'),
    staffIdByBadge: lookup('K7PQ2M4X', 'medic'),
    drugsFitting: drugMatcher([
      { id: 'fentanyl', packageBarcode: '', barcodes: [{ code: GTIN, packCount: 25 }] },
      { id: 'a', packageBarcode: '12345-678-09', barcodes: [] },
      { id: 'b', packageBarcode: '12345-0678-9', barcodes: [] },
    ]),
  };

  it.each([
    [']Q1s-0001 ', { kind: 'item', id: 'bag' }],
    ['036000291452', { kind: 'kit', id: 'box' }],
    [badgeQr('K7PQ-2M4X', 'token'), { kind: 'badge', id: 'medic' }],
    ['k7pq 2m4x', { kind: 'badge', id: 'medic' }],
    [`01${GTIN}10A1`, { kind: 'package', drugId: 'fentanyl', packCount: 25, lot: 'A1' }],
    ['5901234123457', { kind: 'package', gtin: '05901234123457', drugId: null, drugIds: [] }],
    ['12345067809', { kind: 'package', drugId: null, drugIds: ['a', 'b'] }],
    ['S-0002', { kind: 'unknown' }],
  ])('%j', (scan, expected) => {
    expect(readScan(scan, lookups)).toMatchObject(expected);
  });
});
