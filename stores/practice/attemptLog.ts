import { z } from 'zod';

import { type Attempt, attemptSchema } from '@/domain/progress/attempt';
import {
  applyAttempts,
  EMPTY_PROGRESS,
  findOutOfOrderTopicIds,
  type Progress,
  progressSchema,
} from '@/domain/progress/progress';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createStoredValue, readDerivedValue, type StoredValue } from '../persistence/storedValue';
import { getProfileKeyPrefix } from './storageKeys';

/** About 40 KB of JSON, far below Android's limit of 2 MB per value. */
const CHUNK_SIZE = 100;

const chunkSchema = z.array(attemptSchema).max(CHUNK_SIZE);

const snapshotSchema = z.object({
  /** The number of attempts that `progress` covers. */
  logOffset: z.int(),
  progress: progressSchema,
  /** The earliest and latest `at` of each chunk, so that a duplicate check reads few chunks. */
  timeRanges: z.array(z.tuple([z.string(), z.string()])),
});
type Snapshot = z.infer<typeof snapshotSchema>;

const EMPTY_SNAPSHOT: Snapshot = { logOffset: 0, progress: EMPTY_PROGRESS, timeRanges: [] };

function getChunkIndex(offset: number): number {
  return Math.floor(offset / CHUNK_SIZE);
}

function extendTimeRanges(
  { logOffset, timeRanges }: Snapshot,
  attempts: Attempt[],
): Snapshot['timeRanges'] {
  const ranges = [...timeRanges];
  attempts.forEach(({ at }, index) => {
    const chunkIndex = getChunkIndex(logOffset + index);
    const [earliest, latest] = ranges[chunkIndex] ?? [at, at];
    ranges[chunkIndex] = [at < earliest ? at : earliest, at > latest ? at : latest];
  });
  return ranges;
}

/**
 * The append-only attempt log of one profile, in chunks, with the progress derived from it.
 * Calls must not overlap.
 */
export class AttemptLog {
  private snapshot = EMPTY_SNAPSHOT;
  /** The last chunk of the log, which is never full. */
  private tail: { chunkIndex: number; attempts: Attempt[] } | null = null;
  private readonly storedSnapshot: StoredValue<Snapshot>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly profileId: string,
  ) {
    this.storedSnapshot = createStoredValue(
      storage,
      `${getProfileKeyPrefix(profileId)}snapshot`,
      snapshotSchema,
    );
  }

  get progress(): Progress {
    return this.snapshot.progress;
  }

  get length(): number {
    return this.snapshot.logOffset;
  }

  /** Reads the snapshot and applies the attempts that were appended after it. */
  async load(): Promise<void> {
    this.snapshot = (await readDerivedValue(this.storedSnapshot)) ?? EMPTY_SNAPSHOT;
    await this.applyUnreducedAttempts();
  }

  /** Reads up to `limit` attempts from `offset` on, in the order in which they were appended. */
  async readAttempts(offset: number, limit = Infinity): Promise<Attempt[]> {
    const attempts: Attempt[] = [];
    while (attempts.length < limit) {
      const position = offset + attempts.length;
      const chunk = await this.readChunk(getChunkIndex(position));
      attempts.push(...chunk.slice(position % CHUNK_SIZE));
      if (chunk.length < CHUNK_SIZE) break;
    }
    return attempts.slice(0, limit);
  }

  /** Appends those of `attempts` whose id is not in the log yet. */
  async mergeAttempts(attempts: Attempt[]): Promise<void> {
    // An earlier call may have failed after it wrote some of its chunks.
    await this.applyUnreducedAttempts();
    const newAttempts = await this.removeDuplicates(attempts);
    await this.writeChunks(newAttempts);
    await this.reduceAttempts(newAttempts);
  }

  private getStoredChunk(chunkIndex: number): StoredValue<Attempt[]> {
    const key = `${getProfileKeyPrefix(this.profileId)}attempts/${chunkIndex}`;
    return createStoredValue(this.storage, key, chunkSchema);
  }

  private async readChunk(chunkIndex: number): Promise<Attempt[]> {
    if (this.tail?.chunkIndex === chunkIndex) return this.tail.attempts;
    const attempts = (await this.getStoredChunk(chunkIndex).read()) ?? [];
    if (attempts.length < CHUNK_SIZE) this.tail = { chunkIndex, attempts };
    return attempts;
  }

  private async writeChunks(newAttempts: Attempt[]): Promise<void> {
    const pendingAttempts = [...newAttempts];
    for (let chunkIndex = getChunkIndex(this.length); pendingAttempts.length > 0; chunkIndex += 1) {
      const chunk = await this.readChunk(chunkIndex);
      const attempts = [...chunk, ...pendingAttempts.splice(0, CHUNK_SIZE - chunk.length)];
      this.tail = null;
      await this.getStoredChunk(chunkIndex).write(attempts);
      if (attempts.length < CHUNK_SIZE) this.tail = { chunkIndex, attempts };
    }
  }

  private async removeDuplicates(attempts: Attempt[]): Promise<Attempt[]> {
    const attemptsById = new Map(attempts.map((attempt) => [attempt.id, attempt]));
    for (const [chunkIndex, [earliest, latest]] of this.snapshot.timeRanges.entries()) {
      if (!attempts.some(({ at }) => earliest <= at && at <= latest)) continue;
      for (const { id } of await this.readChunk(chunkIndex)) attemptsById.delete(id);
    }
    return [...attemptsById.values()];
  }

  private async applyUnreducedAttempts(): Promise<void> {
    await this.reduceAttempts(await this.readAttempts(this.length));
  }

  /** `attempts` are the written attempts that follow `logOffset`. */
  private async reduceAttempts(attempts: Attempt[]): Promise<void> {
    if (attempts.length === 0) return;
    const { logOffset, progress } = this.snapshot;
    const staleTopicIds = findOutOfOrderTopicIds(progress, attempts);
    const earlierAttempts = staleTopicIds.size > 0 ? await this.readAttempts(0, logOffset) : [];
    const replayedAttempts = earlierAttempts.filter(({ topicId }) => staleTopicIds.has(topicId));
    this.snapshot = {
      logOffset: logOffset + attempts.length,
      progress: applyAttempts(progress, attempts, replayedAttempts),
      timeRanges: extendTimeRanges(this.snapshot, attempts),
    };

    if (staleTopicIds.size > 0 || getChunkIndex(this.length) > getChunkIndex(logOffset)) {
      // The snapshot only shortens the next start-up, so a failed write is no failed save.
      await this.storedSnapshot.write(this.snapshot).catch(() => undefined);
    }
  }
}
