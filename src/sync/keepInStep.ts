import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { LiveSocket } from '../api/liveSocket';
import { refetchHistory } from '../api/queryClient';
import { useConnection } from '../store/connection';

import type { Replica } from './ledger/replica';
import type { Outbox } from './outbox/outbox';
import type { OutboxState } from './outbox/parcelShelf';
import { paced } from './pacing';
import { pollUnlessLive } from './polling';

const RECORDS_REST_MS = 300;
const HISTORY_REST_MS = 1000;
const CATCH_UP_REST_MS = 5000;

// Its probe asks a public address, which would make an intranet look offline.
NetInfo.configure({ reachabilityShouldRun: () => false });

function waitingIn({ parcels }: OutboxState): number {
  return parcels.filter(({ status }) => status === 'waiting').length;
}

/** Says when to send and when to fetch. Returns a function that stops it. */
export function keepInStep(outbox: Outbox, replica: Replica, socket: LiveSocket): () => void {
  const fetchRecords = paced(replica.refresh, RECORDS_REST_MS);
  const fetchHistory = paced(refetchHistory, HISTORY_REST_MS);

  function tryNow(): void {
    void outbox.send();
    fetchRecords();
    socket.connect();
  }

  // Paced, since a link on which only some requests fail comes back over and over.
  const catchUp = paced(async () => {
    tryNow();
    fetchHistory();
  }, CATCH_UP_REST_MS);

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') tryNow();
  });
  const stops = [
    () => appState.remove(),
    NetInfo.addEventListener(tryNow),
    pollUnlessLive(fetchRecords, () => replica.state.getState().error !== null),
    useConnection.subscribe(({ online }, before) => {
      if (online && !before.online) catchUp();
    }),
    outbox.state.subscribe((state, before) => {
      if (waitingIn(state) < waitingIn(before)) fetchRecords();
    }),
    replica.state.subscribe(({ records }, before) => {
      if (before.records && records !== before.records) fetchHistory();
    }),
    socket.onMessage(({ type }) => {
      // A heartbeat too, which makes up for a server that died between a commit and its news.
      fetchRecords();
      // After other messages, history is fetched if the records turn out to have changed.
      if (['ready', 'records.changed', 'notification'].includes(type)) fetchHistory();
    }),
    socket.start(),
  ];
  fetchRecords();
  return () => stops.forEach((stop) => stop());
}
