import { parseArgs } from 'node:util';

import { startSimulator } from './simulator.mts';

const USAGE =
  'Usage: npm run simulate -- --user ID --password PASSWORD [--new-password PASSWORD] [--partner BADGE] [--server URL] [--every SECONDS]';

try {
  const { values } = parseArgs({
    options: {
      user: { type: 'string' },
      password: { type: 'string' },
      'new-password': { type: 'string' },
      partner: { type: 'string' },
      server: { type: 'string', default: 'http://127.0.0.1:4000' },
      every: { type: 'string', default: '5' },
    },
  });
  if (!values.user || !values.password || !(Number(values.every) > 0)) throw new Error(USAGE);
  await startSimulator({
    serverUrl: values.server,
    userId: values.user,
    password: values.password,
    newPassword: values['new-password'],
    partnerBadge: values.partner,
    everySeconds: Number(values.every),
    report: console.log,
  });
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
