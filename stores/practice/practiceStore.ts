import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { type DailyPlan, dailyPlanSchema } from '@/domain/plan/dailyPlan';
import type { Attempt } from '@/domain/progress/attempt';
import { EMPTY_PROGRESS, type Progress } from '@/domain/progress/progress';
import {
  type ExerciseSet,
  exerciseSetSchema,
  isSetFinished,
  isSetStarted,
} from '@/domain/sets/exerciseSet';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import type { ReadonlyStore } from '../persistence/persistedStore';
import { createStoredValue, readDerivedValue } from '../persistence/storedValue';
import { AttemptLog } from './attemptLog';
import { getProfileKeyPrefix } from './storageKeys';

const MAX_STORED_SET_COUNT = 20;

const syncCursorSchema = z.object({
  /** The upload queue is the log from this offset on. */
  uploadOffset: z.int(),
  downloadCursor: z.int(),
});
type SyncCursor = z.infer<typeof syncCursorSchema>;

/** Upload and download are idempotent, so a lost cursor only repeats them. */
const INITIAL_SYNC_CURSOR: SyncCursor = { uploadOffset: 0, downloadCursor: 0 };

export interface PracticeState {
  progress: Progress;
  /** The length of the attempt log. */
  attemptCount: number;
  /** The latest set and the unfinished ones before it, most recent first. */
  sets: ExerciseSet[];
  plan: DailyPlan | null;
  syncCursor: SyncCursor;
}

/** The offsets of the log entries that a merge appended; `endOffset` is exclusive. */
interface LogRange {
  startOffset: number;
  endOffset: number;
}

/** The practice data of one profile. */
export interface PracticeStore extends ReadonlyStore<PracticeState> {
  load(): Promise<void>;
  /** The write of `set` commits its attempts; they are then copied to the log. */
  saveSet(set: ExerciseSet): Promise<void>;
  savePlan(plan: DailyPlan): Promise<void>;
  saveSyncCursor(changes: Partial<SyncCursor>): Promise<void>;
  /** Adds attempts from another device. Known ids are skipped. */
  mergeAttempts(attempts: Attempt[]): Promise<LogRange>;
  readAttempts(offset: number, limit?: number): Promise<Attempt[]>;
  /** Removes the data from the device. Later writes are rejected. */
  destroy(): Promise<void>;
}

export function createPracticeStore(storage: KeyValueStorage, profileId: string): PracticeStore {
  const keyPrefix = getProfileKeyPrefix(profileId);
  const storedSets = createStoredValue(storage, `${keyPrefix}sets`, z.array(exerciseSetSchema));
  const storedPlan = createStoredValue(storage, `${keyPrefix}plan`, dailyPlanSchema);
  const storedSyncCursor = createStoredValue(storage, `${keyPrefix}syncCursor`, syncCursorSchema);
  const log = new AttemptLog(storage, profileId);
  const mutex = new Mutex();
  let isDestroyed = false;
  const { setState, ...store } = createStore<PracticeState>(() => ({
    progress: EMPTY_PROGRESS,
    attemptCount: 0,
    sets: [],
    plan: null,
    syncCursor: INITIAL_SYNC_CURSOR,
  }));

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (isDestroyed) throw new Error(`Practice data of profile "${profileId}" was removed`);
      return operation();
    });
  }

  async function mergeIntoLog(attempts: Attempt[]): Promise<void> {
    await log.mergeAttempts(attempts);
    setState({ progress: log.progress, attemptCount: log.length });
  }

  /** Also completes a `saveSet` that was interrupted between its two writes. */
  function copyLatestSetToLog(): Promise<void> {
    return mergeIntoLog(store.getState().sets[0]?.attempts ?? []);
  }

  return {
    ...store,
    load: () =>
      runExclusive(async () => {
        const [sets, plan, syncCursor] = await Promise.all([
          storedSets.read(),
          readDerivedValue(storedPlan),
          readDerivedValue(storedSyncCursor),
          log.load(),
        ]);
        setState({
          sets: sets ?? [],
          plan,
          syncCursor: syncCursor ?? INITIAL_SYNC_CURSOR,
          progress: log.progress,
          attemptCount: log.length,
        });
        // A full disk must not prevent the start. The next write repeats the copy.
        await copyLatestSetToLog().catch(() => undefined);
      }),
    saveSet: (set) =>
      runExclusive(async () => {
        await copyLatestSetToLog();
        const resumableSets = store
          .getState()
          .sets.filter(
            (other) => other.id !== set.id && isSetStarted(other) && !isSetFinished(other),
          );
        const sets = [set, ...resumableSets].slice(0, MAX_STORED_SET_COUNT);
        await storedSets.write(sets);
        setState({ sets });
        await copyLatestSetToLog();
      }),
    savePlan: (plan) =>
      runExclusive(async () => {
        if (JSON.stringify(plan) === JSON.stringify(store.getState().plan)) return;
        setState({ plan });
        await storedPlan.write(plan);
      }),
    saveSyncCursor: (changes) =>
      runExclusive(async () => {
        const syncCursor = { ...store.getState().syncCursor, ...changes };
        await storedSyncCursor.write(syncCursor);
        setState({ syncCursor });
      }),
    mergeAttempts: (attempts) =>
      runExclusive(async () => {
        await copyLatestSetToLog();
        const startOffset = log.length;
        await mergeIntoLog(attempts);
        return { startOffset, endOffset: log.length };
      }),
    readAttempts: (offset, limit) =>
      runExclusive(async () => {
        await copyLatestSetToLog();
        return log.readAttempts(offset, limit);
      }),
    destroy: () =>
      mutex.runExclusive(async () => {
        isDestroyed = true;
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
      }),
  };
}
