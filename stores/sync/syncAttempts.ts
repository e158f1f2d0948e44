import { listAttempts, uploadAttempts } from '@/api/attemptsApi';
import type { SendRequest } from '@/api/client';
import type { Attempt } from '@/domain/progress/attempt';

import type { PracticeStore } from '../practice/practiceStore';

const UPLOAD_BATCH_SIZE = 200;

/** A merge may read the whole log, so several pages are merged at once. */
const MERGE_BATCH_SIZE = 10_000;

export async function uploadQueuedAttempts(
  sendRequest: SendRequest,
  store: PracticeStore,
): Promise<void> {
  for (;;) {
    const { uploadOffset } = store.getState().syncCursor;
    const attempts = await store.readAttempts(uploadOffset, UPLOAD_BATCH_SIZE);
    if (attempts.length === 0) return;
    const { rejected } = await uploadAttempts(sendRequest, { attempts });
    // This rejection ends once the profile is uploaded. The others are final and are skipped.
    if (rejected.some(({ code }) => code === 'profile_not_found')) return;
    await store.saveSyncCursor({ uploadOffset: uploadOffset + attempts.length });
  }
}

async function storeDownloadedAttempts(
  store: PracticeStore,
  attempts: Attempt[],
  downloadCursor: number,
): Promise<void> {
  const { startOffset, endOffset } = await store.mergeAttempts(attempts);
  const { uploadOffset } = store.getState().syncCursor;
  // Downloaded attempts need no upload, unless a local one is queued before them.
  await store.saveSyncCursor({
    downloadCursor,
    uploadOffset: uploadOffset === startOffset ? endOffset : uploadOffset,
  });
}

export async function downloadAttempts(
  sendRequest: SendRequest,
  store: PracticeStore,
  profileId: string,
): Promise<void> {
  let cursor = store.getState().syncCursor.downloadCursor;
  let hasMore = true;
  while (hasMore) {
    const attempts: Attempt[] = [];
    while (hasMore && attempts.length < MERGE_BATCH_SIZE) {
      const page = await listAttempts(sendRequest, profileId, cursor);
      attempts.push(...page.attempts);
      cursor = page.nextCursor;
      hasMore = page.hasMore;
    }
    if (attempts.length > 0) await storeDownloadedAttempts(store, attempts, cursor);
  }
}
