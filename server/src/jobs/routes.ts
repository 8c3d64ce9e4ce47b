import { Cron } from 'croner';

import type { Feature } from '../http/feature';

import { runJobs } from './runJobs';

const EVERY_MINUTE = '* * * * *';

/** Jobs have no routes: they run for as long as the server does. */
export const jobRoutes: Feature = async (app, services) => {
  let running: Promise<void> | undefined;
  const timer = new Cron(EVERY_MINUTE, { protect: true, unref: true }, async () => {
    running = runJobs(services).catch((err: unknown) => app.log.error({ err }, 'a job failed'));
    await running;
  });
  app.addHook('onListen', async () => void timer.trigger());
  app.addHook('onClose', async () => {
    timer.stop();
    await running;
  });
};
