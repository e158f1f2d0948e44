import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, APP_URL, DATABASE_URL, FAKE_API_URL } from './e2e/support/addresses';
import { createStorageState } from './e2e/support/devSwitches';

const apiServer = {
  command: 'poetry -C server run python ../dev/server/run.py',
  url: `${API_URL}/health`,
  timeout: 600_000,
  env: {
    DATABASE_URL,
    PORT: new URL(API_URL).port,
    CORS_ORIGINS: APP_URL,
    PACK_DIRECTORY: path.join(__dirname, 'dev/.data/e2e-packs'),
    SPEECH_PACKS: 'mathematics-2-free',
  },
};

const fakeApiServer = {
  command: 'tsx dev/fakeServer/listen.ts',
  url: `${FAKE_API_URL}/health`,
  env: { PORT: new URL(FAKE_API_URL).port },
};

const appServer = {
  command: `expo export --platform web dev && sirv dev/dist --quiet --port ${new URL(APP_URL).port}`,
  url: APP_URL,
  timeout: 600_000,
  env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', timeout: 1_200_000 },
    { name: 'benchmarks', testMatch: '*.benchmark.ts', timeout: 1_200_000 },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    storageState: createStorageState({ adMode: 'refused', isPanelHidden: true }),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: process.env.E2E_APP_URL ? undefined : [apiServer, fakeApiServer, appServer],
});
