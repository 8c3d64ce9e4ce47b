import { userInfo } from 'node:os';

import { buildServer } from '../server/src/buildServer';
import { exitWithFailure } from '../server/src/exit';
import { systemClock } from '../server/src/services';

import { prepareDatabase } from './launch/database.mts';
import { startMetro } from './launch/metro.mts';
import { choosePort, LOOPBACK } from './launch/ports.mts';
import { welcomeText } from './launch/welcome.mts';
import { serveSheet } from './sheet/serveSheet.mts';
import { startSimulator } from './simulator/simulator.mts';

// The same on every run, so that what an earlier run signed still verifies.
const DEV_SECRET = 'for sample data only, never for a real server';

async function start(): Promise<void> {
  const secret = process.env.SERVER_SECRET ?? DEV_SECRET;
  const databaseUrl =
    process.env.DATABASE_URL ??
    `postgres://${process.env.PGUSER ?? userInfo().username}@127.0.0.1:5432/vialtrail_dev`;
  const port = await choosePort('PORT', 4000);
  const serverUrl = `http://${LOOPBACK}:${port}`;
  const [appUrl, { db, logins, simulatedCrew }] = await Promise.all([
    startMetro(await choosePort('APP_PORT', 8081), serverUrl, exitWithFailure),
    prepareDatabase(databaseUrl, secret),
  ]);

  const server = await buildServer({ db, secret, clock: systemClock, log: { level: 'warn' } });
  await server.listen({ host: LOOPBACK, port });
  // Someone trying the app may have deactivated the crew or reset its password.
  await startSimulator({ serverUrl, ...simulatedCrew }).catch((error: Error) =>
    console.warn(`The field simulator is off. ${error.message}`),
  );
  const sheetUrl = await serveSheet(db, logins, await choosePort('SHEET_PORT', 4001));
  console.log(
    welcomeText({ App: appUrl, 'Badges, seals and packs': sheetUrl, Server: serverUrl }, logins),
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
start().catch(exitWithFailure);
