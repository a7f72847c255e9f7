import { join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { startStaticServer } from '../../../tools/static-server';
import { uninstallApp } from './app';

const BUILD_DIRECTORY = join(__dirname, '../../../dev/dist');

/** Every test gets a fresh install, and fails on an uncaught error or a request that leaves the app's origin. */
export const test = baseTest.extend({
  // Set E2E_BASE_URL to test a running `npm run dev` and not the build.
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = process.env.E2E_BASE_URL ? null : await startStaticServer(BUILD_DIRECTORY);
      await provide(server?.url ?? process.env.E2E_BASE_URL);
      server?.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  context: async ({ context, baseURL }, provide) => {
    const foreignUrls = [];
    const uncaughtErrors = [];
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== new URL(baseURL).origin) foreignUrls.push(request.url());
    });
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
    await provide(context);
    context.removeAllListeners('request').removeAllListeners('weberror');
    expect(foreignUrls, 'requests that left the origin').toEqual([]);
    expect(uncaughtErrors, 'uncaught errors').toEqual([]);
  },

  page: async ({ page, baseURL }, provide) => {
    await uninstallApp(page, baseURL);
    await provide(page);
  },
});

export { expect };
