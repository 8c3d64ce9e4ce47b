import { randomInt } from 'node:crypto';

import type { Entry } from '@vialtrail/core/contract/actions';
import type { Drug } from '@vialtrail/core/contract/directory';
import type { Item, Kit } from '@vialtrail/core/contract/stock';
import type { Victim } from '@vialtrail/core/contract/victims';
import { drugLabel } from '@vialtrail/core/words/phrases';

import type { ApiClient } from '../crew/apiClient.mts';
import { handOver, inTurn, on, wasteOfRemainder } from '../crew/entries.mts';
import { type CrewMember, signAndSend, type Signers } from '../crew/signing.mts';

export interface Crew {
  api: ApiClient;
  self: CrewMember;
  partner?: CrewMember;
  victim?: Victim;
  /** The entry that would waste what is left of the last dose. */
  remainder?: Entry;
}

const PLACES = ['Route 9, mile 14', 'Warehouse loading dock', 'School gym', 'Riverside park'];

function send({ api }: Crew, signers: Signers, entries: Entry[]): ReturnType<typeof signAndSend> {
  return signAndSend(api, new Date().toISOString(), signers, entries);
}

/** Only what the crew holds in person, so that nobody else's stock is touched. */
async function stockInHand({ api, self, partner }: Crew): Promise<Item[]> {
  const items = await api.firstPage<Item>('/items', { state: 'in_stock' });
  return items.filter(({ custodianId }) => custodianId === self.id || custodianId === partner?.id);
}

async function reportVictim(crew: Crew, call: number): Promise<string> {
  const triage = inTurn(['yellow', 'red', 'green'], call);
  crew.victim = await crew.api.post<Victim>('/victims', {
    tag: `T-${randomInt(2000, 10_000)}`,
    triage,
    locationText: inTurn(PLACES, call),
  });
  return `Reported victim ${crew.victim.tag}`;
}

async function giveDose(crew: Crew, call: number): Promise<string> {
  const stock = await stockInHand(crew);
  if (stock.length === 0) return 'No dose: hand this account some stock first';
  const item = inTurn(stock, call);
  const drug = await crew.api.call<Drug>('GET', `/drugs/${item.drugId}`);
  // Without a partner, the first dose leaves the admin a record to complete and a remainder to waste.
  const isUnfinished = !crew.partner && call === 0;
  const share = crew.partner || isUnfinished ? 0.5 : 1;
  const { doses } = await send(
    crew,
    [crew.self],
    [
      {
        type: 'administered',
        ...on(item),
        qty: 1,
        amount: drug.amountPerUnit ? Number((drug.amountPerUnit * share).toFixed(3)) : undefined,
        victimId: crew.victim?.id,
        reference: String(randomInt(10_000, 100_000)),
        authorisedBy: isUnfinished ? undefined : 'Dr. Okafor',
        orderType: 'standing',
      },
    ],
  );
  const dose = inTurn(doses, 0);
  if (dose.owed > 0 && crew.partner) crew.remainder = wasteOfRemainder(dose, item);
  return `Gave a dose of ${drugLabel(drug)}`;
}

async function wasteRest(crew: Crew): Promise<string> {
  if (!crew.remainder) return 'Nothing to waste';
  await send(crew, [crew.self, crew.partner], [crew.remainder]);
  crew.remainder = undefined;
  return 'Wasted the rest before a witness';
}

async function transportVictim({ api, victim }: Crew): Promise<string> {
  if (!victim) return 'Nobody to transport';
  await api.call('PATCH', `/victims/${victim.id}`, { status: 'transported' });
  return `Transported victim ${victim.tag}`;
}

async function changeHands(crew: Crew, call: number): Promise<string> {
  const { api, self, partner } = crew;
  const stock = await stockInHand(crew);
  if (!partner || stock.length === 0) return 'No hand-over: it takes stock and a partner';
  const item = inTurn(stock, call);
  const kit = item.kitId ? await api.call<Kit>('GET', `/kits/${item.kitId}`) : undefined;
  const items = kit
    ? await Promise.all(kit.itemIds.map((id) => api.call<Item>('GET', `/items/${id}`)))
    : [item];
  const [from, to] = item.custodianId === self.id ? [self, partner] : [partner, self];
  await send(crew, [from, to], handOver(items, { toUnitId: item.unitId, toStaffId: to.id }, kit));
  return `Handed over ${kit?.name ?? item.bagSeal}`;
}

const CALL = [reportVictim, giveDose, wasteRest, transportVictim, changeHands];

/** Takes the next step of a call, and says what it did. */
export function playTurn(crew: Crew, turn: number): Promise<string> {
  return inTurn(CALL, turn)(crew, Math.floor(turn / CALL.length));
}
