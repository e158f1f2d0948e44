import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/common/CardGrid';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { DownloadsRow } from '@/components/packs/DownloadsRow';
import { SpeechDownloadNotice } from '@/components/packs/SpeechDownloadNotice';
import { AccountRow } from '@/components/parent/AccountRow';
import { ClassLinksRow } from '@/components/parent/ClassLinksRow';
import { FamilyWeek } from '@/components/parent/FamilyWeek';
import { PrivacyCard } from '@/components/parent/PrivacyCard';
import { ProgressRow } from '@/components/parent/ProgressRow';
import { SessionNotice } from '@/components/parent/SessionNotice';
import { TeacherModeRow } from '@/components/parent/TeacherModeRow';
import { SubscriptionRow } from '@/components/subscription/SubscriptionRow';
import { listProfileGrades, MAX_PROFILE_COUNT } from '@/domain/profile';
import { useIsWide } from '@/hooks/useIsWide';
import { useProfiles } from '@/hooks/useProfiles';
import { useTeacherModeSwitch } from '@/hooks/useTeacherModeSwitch';

import type { ParentScreenProps } from '../../navigation/routes';

export function ParentHomeScreen({ navigation }: ParentScreenProps<'ParentHome'>): ReactElement {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();
  const readAloudGrades = listProfileGrades(profiles.filter(({ readAloud }) => readAloud));
  const switchToTeacherMode = useTeacherModeSwitch();
  const isWide = useIsWide();

  return (
    <Screen isWide title={t('parentArea')} onBack={navigation.goBack}>
      <SessionNotice onOpenAccount={() => navigation.navigate('Account')} />
      {readAloudGrades.map((grade) => (
        <SpeechDownloadNotice
          key={grade}
          grade={grade}
          onOpenDownloads={() => navigation.navigate('Downloads', { grade })}
        />
      ))}
      <TeacherModeRow onPress={switchToTeacherMode} />
      <CardGrid>
        <ListRow
          icon="people-outline"
          title={t('title')}
          description={t('profileCount', { current: profiles.length, max: MAX_PROFILE_COUNT })}
          onPress={() => navigation.navigate('Profiles')}
        />
        <ProgressRow onPress={() => navigation.navigate('Progress')} />
        <DownloadsRow onPress={(grade) => navigation.navigate('Downloads', grade && { grade })} />
        <ClassLinksRow onPress={() => navigation.navigate('ClassLinks')} />
        <SubscriptionRow onPress={() => navigation.navigate('Subscription')} />
        <AccountRow onPress={() => navigation.navigate('Account')} />
      </CardGrid>
      <PrivacyCard onPress={() => navigation.navigate('Privacy')} />
      {isWide && <FamilyWeek />}
    </Screen>
  );
}
