import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountScene } from '@/components/auth/AccountScene';
import { ChangePasswordRow } from '@/components/auth/ChangePasswordRow';
import { DeleteAccountRow } from '@/components/auth/DeleteAccountRow';
import { ExportDataRow } from '@/components/auth/ExportDataRow';
import { LanguageSetting } from '@/components/auth/LanguageSetting';
import { Column, Columns } from '@/components/common/Columns';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { showSaveError } from '@/components/common/showSaveError';
import { Spinner } from '@/components/common/Spinner';
import { showToast } from '@/components/common/Toast';
import { useFamilyModeSwitch } from '@/hooks/useFamilyModeSwitch';
import { useIsWide } from '@/hooks/useIsWide';
import { useStores } from '@/hooks/useStores';
import { deleteTeacherAccount, signOutTeacher } from '@/stores/account/teacherSignOut';

import type { TeacherScreenProps } from '../../navigation/routes';

export function TeacherAccountScreen({
  navigation,
}: TeacherScreenProps<'TeacherAccount'>): ReactElement {
  const { t } = useTranslation('teacher');
  const isWide = useIsWide();
  const stores = useStores();
  const switchToFamilyMode = useFamilyModeSwitch();
  const signOut = useMutation({ mutationFn: () => signOutTeacher(stores), onError: showSaveError });

  async function deleteAccount(): Promise<void> {
    await deleteTeacherAccount(stores);
    showToast(t('account.deleted'));
  }

  return (
    <Screen isWide title={t('account.title')} onBack={navigation.goBack}>
      {isWide && <AccountScene accountRole="teacher" owlPose="idle" style={styles.scene} />}
      <Columns>
        <Column>
          <ChangePasswordRow sessionStore={stores.teacherSession} />
          <ExportDataRow sessionStore={stores.teacherSession} />
          <LanguageSetting />
        </Column>
        <Column>
          <ListRow
            icon="home-outline"
            title={t('account.familyMode')}
            description={t('account.familyModeDescription')}
            onPress={switchToFamilyMode}
          />
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut')}
            description={t('account.signOutDescription')}
            trailing={signOut.isPending ? <Spinner size="small" /> : undefined}
            isDisabled={signOut.isPending}
            onPress={signOut.mutate}
          />
          <DeleteAccountRow
            requiresConnection
            message={t('account.deleteMessage')}
            onDelete={deleteAccount}
          />
        </Column>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, maxHeight: 420 },
});
