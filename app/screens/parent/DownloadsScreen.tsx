import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { CardGrid } from '@/components/common/CardGrid';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { Spinner } from '@/components/common/Spinner';
import { DownloadAllButton } from '@/components/packs/DownloadAllButton';
import { DownloadsSummary } from '@/components/packs/DownloadsSummary';
import { PackRow } from '@/components/packs/PackRow';
import { RemovePackDialog } from '@/components/packs/RemovePackDialog';
import { GradeSelector } from '@/components/profiles/GradeSelector';
import type { SubjectPack } from '@/domain/packs/subjectPacks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfiles } from '@/hooks/useProfiles';
import { useSubjectPacks } from '@/hooks/useSubjectPacks';

import type { ParentScreenProps } from '../../navigation/routes';

export function DownloadsScreen({
  navigation,
  route,
}: ParentScreenProps<'Downloads'>): ReactElement {
  const { t } = useTranslation(['downloads', 'common']);
  const isOnline = useIsOnline();
  const [firstProfile] = useProfiles();
  const [grade, setGrade] = useState(route.params?.grade ?? firstProfile?.grade ?? 1);
  const [packToRemove, setPackToRemove] = useState<SubjectPack | null>(null);
  const { subjectPacks, listQuery } = useSubjectPacks(grade);
  const canDownload = isOnline && !listQuery.isError;
  const isGradeComplete = subjectPacks.every(({ state }) => state === 'active');
  const retryAction = { label: t('common:actions.retry'), onPress: () => void listQuery.refetch() };

  return (
    <Screen
      isWide
      title={t('title')}
      onBack={navigation.goBack}
      headerRight={listQuery.isFetching && <Spinner size="small" />}
      footer={
        !isGradeComplete && (
          <DownloadAllButton subjectPacks={subjectPacks} canDownload={canDownload} />
        )
      }
    >
      {!canDownload && (
        <Notice
          variant="offline"
          title={t('common:states.noConnection')}
          message={t(isOnline ? 'listFailed' : 'offline')}
          action={isOnline ? retryAction : undefined}
        />
      )}
      <DownloadsSummary />
      <AppText role="heading" variant="subtitle">
        {t('gradeHeading', { grade })}
      </AppText>
      <GradeSelector value={grade} onChange={setGrade} />
      <CardGrid>
        {subjectPacks.map((pack) => (
          <PackRow
            key={pack.subject}
            pack={pack}
            canDownload={canDownload}
            onRemove={() => setPackToRemove(pack)}
          />
        ))}
      </CardGrid>
      {packToRemove && (
        <RemovePackDialog pack={packToRemove} onClose={() => setPackToRemove(null)} />
      )}
    </Screen>
  );
}
