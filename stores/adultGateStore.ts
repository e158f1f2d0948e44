import { createStore } from 'zustand/vanilla';

import {
  type AdultLockout,
  adultLockoutSchema,
  getAccessDeadline,
  getRemainingLockSeconds,
  NO_LOCKOUT,
  recordFailure,
} from '@/domain/adultCheck';
import type { Services } from '@/services/services';

import type { ReadonlyStore } from './persistence/persistedStore';
import { createStoredValue } from './persistence/storedValue';

export interface AdultGate extends AdultLockout {
  /** Held in memory only, so a relaunch asks again. */
  passedUntil: string | null;
}

export interface AdultGateStore extends ReadonlyStore<AdultGate> {
  load(): Promise<void>;
  submitAnswer(isCorrect: boolean): Promise<void>;
  closeGate(): void;
}

export function createAdultGateStore({
  keyValueStorage,
  getCurrentTime,
}: Services): AdultGateStore {
  const storedLockout = createStoredValue(keyValueStorage, 'adultLockout', adultLockoutSchema);
  const { setState, ...store } = createStore<AdultGate>(() => ({
    ...NO_LOCKOUT,
    passedUntil: null,
  }));

  return {
    ...store,
    async load() {
      setState((await storedLockout.read()) ?? NO_LOCKOUT);
    },
    async submitAnswer(isCorrect) {
      const now = getCurrentTime();
      if (getRemainingLockSeconds(store.getState(), now) > 0) return;
      const lockout = isCorrect ? NO_LOCKOUT : recordFailure(store.getState(), now);
      // Memory changes first: on a full disk a parent must still get in to remove downloads.
      setState({ ...lockout, passedUntil: isCorrect ? getAccessDeadline(now) : null });
      await storedLockout.write(lockout);
    },
    closeGate: () => setState({ passedUntil: null }),
  };
}
