import type { Page } from '@playwright/test';

import type { TestServer } from '../../../server/test/support/server';

/** Moves the server and the tablet to the same moment. Only the tablet's clock runs on from it. */
export async function setClocks(page: Page, server: TestServer, instant: string) {
  server.clock.set(instant);
  await page.clock.setSystemTime(instant);
}
