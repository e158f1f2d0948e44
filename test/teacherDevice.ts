import { AxiosError } from 'axios';

import { createClassOverview } from './classFactories';
import { createTestServices, startStores } from './testServices';

export function createClassResponses(classOptions = {}) {
  const schoolClass = createClassOverview(classOptions);
  return {
    'GET /classes': { classes: [schoolClass] },
    'GET /classes/class-1/progress': schoolClass,
  };
}

export function createTeacherSession(id = 'teacher-1') {
  return { token: `token-${id}`, account: { id, role: 'teacher', familyId: null } };
}

/**
 * A device in teacher mode whose server is a stub. `server.responses` maps "METHOD /path" to a body
 * or to `{ errorCode }`; every other route is unreachable. `server.requests` holds the last bodies.
 */
export async function createTeacherDevice({ isSignedIn = true, responses = {} } = {}) {
  const listeners = new Set();
  const server = {
    responses,
    requests: {},
    emitChange: () => listeners.forEach((listener) => listener()),
  };
  const services = createTestServices({
    subscribeToChanges(_token, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  services.http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    server.requests[route] = JSON.parse(config.data ?? 'null');
    const data = server.responses[route];
    if (data === undefined || !services.connectivity.getState().isOnline)
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    if (data.errorCode === undefined) return { data };
    throw new AxiosError(route, 'ERR_BAD_RESPONSE', config, null, {
      data: { code: data.errorCode },
    });
  };

  const { settings, teacherSession } = await startStores(services);
  await settings.update((state) => ({ ...state, role: 'teacher' }));
  if (isSignedIn) await teacherSession.saveSession(createTeacherSession());
  return { services, server };
}
