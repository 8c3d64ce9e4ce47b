import { expect, test } from 'vitest';

import { isBusinessDay } from '../src/lossCases/businessDays';
import { deadlinesFrom } from '../src/lossCases/steps';
import { datesOf } from '../src/records/ranges';

test('the weekdays of 2027 that are federal holidays, or stand in for one', () => {
  const closed = datesOf({ from: '2027-01-01', to: '2027-12-31' })
    .filter((date) => new Date(date).getUTCDay() % 6 !== 0 && !isBusinessDay(date))
    .map((date) => date.slice(5));
  expect(closed.join(' ')).toBe(
    '01-01 01-18 02-15 05-31 06-18 07-05 09-06 10-11 11-11 11-25 12-24 12-31',
  );
});

test.each([
  ['2027-01-07', '2027-01-08', '2027-02-21'],
  ['2027-01-08', '2027-01-11', '2027-02-22'],
  ['2027-01-09', '2027-01-11', '2027-02-23'],
  ['2027-11-24', '2027-11-26', '2028-01-08'],
  ['2027-12-30', '2028-01-03', '2028-02-13'],
  ['2028-01-15', '2028-01-18', '2028-02-29'],
])(
  'a loss discovered on %s needs notice by %s and Form 106 by %s',
  (discovered, notice, form106) => {
    expect(deadlinesFrom(discovered)).toEqual({ notice, form106 });
  },
);
