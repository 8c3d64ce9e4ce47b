import type { Notice } from '../notifications/notify';
import type { Scope } from '../reports/machinery/scope';
import type { Services } from '../services';

/** One company's turn. `db` is its transaction. */
export interface Run extends Scope {
  now: string;
  lastRanAt: string;
}

/** Does what has come due since the last run, and says what to tell the admins. */
export type Job = (run: Run, services: Services) => Promise<Notice[]>;
