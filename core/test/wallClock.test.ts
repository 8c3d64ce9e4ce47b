import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, dateIn } from '../src/time';
import { instantAt } from '../src/wallClock';

test.each([
  ['an ordinary day', '2027-01-07', '07:00', '2027-01-07T13:00:00.000Z'],
  ['a time that the clocks skip', '2027-03-14', '02:30', '2027-03-14T08:30:00.000Z'],
  ['the morning after they skip', '2027-03-14', '07:00', '2027-03-14T12:00:00.000Z'],
  ['a time that the clocks repeat', '2027-11-07', '01:30', '2027-11-07T06:30:00.000Z'],
])('%s in Chicago', (_, date, time, instant) => {
  expect(instantAt('America/Chicago', date, time)).toBe(instant);
});

function expectDayToStart(zone: string, day: number) {
  const date = addDays('2027-01-01', day);
  const start = Date.parse(instantAt(zone, date));
  expect([dateIn(zone, new Date(start - 1)), dateIn(zone, new Date(start))]).toEqual([
    addDays(date, -1),
    date,
  ]);
}

test('a day starts at its first instant, also where the clocks change at midnight', () => {
  for (const zone of ['America/Havana', 'America/Santiago']) {
    for (let day = 0; day < 365; day++) expectDayToStart(zone, day);
  }
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(fc.property(zones, fc.nat(730), expectDayToStart), { seed: 11, numRuns: 300 });
});
