import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordRow } from '@/components/auth/ChangePasswordRow';
import { DeleteAccountRow } from '@/components/auth/DeleteAccountRow';
import { ExportDataRow } from '@/components/auth/ExportDataRow';
import { LanguageSetting } from '@/components/auth/LanguageSetting';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column, Columns } from '@/components/common/Columns';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { HeaderScene } from '@/components/parent/HeaderScene';
import { SectionCard } from '@/components/parent/SectionCard';
import { SignOutRow } from '@/components/parent/SignOutRow';
import { SyncStatusRow } from '@/components/parent/SyncStatusRow';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useStores } from '@/hooks/useStores';
import { useTeacherModeSwitch } from '@/hooks/useTeacherModeSwitch';
import { deleteFamilyData } from '@/stores/account/familySignOut';

import type { ParentScreenProps } from '../../navigation/routes';
import { FamilySignIn } from './FamilySignIn';

export function AccountScreen({ navigation }: ParentScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['familyAccount', 'about']);
  const stores = useStores();
  const sessionStatus = useFamilySessionStatus();
  const switchToTeacherMode = useTeacherModeSwitch();
  const isSignedIn = sessionStatus === 'active';

  useEffect(() => stores.sync.requestSync(), [stores]);

  async function deleteAllData(): Promise<void> {
    await deleteFamilyData(stores);
    navigation.popTo('ProfilePicker');
  }

  if (sessionStatus === 'expired') {
    return (
      <FamilySignIn onBack={navigation.goBack}>
        <SignOutRow />
      </FamilySignIn>
    );
  }
  if (sessionStatus === 'deleted') {
    return (
      <Screen isWide title={t('title')} onBack={navigation.goBack} footer={<SignOutRow />}>
        <OwlMessage
          pose="thinking"
          title={t('session.deleted')}
          description={t('notice.deleted.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen isWide title={t('title')} onBack={navigation.goBack}>
      <HeaderScene />
      <Columns>
        <Column>
          {isSignedIn ? (
            <>
              <SyncStatusRow />
              <ChangePasswordRow sessionStore={stores.familySession} />
              <ExportDataRow sessionStore={stores.familySession} />
              <SignOutRow />
            </>
          ) : (
            <SectionCard title={t('signIn.title')}>
              <AppText color="textSecondary">{t('signIn.description')}</AppText>
              <Button
                icon="log-in-outline"
                label={t('signIn.action')}
                onPress={() => navigation.navigate('FamilySignIn')}
              />
            </SectionCard>
          )}
          <LanguageSetting />
        </Column>
        <Column>
          <ListRow
            icon="easel-outline"
            title={t('teacherMode.title')}
            description={t('teacherMode.description')}
            onPress={switchToTeacherMode}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('about:privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="heart-outline"
            title={t('about:credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
          <DeleteAccountRow
            message={t(isSignedIn ? 'delete.withAccount' : 'delete.withoutAccount')}
            requiresConnection={isSignedIn}
            onDelete={deleteAllData}
          />
        </Column>
      </Columns>
    </Screen>
  );
}
