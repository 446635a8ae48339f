import { test as base, expect } from '@playwright/test';
import { type DeviceControls, deviceControls } from './device';
import { type Server, startServer } from './servers';

interface Fixtures {
  /** Console errors, page errors and outside requests. Any fails the test. */
  problems: string[];
  device: DeviceControls;
  /** Its servers stop when the test ends. */
  startServer: typeof startServer;
}

export const test = base.extend<Fixtures>({
  problems: [
    async ({ context, baseURL }, use) => {
      const problems: string[] = [];
      function checkAddress(url: string) {
        const { host } = new URL(url);
        // A data: or blob: URL has no host, and goes nowhere.
        if (host && host !== new URL(baseURL).host) {
          problems.push(`Request to ${url}`);
        }
      }
      context.on('console', message => {
        if (message.type() !== 'error') return;
        problems.push(`Console error: ${message.text()}`);
      });
      context.on('weberror', failure => {
        const error = failure.error();
        problems.push(`Page error: ${error.stack || error.message}`);
      });
      context.on('request', request => checkAddress(request.url()));
      context.on('page', page =>
        page.on('websocket', socket => checkAddress(socket.url())),
      );
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  device: ({ page }, use) => use(deviceControls(page)),

  // eslint-disable-next-line no-empty-pattern -- Playwright parses this pattern.
  startServer: async ({}, use) => {
    const servers: Server[] = [];
    await use(async options => {
      const server = await startServer(options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.stop()));
  },
});

export { expect };
