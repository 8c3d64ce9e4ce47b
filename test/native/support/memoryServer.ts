import { randomUUID } from 'node:crypto';

import { actionSchema } from '@vialtrail/core/contract/actions';
import { workingSetSchema } from '@vialtrail/core/contract/workingSet';
import { groupBy } from '@vialtrail/core/stock/balances';

import { World } from '../../../core/test/custody/world';

import { ADMIN, COMPANY, DRUG, MEDIC, PASSWORD, SEAL, VAULT, VENDOR } from './agency';
import { TempMedia } from './tempMedia';

interface Request {
  method: string;
  url: string;
  authorization?: string;
  json?: Record<string, unknown>;
  file?: Uint8Array;
}

const byId = (...rows) => new Map(rows.map((row) => [row.id, row]));
const page = (rows) => [200, { rows, next: null }];

/** One company in memory. It has no rule of its own: core decides every action. */
export class MemoryServer {
  readonly media = new TempMedia();
  readonly bagId = randomUUID();
  readonly world = Object.assign(new World(), {
    now: new Date().toISOString(),
    newId: randomUUID,
    company: COMPANY,
    staff: byId(ADMIN, MEDIC),
    units: byId(VAULT),
    vendors: byId(VENDOR),
    drugs: byId(DRUG),
  });
  readonly tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  readonly sockets = new Set<(message: object) => void>();
  reachable = true;

  constructor() {
    const receipt = this.world.receipt(this.bagId, 10, {
      bagSeal: SEAL,
      expiry: '2099-12-31',
      drugId: DRUG.id,
      vendorId: VENDOR.id,
      toUnitId: VAULT.id,
      toStaffId: ADMIN.id,
    });
    this.fromAnotherTablet(receipt);
  }

  fromAnotherTablet(entry) {
    const at = new Date().toISOString();
    return this.record(this.world.action(entry, { actor: ADMIN.id, witness: null, at }));
  }

  greet({ accessToken }, send: (message: object) => void) {
    if (accessToken !== this.tokens.accessToken) return;
    this.sockets.add(send);
    send({ type: 'ready' });
  }

  /** Gives a status and a body. */
  answer({ method, url, authorization, json, file }: Request) {
    const { pathname, searchParams } = new URL(url);
    const route = `${method} ${pathname}`;
    if (route === 'GET /health') return [200, { status: 'ok' }];
    if (route === 'POST /auth/signin') return this.signIn(json);
    if (authorization !== `Bearer ${this.tokens.accessToken}`) {
      return [401, { code: 'unauthenticated', message: 'Sign in first' }];
    }

    switch (route) {
      case 'POST /auth/signout':
        return [200, {}];
      case 'POST /media':
        return [201, { url: this.media.save(file) }];
      case 'POST /custody-events':
        return this.record(actionSchema.parse(json));
      case 'GET /custody-events':
        return page(this.history(searchParams.get('itemId')));
      case 'GET /working-set':
        return [200, this.getWorkingSet()];
      case 'GET /notifications':
        return page([]);
      default:
        return [404, { code: 'not_found', message: `The in-memory server lacks ${route}` }];
    }
  }

  private signIn({ userId, password }: Request['json']) {
    return userId === ADMIN.userId && password === PASSWORD
      ? [200, { ...this.tokens, mustChangePassword: false, staff: ADMIN }]
      : [401, { code: 'wrong_password', message: 'Wrong user ID or password' }];
  }

  private record(action) {
    this.world.now = new Date().toISOString();
    const { refusal, changes } = this.world.send(action, ADMIN.id);
    for (const data of changes?.events ?? []) {
      for (const send of this.sockets) send({ type: 'event.created', data });
    }
    return refusal ? [refusal.status, refusal] : [201, changes];
  }

  private history(itemId: string | null) {
    const { events, staff } = this.world;
    const wanted = itemId ? groupBy(events, (event) => event.itemId).get(itemId) : events;
    return wanted.toReversed().map((event) => ({
      ...event,
      hash: '',
      unitName: VAULT.name,
      actorName: staff.get(event.actorId).name,
      witnessName: staff.get(event.witnessId)?.name ?? null,
    }));
  }

  private getWorkingSet() {
    const tables = ['units', 'vendors', 'drugs', 'staff', 'items', 'doses'];
    // Parsing makes a change to the contract fail here, with the name of the field.
    return workingSetSchema.parse({
      ...Object.fromEntries(tables.map((table) => [table, [...this.world[table].values()]])),
      cursor: String(this.world.events.length),
      complete: true,
      taken: [],
      company: COMPANY,
      discrepancies: this.world.open,
      kits: [],
      victims: [],
    });
  }
}
