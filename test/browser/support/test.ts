import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { type Agency, arrangeAgency } from '../../../server/test/support/agency';
import { startServer, type TestServer } from '../../../server/test/support/server';

import { createFakeCamera, type FakeCamera } from './camera';
import { CHROMIUM_FLAGS, findChromium } from './chromium';

interface TestFixtures {
  /** Gives the test a server and database to itself, so that it may set the clock or run jobs. */
  ownServer: boolean;
  companyFields: Parameters<typeof arrangeAgency>[1];
  server: TestServer;
  /** A fresh company with one admin. */
  agency: Agency;
  /** Grants the camera permission, which other tests lack, and controls what the camera sees. */
  camera: FakeCamera;
  /** Opens the app's page on another device, which has its own storage and network. */
  anotherTablet: () => Promise<Page>;
}

interface WorkerFixtures {
  sharedServer: TestServer;
  sharedCamera: FakeCamera;
}

async function withServer(provide: (server: TestServer) => Promise<void>) {
  const server = await startServer();
  await provide(server);
  await server.stop();
}

function failOnPageErrors(context: BrowserContext) {
  return context.on('weberror', (thrown) => {
    expect.soft(thrown.error().stack || thrown.error(), 'The app threw an error').toBeUndefined();
  });
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its pattern */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [({}, provide) => withServer(provide), { scope: 'worker' }],

  sharedCamera: [
    async ({}, provide) => {
      const camera = await createFakeCamera();
      await provide(camera);
      await camera.dispose();
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ sharedCamera, launchOptions }, provide) =>
    provide({
      executablePath: findChromium(),
      args: [...CHROMIUM_FLAGS, ...sharedCamera.flags, ...(launchOptions.args ?? [])],
    }),

  ownServer: [false, { option: true }],
  companyFields: [{}, { option: true }],

  server: ({ ownServer, sharedServer }, provide) =>
    ownServer ? withServer(provide) : provide(sharedServer),

  agency: async ({ server, companyFields }, provide) =>
    provide(await arrangeAgency(server, companyFields)),

  baseURL: ({ server }, provide) => provide(`${process.env.APP_URL}/?server=${server.url}`),

  context: ({ context }, provide) => provide(failOnPageErrors(context)),

  camera: async ({ context, sharedCamera }, provide) => {
    await context.grantPermissions(['camera']);
    await provide(sharedCamera);
    await sharedCamera.hide();
  },

  anotherTablet: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      failOnPageErrors(page.context());
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };
