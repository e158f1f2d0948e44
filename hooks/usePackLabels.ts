import { useTranslation } from 'react-i18next';

import {
  type ActivePacks,
  isSingleTopicPack,
  type PublishedPack,
} from '@/domain/packs/activePacks';
import { type SubjectPack, sumSizeBytes } from '@/domain/packs/subjectPacks';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_DISPLAYED_MEGABYTES = 0.1;

interface PackLabels {
  formatName: (pack: SubjectPack) => string;
  /** Appends the total size of `packs` to `label`, unless there are none. */
  appendSize: (label: string, packs: PublishedPack[]) => string;
  formatSummary: (activePacks: ActivePacks) => string;
}

export function usePackLabels(): PackLabels {
  const { t } = useTranslation(['downloads', 'common']);

  function formatSize(packs: PublishedPack[]): string {
    const megabytes = Math.max(sumSizeBytes(packs) / BYTES_PER_MEGABYTE, MIN_DISPLAYED_MEGABYTES);
    return t('size', { megabytes });
  }

  return {
    formatName: ({ subject, grade }) =>
      t('packName', { subject: t(`common:subjects.${subject}`), grade }),
    appendSize: (label, packs) => (packs.length > 0 ? `${label} · ${formatSize(packs)}` : label),
    formatSummary: (activePacks) => {
      const packs = Object.values(activePacks).filter((pack) => !isSingleTopicPack(pack));
      return t('summary', { count: packs.length, size: formatSize(packs) });
    },
  };
}
