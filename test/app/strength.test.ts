import { expect, test } from 'vitest';

import { isStrengthConsistent, parseStrength } from '../../src/components/directory/strength';

test.each([
  ['100 mcg/2 mL', 100, 'mcg', 2],
  ['2,500 mcg/250 mL', 2500, 'mcg', 250],
  [' 0.5MG / 0.5ml ', 0.5, 'mg', 0.5],
  ['5 mg', 5, 'mg', null],
])('parses "%s"', (concentration, amountPerUnit, amountUnit, volumeMl) => {
  expect(parseStrength(concentration)).toEqual({ amountPerUnit, amountUnit, volumeMl });
});

test.each([
  '50 mcg/mL',
  '25 mcg/h',
  '5 mg/325 mg',
  '8/2 mg',
  '5 mg/5 mL/h',
  '0,125 mg',
  '0 mg',
  '',
])('returns null for "%s"', (concentration) => {
  expect(parseStrength(concentration)).toBeNull();
});

test.each([
  ['100 mcg', '100 mcg/2 mL', true],
  ['0.3 mg/3 mL', '0.1 mg/1 mL', true],
  ['100 mg/2 mL', '100 mcg/2 mL', false],
  ['50 mcg/2 mL', '100 mcg/2 mL', false],
  ['10 mcg', '100 mcg/2 mL', false],
])('%s is consistent with the label %s: %s', (entered, labeled, expected) => {
  expect(isStrengthConsistent(parseStrength(entered), parseStrength(labeled))).toBe(expected);
});
