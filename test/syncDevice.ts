import { AxiosError } from 'axios';

import { login, register } from '@/api/authApi';
import { createHttpClient, createRequestSender } from '@/api/client';
import { createFakeServer } from '@/dev/fakeServer/fakeServer';
import { getTotalStars } from '@/domain/progress/progress';
import { completeFamilySignIn } from '@/stores/account/familySignIn';

import { createTestServices, startStores } from './testServices';

export const PARENT = { email: 'parent@example.org', password: 'long-password', role: 'parent' };

/**
 * Calls the fake server in this process. `network.getFault(config)` may return `offline`,
 * `serverError`, `lostResponse` or `repeatedRequest`.
 */
function connectHttpClient(server, network = { getFault: () => null }) {
  const http = createHttpClient('http://127.0.0.1');
  http.defaults.adapter = async (config) => {
    const fault = network.getFault(config);
    const sendRequest = () =>
      server.app.request(http.getUri(config), {
        method: config.method.toUpperCase(),
        headers: config.headers.toJSON(),
        body: config.data,
      });
    const createError = (response) =>
      new AxiosError('Request failed', undefined, config, null, response);

    if (fault === 'offline') throw createError();
    if (fault === 'serverError')
      throw createError({ status: 500, data: { code: 'internal_error' } });
    if (fault === 'repeatedRequest') await sendRequest();
    const result = await sendRequest();
    if (fault === 'lostResponse') throw createError();
    const response = { status: result.status, data: await result.text(), headers: {}, config };
    if (!result.ok) throw createError(response);
    return response;
  };
  return http;
}

export async function registerAccount(server, credentials) {
  const http = connectHttpClient(server);
  const { token } = await register(createRequestSender(http, null), credentials);
  return createRequestSender(http, token);
}

/** Creates a fake server that has the account `PARENT`. */
export async function createSyncServer() {
  const server = createFakeServer();
  await registerAccount(server, PARENT);
  return server;
}

export async function createDevice(server, serviceOverrides = {}) {
  const network = { getFault: () => null };
  const services = createTestServices({
    http: connectHttpClient(server, network),
    ...serviceOverrides,
  });
  return { network, services, stores: await startStores(services) };
}

export function authenticate({ services }, credentials = PARENT) {
  return login(createRequestSender(services.http, null), credentials);
}

export async function signIn(device) {
  await completeFamilySignIn(device.stores, await authenticate(device));
  await device.stores.sync.runSync();
  return device;
}

export function waitForSync({ stores }) {
  return stores.sync.runExclusive(async () => {});
}

export function listProfiles({ stores }) {
  return stores.profiles.getState().profiles;
}

export function getProgress({ stores }, profileId) {
  return stores.profiles.getPracticeStore(profileId).getState().progress;
}

export function getStars(device, profileId) {
  return getTotalStars(getProgress(device, profileId));
}
