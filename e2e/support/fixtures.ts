import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { startTestServer, type TestServer, type TestServerOptions } from '../../apps/backend/test/harness';

import { type Demo, startDemo } from './demo';

interface TestFixtures {
  /** Set it with `test.use({ backend: { erp, now } })`. */
  backend: TestServerOptions;
  /** A real backend of this test's own, over the ERP in `backend`. It serves the web build too. */
  server: TestServer;
  /** Opens another browser, with storage of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Fails the test if a page logged an error or a warning. */
  consoleProblems: string[];
}

/** Chromium logs every refused or failed request, and the tests cause those on purpose. */
const REQUEST_LOG = /^Failed to load resource/;

function watchConsole(context: BrowserContext, problems: string[]) {
  context.on('weberror', (error) => problems.push(String(error.error().stack)));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !REQUEST_LOG.test(message.text()))
      problems.push(message.text());
  });
}

export const test = base.extend<TestFixtures, { demo: Demo }>({
  backend: [{ erp: {} }, { option: true }],
  server: async ({ backend }, provide) => {
    const server = await startTestServer({ ...backend, env: { MSD_WEB_DIR: process.env.MSD_WEB_DIR, ...backend.env } });
    await provide(server);
    await server.close();
  },
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const demo = await startDemo();
      await provide(demo);
      await demo.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  consoleProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      watchConsole(context, problems);
      await provide(problems);
      expect(problems, 'the console stays clean').toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context, consoleProblems);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
