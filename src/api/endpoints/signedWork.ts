import { routeOf, type Work } from '../../sync/outbox/work';
import { client } from '../client';

export async function postWork(work: Work): Promise<void> {
  await client.post(routeOf(work), work.body);
}
