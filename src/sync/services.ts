import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { uploadPicture } from '../api/endpoints/media';
import { postWork } from '../api/endpoints/signedWork';
import { fetchWorkingSet } from '../api/endpoints/workingSet';
import { LiveSocket } from '../api/liveSocket';
import type { Device } from '../device/device';
import { useConnection } from '../store/connection';
import { loadSession, type Session, useSession } from '../store/session';

import { createLiveNotifier } from './alerts/liveNotifier';
import type { Notifier } from './alerts/notifier';
import { clearHistory, restoreHistory } from './historyCache';
import { loadDeviceId } from './ids';
import { keepInStep } from './keepInStep';
import type { Ledger } from './ledger/ledger';
import { createLedgerStore } from './ledger/ledgerStore';
import { Replica } from './ledger/replica';
import { Outbox } from './outbox/outbox';
import type { Sender } from './outbox/parcel';

export interface ServiceOptions {
  device: Device;
  defaultServerAddress: string;
  notifier?: Notifier;
}

export interface Services {
  deviceId: string;
  outbox: Outbox;
  replica: Replica;
  ledger: StoreApi<Ledger | null>;
  /** Works for whoever is signed in, now and later. Returns a function that stops it. */
  start(): () => void;
}

export const ServicesContext = createContext<Services | null>(null);

function workingAdmin({ account, mustChangePassword }: Session): Sender | null {
  if (account?.role !== 'admin' || !account.companyId || mustChangePassword) return null;
  return { id: account.id, companyId: account.companyId };
}

/** Reads all that the device keeps. It needs no network. */
export async function loadServices(options: ServiceOptions): Promise<Services> {
  const { files, secrets, alerts, clearTraces } = options.device;
  const [deviceId, outbox] = await Promise.all([
    loadDeviceId(),
    Outbox.open({
      storage: AsyncStorage,
      files,
      transport: {
        isOnline: () => useConnection.getState().online,
        upload: async (picture) => uploadPicture(await files.uploadPart(picture)),
        post: postWork,
      },
    }),
    loadSession(secrets, options.defaultServerAddress),
    restoreHistory(files),
  ]);
  const replica = new Replica({ files, outbox, fetchSet: fetchWorkingSet });
  const socket = new LiveSocket();
  const notifier = options.notifier ?? createLiveNotifier(socket, alerts);

  function workFor(admin: Sender | null): () => void {
    outbox.sendAs(admin);
    if (!admin) {
      Promise.all([replica.clear(), clearHistory(files), clearTraces()]).catch(console.warn);
      return () => undefined;
    }
    void replica.open(admin);
    notifier.register(deviceId).catch(console.warn);
    const stopAlerts = notifier.onMessage((message) => alerts.show(message).catch(console.warn));
    const stopSyncing = keepInStep(outbox, replica, socket);
    return () => {
      stopAlerts();
      stopSyncing();
      outbox.sendAs(null);
    };
  }

  function start(): () => void {
    let stopWork = workFor(workingAdmin(useSession.getState()));
    const stopWatching = useSession.subscribe((session, before) => {
      if (workingAdmin(session)?.id === workingAdmin(before)?.id) return;
      stopWork();
      stopWork = workFor(workingAdmin(session));
    });
    return () => {
      stopWatching();
      stopWork();
    };
  }

  return { deviceId, outbox, replica, ledger: createLedgerStore(replica, outbox), start };
}
