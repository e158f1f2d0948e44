import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column, Columns } from '@/components/common/Columns';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/Toast';
import { ClassPrivacyBanner } from '@/components/parent/ClassPrivacyBanner';
import { NoProfileMessage } from '@/components/parent/NoProfileMessage';
import { ProfileSelector } from '@/components/parent/ProfileSelector';
import { findInviteCodeProblem, normalizeInviteCode } from '@/domain/inviteCode';
import type { ChildProfile } from '@/domain/profile';
import { useClassLinks } from '@/hooks/useClassLinks';
import { useErrorFormatter } from '@/hooks/useErrorFormatter';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfiles } from '@/hooks/useProfiles';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useStores } from '@/hooks/useStores';
import { linkClass } from '@/stores/account/classMembership';
import { FONT_FAMILIES } from '@/theme';

import type { ParentScreenProps } from '../../navigation/routes';
import { FamilySignIn } from './FamilySignIn';

export function JoinClassScreen({ navigation }: ParentScreenProps<'JoinClass'>): ReactElement {
  const { t } = useTranslation(['classLinks', 'common']);
  const stores = useStores();
  const formatError = useErrorFormatter();
  const formatPseudonym = usePseudonymFormatter();
  const isOnline = useIsOnline();
  const sessionStatus = useFamilySessionStatus();
  const profiles = useProfiles();
  const linkedProfileIds = useClassLinks().map(({ profileId }) => profileId);
  const [selectedId, setSelectedId] = useState<string>();
  const [typedCode, setTypedCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const profile =
    profiles.find(({ id }) => id === selectedId) ??
    profiles.find(({ id }) => !linkedProfileIds.includes(id)) ??
    profiles[0];
  const join = useMutation({
    mutationFn: ({ id }: ChildProfile) =>
      linkClass(stores, { profileId: id, inviteCode: normalizeInviteCode(typedCode) }),
    onSuccess: ({ className }, { pseudonym }) =>
      showToast(t('join.done', { className, name: formatPseudonym(pseudonym) })),
    onError: (error) => setErrorMessage(formatError(error)),
  });

  if (sessionStatus !== 'active') return <FamilySignIn onBack={navigation.goBack} />;
  if (profile === undefined) {
    return (
      <Screen title={t('join.title')} onBack={navigation.goBack}>
        <NoProfileMessage onAdd={() => navigation.navigate('ProfileEditor')} />
      </Screen>
    );
  }

  const submitCode = (): void => {
    const problem = findInviteCodeProblem(typedCode);
    setErrorMessage(problem ? t(`join.${problem}`) : undefined);
    // The preselection would move to a sibling once this child is linked.
    setSelectedId(profile.id);
    if (!problem) join.mutate(profile, { onSuccess: navigation.goBack });
  };
  const footer = (
    <Button
      label={t('join.submit')}
      isDisabled={!isOnline}
      isLoading={join.isPending}
      onPress={submitCode}
    />
  );

  return (
    <Screen isWide title={t('join.title')} onBack={navigation.goBack} footer={footer}>
      {!isOnline && <Notice variant="offline" message={t('common:states.noConnection')} />}
      <AppText variant="bodyBold">{t('join.child')}</AppText>
      <ProfileSelector value={profile.id} onChange={setSelectedId} />
      <Columns>
        <Column>
          <TextField
            label={t('join.code')}
            hint={t('join.hint')}
            error={errorMessage}
            value={typedCode}
            onChangeText={(text) => {
              setTypedCode(text);
              setErrorMessage(undefined);
            }}
            onSubmitEditing={submitCode}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          />
        </Column>
        <Column>
          <ClassPrivacyBanner />
        </Column>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 76,
    fontFamily: FONT_FAMILIES.atkinson.bold,
    fontSize: 32,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
