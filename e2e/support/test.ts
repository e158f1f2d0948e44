import { test as base, expect } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';

const OWN_HOSTS = [APP_URL, API_URL].map((url) => new URL(url).host);

/** Runs a test on `context` and fails it if the app contacted any host but its own. */
async function runOnOwnHosts(context, runTest) {
  const urls = [];
  context.on('request', (request) => urls.push(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => urls.push(socket.url())));
  // With `E2E_APP_URL`, the bundler would reload the page whenever a file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});

  await runTest();

  const hosts = urls.filter((url) => /^(http|ws)/.test(url)).map((url) => new URL(url).host);
  expect(hosts.filter((host) => !OWN_HOSTS.includes(host))).toEqual([]);
}

export const test = base.extend({
  context: ({ context }, provide) => runOnOwnHosts(context, () => provide(context)),
  /** A page on a second device, with storage of its own. */
  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    await runOnOwnHosts(context, async () => provide(await context.newPage()));
    await context.close();
  },
});

export { expect };
