import { expect, test } from 'vitest';

import {
  agoText,
  clockText,
  dateText,
  exactTimeText,
  formatDay,
  whenText,
} from '../src/words/dates';
import { actionHeadline, eventByline, eventHeadline } from '../src/words/events';
import { eventParticulars } from '../src/words/particulars';
import { listText, midSentence } from '../src/words/phrases';
import { amountText, differenceText, quantityText } from '../src/words/quantities';
import { matcherFor } from '../src/words/search';

import { worldWithBag } from './custody/world';

const ZONE = 'America/Chicago';
const NOW = '2027-01-08T05:30:00.000Z';

test.each([
  [quantityText(1, 'patch'), '1 patch'],
  [quantityText(1200, 'patch'), '1,200 patches'],
  [quantityText(473, 'mL'), '473 mL'],
  [differenceText(4, 3, 'vial'), '1 vial short'],
  [amountText(75, { amountUnit: 'mcg', amountPerUnit: 100, volumeMl: 2 }), '75 mcg (1.5 mL)'],
  [amountText(0.1 + 0.2, { amountUnit: 'mg' }), '0.3 mg'],
  [listText(['a', 'b', 'c']), 'a, b and c'],
  [midSentence('HYDROmorphone'), 'HYDROmorphone'],
  [dateText('2027-11-30'), 'Nov 30, 2027'],
  [clockText('00:05'), '12:05 AM'],
  [whenText('2027-01-07T06:00:00.000Z', ZONE, NOW), 'today 12:00 AM'],
  [whenText('2027-01-07T05:59:00.000Z', ZONE, NOW), 'yesterday 11:59 PM'],
  [whenText('2027-01-01T05:00:00.000Z', ZONE, NOW), 'Dec 31, 2026, 11:00 PM'],
  [exactTimeText('2027-11-07T06:30:00.000Z', ZONE), 'November 7, 2027, 1:30:00 AM CDT'],
  [exactTimeText('2027-11-07T07:30:00.000Z', ZONE), 'November 7, 2027, 1:30:00 AM CST'],
  [formatDay('2027-01-07', '2027-01-07'), 'Today'],
  [formatDay('2026-12-30', '2027-01-07'), 'Dec 30, 2026'],
  [agoText('2027-01-08T03:10:00.000Z', NOW), '2 hours ago'],
  [agoText('2027-01-08T05:35:00.000Z', NOW), 'just now'],
])('writes $1', (written, expected) => {
  expect(written).toBe(expected);
});

test('a search ignores case, accents and the order of words', () => {
  const matches = matcherFor(' nunez JOSE ');
  expect([matches('José Núñez', null), matches('José Ortiz')]).toEqual([true, false]);
});

const named = (event) => ({
  ...event,
  actorName: event.actorId,
  witnessName: event.witnessId,
  fromStaffName: event.fromStaffId,
  toStaffName: event.toStaffId,
  unitName: event.unitId,
  fromUnitName: event.fromUnitId,
  toUnitName: event.toUnitId,
  kitName: event.kitId,
});

test.each([
  {
    entries: (world) => [world.receipt('a', 20), world.receipt('b', 5)],
    action: '25 vials of fentanyl received',
    event: '5 vials received',
  },
  {
    entries: (world) => [world.receipt('a', 1), world.receipt('b', 1, { drugId: 'oxycodone' })],
    action: 'Fentanyl and oxycodone received',
    event: '1 tablet received',
  },
  {
    entries: (world) => world.counted('wasted', 'bag', { qty: 2, note: 'Caps damaged' }),
    action: '2 vials of fentanyl wasted',
    event: '2 vials wasted: caps damaged',
  },
  {
    entries: (world) => world.handOver('bag'),
    action: '10 vials of fentanyl handed over',
    event: 'Handed over to medic1',
  },
  {
    entries: (world) => world.handOver('bag', { countedQty: 9 }),
    action: 'Counted 9 of 10 fentanyl',
    event: 'Handed over to medic1',
  },
  {
    entries: (world) => [
      world.entry('administered', 'bag', { id: 'dose', qty: 1, amount: 75 }),
      world.entry('wasted', 'bag', { qty: 0, doseId: 'dose', amount: 25, note: 'Remainder' }),
    ],
    action: '75 mcg fentanyl given',
    event: '25 mcg wasted: remainder',
  },
  {
    entries: (world) => [
      world.entry('packed', 'bag', { kitId: 'box1' }),
      world.counted('seal_replaced', 'bag', { kitId: 'box1', newSeal: 'K-1' }),
    ],
    action: 'box1 packed',
    event: 'box1 sealed with K-1',
  },
  {
    entries: (world) => [
      ...world.handOver('bag'),
      world.entry('packed', 'bag', { kitId: 'box1', fromUnitId: 'medic1', fromStaffId: 'ann' }),
    ],
    action: 'box1 packed',
    event: 'Packed into box1',
  },
  {
    entries: (world) => world.entry('split', 'bag', { qty: 4, newItemId: 'part', newSeal: 'S-2' }),
    action: '4 vials of fentanyl split off',
    event: '4 vials split from another item',
  },
])('tells "$action"', ({ entries, action, event }) => {
  const world = worldWithBag();
  const newestFirst = world.act(entries(world)).changes.events.map(named).reverse();
  expect([actionHeadline(newestFirst), eventHeadline(newestFirst[0])]).toEqual([action, event]);
});

test.each([
  [9, 'Counted twice'],
  [8, 'First counted 8'],
])('a count of 9 after a first count of %i reads "%s"', (firstCountedQty, expected) => {
  const world = worldWithBag();
  const entry = world.counted('count', 'bag', { countedQty: 9, firstCountedQty });
  const [event] = world.act(entry).changes.events;
  expect(
    eventParticulars(named(event), { reference: 'Run number', kit: 'box', kits: 'boxes' }),
  ).toBe(expected);
});

test('a hand-over names the admin who stood in for an absent custodian', () => {
  const world = worldWithBag(10, { toStaffId: 'bob' });
  const accepted = world.act(world.handOver('bag')).changes.events.at(-1);
  expect(eventByline(named(accepted))).toBe('chief, for bob, to ann');
});
