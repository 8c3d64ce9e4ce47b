import fastify from 'fastify';

import { companies } from '../../server/src/company/tables';
import type { Database } from '../../server/src/db/connection';
import { portraitOf } from '../crew/pictures.mts';
import { LOOPBACK } from '../launch/ports.mts';
import type { SampleLogin } from '../samples/loadSamples.mts';

import { readLabels } from './labels.mts';
import { sheetPage } from './sheetPage.mts';

/** Stands in for the badges, bags and packs that people would have in their hands. */
export function serveSheet(db: Database, logins: SampleLogin[], port: number): Promise<string> {
  return fastify()
    .get<{ Querystring: { company?: string } }>('/', async ({ query }, reply) => {
      const organisations = await db.select().from(companies).orderBy(companies.name);
      const shown =
        organisations.find(({ id }) => id === query.company) ??
        organisations.find(({ name }) => name === logins[0]?.organisation) ??
        organisations[0];
      const labels = shown ? await readLabels(db, shown.id) : {};
      reply.type('text/html; charset=utf-8');
      return sheetPage({ organisations, shownId: shown?.id, labels, logins });
    })
    .get('/portrait.png', async (_, reply) => reply.type('image/png').send(await portraitOf('')))
    .listen({ host: LOOPBACK, port });
}
