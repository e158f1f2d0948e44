import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsKeyboardVisible } from '@/components/auth/useIsKeyboardVisible';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Column, Columns } from '@/components/common/Columns';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TextField } from '@/components/common/TextField';
import { showToast } from '@/components/common/Toast';
import { ClassGuide } from '@/components/parent/ClassGuide';
import { HeaderScene } from '@/components/parent/HeaderScene';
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
  const isKeyboardVisible = useIsKeyboardVisible();
  const sessionStatus = useFamilySessionStatus();
  const profiles = useProfiles();
  const linkedProfileIds = useClassLinks().map(({ profileId }) => profileId);
  const [selectedId, setSelectedId] = useState<string>();
  const [typedCode, setTypedCode] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const profile =
    profiles.find(({ id }) => id === selectedId) ??
    profiles.find(({ id }) => !linkedProfileIds.includes(id)) ??
    profiles[0];
  const join = useMutation({
    mutationFn: ({ id }: ChildProfile) =>
      linkClass(stores, { profileId: id, inviteCode: normalizeInviteCode(typedCode) }),
    onSuccess: ({ className }, { pseudonym }) =>
      showToast(t('join.done', { className, name: formatPseudonym(pseudonym) })),
    // The code may have been edited while the request was pending.
    onError: () => setIsErrorVisible(true),
  });

  if (sessionStatus !== 'active') return <FamilySignIn onBack={navigation.goBack} />;
  if (profile === undefined) {
    return (
      <Screen isWide title={t('join.title')} onBack={navigation.goBack}>
        <NoProfileMessage onAdd={() => navigation.navigate('ProfileEditor')} />
      </Screen>
    );
  }

  const problem = findInviteCodeProblem(typedCode);
  const requestErrorMessage = join.error ? formatError(join.error) : undefined;
  const errorMessage = problem ? t(`join.${problem}`) : requestErrorMessage;
  const submitCode = (): void => {
    setIsErrorVisible(true);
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
      {!isOnline && (
        <Notice
          variant="offline"
          title={t('common:states.noConnection')}
          message={t('join.offline')}
        />
      )}
      {!isKeyboardVisible && <HeaderScene outfitId="graduate" avatarId={profile.avatarId} />}
      <Columns>
        <Column>
          <AppText variant="bodyBold">{t('join.child')}</AppText>
          <ProfileSelector value={profile.id} columnCounts={[2]} onChange={setSelectedId} />
          <TextField
            label={t('join.code')}
            hint={t('join.hint')}
            error={isErrorVisible ? errorMessage : undefined}
            value={typedCode}
            onChangeText={(text) => {
              setTypedCode(text);
              setIsErrorVisible(false);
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
          <ClassGuide />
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
