import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createStoredValue } from './storedValue';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  load(): Promise<void>;
  /**
   * Updates run one at a time. The state changes only after it is written, so a failed write
   * rejects and leaves memory and storage in agreement.
   */
  update(getNextState: (state: State) => State): Promise<void>;
}

interface PersistedStoreOptions<State> {
  key: string;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

export function createPersistedStore<State>(
  storage: KeyValueStorage,
  { key, schema, initialState }: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const storedValue = createStoredValue(storage, key, schema);
  const { setState, ...store } = createStore<State>(() => initialState);
  const mutex = new Mutex();
  let isLoaded = false;

  return {
    ...store,
    load: () =>
      mutex.runExclusive(async () => {
        setState((await storedValue.read()) ?? initialState, true);
        isLoaded = true;
      }),
    update: (getNextState) =>
      mutex.runExclusive(async () => {
        if (!isLoaded) throw new Error(`Store "${key}" was updated before it was loaded`);
        const nextState = getNextState(store.getState());
        if (nextState === store.getState()) return;
        await storedValue.write(nextState);
        setState(nextState, true);
      }),
  };
}
