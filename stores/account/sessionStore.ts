import { z } from 'zod';

import { createRequestSender, hasErrorCode, type SendRequest } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Services } from '@/services/services';
import { getTokenKey } from '@/services/tokenStorage';

import { createPersistedStore, type ReadonlyStore } from '../persistence/persistedStore';

const sessionStateSchema = z.object({
  /** `expired` and `deleted` follow a 401. Both keep `account` and all local data. */
  status: z.enum(['signedOut', 'active', 'expired', 'deleted']),
  account: z.object({ id: z.string(), familyId: z.string().nullable() }).nullable(),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

const SIGNED_OUT: SessionState = { status: 'signedOut', account: null };

/** The sign-in of one role. */
export interface SessionStore extends ReadonlyStore<SessionState> {
  role: Schemas['Role'];
  load(): Promise<void>;
  /** Resolves to null unless the session is active. */
  getToken(): Promise<string | null>;
  /** Adds the token, if there is one, and ends the session when the server rejects it. */
  sendRequest: SendRequest;
  saveSession(session: Schemas['Session']): Promise<void>;
  clearSession(): Promise<void>;
}

export function createSessionStore(
  { http, keyValueStorage, sharing, tokenStorage }: Services,
  role: Schemas['Role'],
): SessionStore {
  const tokenKey = getTokenKey(role);
  const { update, ...store } = createPersistedStore(keyValueStorage, {
    key: `session/${role}`,
    schema: sessionStateSchema,
    initialState: SIGNED_OUT,
  });

  async function getToken(): Promise<string | null> {
    return store.getState().status === 'active' ? tokenStorage.getItemAsync(tokenKey) : null;
  }

  return {
    ...store,
    role,
    getToken,
    async load() {
      await store.load();
      // The iOS keychain survives a reinstall, which the stored session does not.
      if (store.getState().status === 'signedOut') await tokenStorage.deleteItemAsync(tokenKey);
    },
    async sendRequest(config) {
      const requestState = store.getState();
      const sendRequest = createRequestSender(http, await getToken());
      try {
        return await sendRequest(config);
      } catch (error) {
        if (
          requestState.status === 'active' &&
          hasErrorCode(error, 'unauthorized', 'account_deleted')
        ) {
          const status = error.code === 'account_deleted' ? 'deleted' : 'expired';
          // A late 401 for a replaced token must not end the newer session.
          await update((state) => (state === requestState ? { ...state, status } : state));
        }
        throw error;
      }
    },
    async saveSession({ token, account: { id, familyId } }) {
      await tokenStorage.setItemAsync(tokenKey, token);
      await update(() => ({ status: 'active', account: { id, familyId } }));
    },
    async clearSession() {
      await update(() => SIGNED_OUT);
      await tokenStorage.deleteItemAsync(tokenKey);
      sharing.deleteSharedFiles();
    },
  };
}
