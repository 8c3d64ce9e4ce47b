import { type Custody, equip } from '../../../server/test/support/custody';
import { test as base } from '../support/test';

/** Adds `custody`: the agency with its vault, crew and drug, and ways to move stock over the API. */
export const test = base.extend<{ custody: Custody }>({
  custody: async ({ agency, server }, provide) => provide(await equip(agency, server.clock)),
});
