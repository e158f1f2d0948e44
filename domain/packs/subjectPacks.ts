import { sumBy } from 'es-toolkit/math/sumBy';

import { getPackId } from '../content/pack';
import { type Grade, type Subject, SUBJECTS, type Tier } from '../subjects';
import type { ActivePack, ActivePacks, PublishedPack } from './activePacks';

type IdleState = 'notDownloaded' | 'active' | 'updateAvailable';

export type DownloadFailure =
  'connectionLost' | 'damaged' | 'interrupted' | 'notEntitled' | 'storageFull' | 'unavailable';

/** An unfinished download. `progress` runs from 0 to 1 and is null while it is queued. */
export type PackDownload =
  | { state: 'downloading'; progress: number | null }
  | { state: 'verifying' }
  | { state: 'failed'; failure: DownloadFailure };

/** By pack id. */
export type PackDownloads = Partial<Record<string, PackDownload>>;

/** One subject of one grade. `activePack` stays usable in every `state`. */
export type SubjectPack = (PackDownload | { state: IdleState }) & {
  /** The pack that the family's tier downloads. */
  packId: string;
  subject: Subject;
  grade: Grade;
  activePack: ActivePack | undefined;
  publishedPack: PublishedPack | undefined;
};

interface PackInventory {
  tier: Tier;
  activePacks: ActivePacks;
  publishedPacks: PublishedPack[];
  downloads: PackDownloads;
}

function getIdleState(active?: ActivePack, published?: PublishedPack): IdleState {
  if (!active) return 'notDownloaded';
  if (!published) return 'active';
  const isUpdate =
    published.id === active.id ? published.version > active.version : published.tier === 'full';
  return isUpdate ? 'updateAvailable' : 'active';
}

export function listSubjectPacks(
  grade: Grade,
  { tier, activePacks, publishedPacks, downloads }: PackInventory,
): SubjectPack[] {
  return SUBJECTS.map((subject) => {
    const packId = getPackId(subject, grade, tier);
    const activePack =
      activePacks[getPackId(subject, grade, 'full')] ??
      activePacks[getPackId(subject, grade, 'free')];
    const publishedPack = publishedPacks.find(({ id }) => id === packId);
    const status = downloads[packId] ?? { state: getIdleState(activePack, publishedPack) };
    return { ...status, packId, subject, grade, activePack, publishedPack };
  });
}

export function isDownloadRunning({ state }: SubjectPack): boolean {
  return state === 'downloading' || state === 'verifying';
}

/** Lists the published packs that are neither on the device nor being downloaded. */
export function listDownloadablePacks(subjectPacks: SubjectPack[]): PublishedPack[] {
  return subjectPacks
    .filter((pack) => pack.state !== 'active' && !isDownloadRunning(pack))
    .flatMap(({ publishedPack }) => publishedPack ?? []);
}

export function sumSizeBytes(packs: PublishedPack[]): number {
  return sumBy(packs, ({ sizeBytes }) => sizeBytes);
}

/** True when no subject can be read aloud, or a first download failed, and no download runs. */
export function isSpeechDownloadNeeded(subjectPacks: SubjectPack[]): boolean {
  if (subjectPacks.some(isDownloadRunning)) return false;
  const silentPacks = subjectPacks.filter(({ activePack }) => !activePack?.hasSpeech);
  return (
    silentPacks.length === subjectPacks.length ||
    silentPacks.some(({ state }) => state === 'failed')
  );
}
