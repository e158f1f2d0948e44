import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Columns } from '@/components/common/Columns';
import { RowContent } from '@/components/common/RowContent';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { DueReviews } from '@/components/parent/DueReviews';
import { HelpAdvice } from '@/components/parent/HelpAdvice';
import { NoProfileMessage } from '@/components/parent/NoProfileMessage';
import { ProfileSelector } from '@/components/parent/ProfileSelector';
import { SectionCard } from '@/components/parent/SectionCard';
import { SubjectMasteryRow } from '@/components/parent/SubjectMasteryRow';
import { WeekChart } from '@/components/parent/WeekChart';
import { Avatar } from '@/components/pictures/Avatar';
import { formatLocalDate } from '@/domain/dates';
import { getAverageMastery, listTopicsNeedingHelp } from '@/domain/progress/summary';
import { type Subject, SUBJECTS } from '@/domain/subjects';
import { useCatalog } from '@/hooks/useCatalog';
import { useClockValue } from '@/hooks/useClockValue';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';

import type { ParentScreenProps } from '../../navigation/routes';

interface ProfileProgressProps {
  profileId: string;
  onOpenSubject: (subject: Subject) => void;
  onStartPractice: () => void;
}

function ProfileProgress({
  profileId,
  onOpenSubject,
  onStartPractice,
}: ProfileProgressProps): ReactElement {
  const { t } = useTranslation('progress');
  const { topics } = useCatalog();
  const progress = useProgress(profileId);
  const today = useClockValue(formatLocalDate);

  if (Object.keys(progress.topics).length === 0) {
    return (
      <OwlMessage
        pose="sleeping"
        title={t('empty.title')}
        description={t('empty.description')}
        action={{ icon: 'play', label: t('empty.action'), onPress: onStartPractice }}
      />
    );
  }
  return (
    <Columns>
      <Column>
        <WeekChart title={t('week')} progress={progress} today={today} />
        <SectionCard title={t('bySubject')}>
          {SUBJECTS.map((subject) => (
            <SubjectMasteryRow
              key={subject}
              subject={subject}
              mastery={getAverageMastery(
                progress,
                topics.filter((topic) => topic.subject === subject),
              )}
              onPress={() => onOpenSubject(subject)}
            />
          ))}
        </SectionCard>
      </Column>
      <Column>
        <DueReviews key={profileId} progress={progress} />
        <HelpAdvice topic={listTopicsNeedingHelp(progress, topics)[0]} />
      </Column>
    </Columns>
  );
}

export function ProgressScreen({ navigation }: ParentScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const formatPseudonym = usePseudonymFormatter();
  const profiles = useProfiles();
  const [selectedId, setSelectedId] = useState<string>();
  const profile = profiles.find(({ id }) => id === selectedId) ?? profiles[0];

  return (
    <Screen isWide title={t('title')} onBack={navigation.goBack}>
      {profile === undefined ? (
        <NoProfileMessage onAdd={() => navigation.navigate('ProfileEditor')} />
      ) : (
        <>
          {profiles.length > 1 ? (
            <ProfileSelector value={profile.id} columnCounts={[2, 4]} onChange={setSelectedId} />
          ) : (
            <RowContent
              leading={<Avatar avatarId={profile.avatarId} size={52} />}
              title={formatPseudonym(profile.pseudonym)}
              description={t('common:grade', { grade: profile.grade })}
            />
          )}
          <ProfileProgress
            profileId={profile.id}
            onStartPractice={() => navigation.popTo('ProfilePicker')}
            onOpenSubject={(subject) =>
              navigation.navigate('SubjectProgress', { profileId: profile.id, subject })
            }
          />
        </>
      )}
    </Screen>
  );
}
