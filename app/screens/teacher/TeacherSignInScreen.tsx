import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { useFamilyModeSwitch } from '@/hooks/useFamilyModeSwitch';
import { useStores } from '@/hooks/useStores';

import { SignInFlow } from '../auth/SignInFlow';

export function TeacherSignInScreen(): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const { teacherSession } = useStores();
  const status = useStore(teacherSession, (session) => session.status);
  const switchToFamilyMode = useFamilyModeSwitch();

  return (
    <SignInFlow
      role="teacher"
      description={t('signInDescription')}
      sessionStatus={status}
      onAuthenticated={teacherSession.saveSession}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      <Button
        variant="outline"
        size="compact"
        icon="home-outline"
        label={t('account.familyMode')}
        onPress={switchToFamilyMode}
        style={styles.familyButton}
      />
    </SignInFlow>
  );
}

const styles = StyleSheet.create({
  familyButton: { alignSelf: 'center', marginTop: 'auto' },
});
