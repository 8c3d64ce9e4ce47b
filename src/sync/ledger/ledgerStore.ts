import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Outbox } from '../outbox/outbox';
import { countsInBalances } from '../outbox/parcel';

import { buildLedger, type Ledger } from './ledger';
import type { Replica } from './replica';

/** The replica's records with the outbox's work over them. It changes only when one of those does. */
export function createLedgerStore(replica: Replica, outbox: Outbox): StoreApi<Ledger | null> {
  const store = createStore<Ledger | null>(() => null);
  let builtFrom: unknown[] = [];

  function update(): void {
    const { account: signedIn, records, included } = replica.state.getState();
    const account = signedIn && records?.staff.get(signedIn.id);
    const parcels = outbox.state
      .getState()
      .parcels.filter(
        (parcel) =>
          account && countsInBalances(parcel, account.id) && !included.includes(parcel.id),
      );

    const inputs = [records, ...parcels.map(({ seq, status }) => `${seq} ${status}`)];
    if (shallow(inputs, builtFrom)) return;
    builtFrom = inputs;
    store.setState(records && account ? buildLedger(records, parcels, account) : null, true);
  }

  replica.state.subscribe(update);
  outbox.state.subscribe(update);
  return store;
}
