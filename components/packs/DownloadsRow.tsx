import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/common/ListRow';
import { isDownloadRunning, listSubjectPacks } from '@/domain/packs/subjectPacks';
import { type Grade, GRADES } from '@/domain/subjects';
import { useActivePacks } from '@/hooks/useActivePacks';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStores } from '@/hooks/useStores';
import { useTier } from '@/hooks/useTier';

interface DownloadsRowProps {
  /** `grade` is that of a failed or running download, if there is one. */
  onPress: (grade: Grade | undefined) => void;
}

export function DownloadsRow({ onPress }: DownloadsRowProps): ReactElement {
  const { t } = useTranslation('downloads');
  const { formatSummary } = usePackLabels();
  const tier = useTier();
  const activePacks = useActivePacks();
  const downloads = useStore(useStores().downloads);
  const packs = GRADES.flatMap((grade) =>
    listSubjectPacks(grade, { tier, activePacks, downloads, publishedPacks: [] }),
  );
  const runningPacks = packs.filter(isDownloadRunning);
  const failedPacks = packs.filter(({ state }) => state === 'failed');
  const details = [
    formatSummary(activePacks),
    runningPacks.length > 0 && t('runningCount', { count: runningPacks.length }),
    failedPacks.length > 0 && t('failedCount', { count: failedPacks.length }),
  ];

  return (
    <ListRow
      icon="cloud-download-outline"
      tone={failedPacks.length > 0 ? 'help' : 'primary'}
      title={t('title')}
      description={details.filter(Boolean).join('\n')}
      onPress={() => onPress((failedPacks[0] ?? runningPacks[0])?.grade)}
    />
  );
}
