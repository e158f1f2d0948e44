import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { DiscardChangesDialog } from '@/components/common/DiscardChangesDialog';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { showToast } from '@/components/common/Toast';
import { DownloadOfferDialog } from '@/components/packs/DownloadOfferDialog';
import { HeaderScene } from '@/components/parent/HeaderScene';
import { ProfileForm } from '@/components/profiles/ProfileForm';
import { createDefaultSettings, type ProfileSettings } from '@/domain/profile';
import { createRandom } from '@/domain/random';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useProfiles } from '@/hooks/useProfiles';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

import type { ParentScreenProps } from '../../navigation/routes';

type EditorStatus = 'editing' | 'writing' | 'failed' | 'offeringDownloads' | 'written';

export function ProfileEditorScreen({
  navigation,
  route,
}: ParentScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const formatPseudonym = usePseudonymFormatter();
  const { createId } = useServices();
  const stores = useStores();
  const profiles = useProfiles();
  const isNewDevice = useFamilySessionStatus() === 'signedOut' && profiles.length === 0;
  const profileId = route.params?.profileId;
  const [initialSettings] = useState<ProfileSettings>(
    () =>
      profiles.find(({ id }) => id === profileId) ??
      createDefaultSettings(profiles, createRandom(createId())),
  );
  const [changes, setChanges] = useState<Partial<ProfileSettings>>({});
  const [status, setStatus] = useState<EditorStatus>('editing');
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const settings = { ...initialSettings, ...changes };
  const isEditable = status === 'editing' || status === 'failed';
  // Once a new profile is saved, it holds the pseudonym itself.
  const isPseudonymTaken =
    isEditable &&
    profiles.some(({ id, pseudonym }) => id !== profileId && pseudonym === changes.pseudonym);

  // Leaving waits for the render in which DiscardChangesDialog no longer blocks it.
  useEffect(() => {
    if (status === 'written') navigation.goBack();
  }, [navigation, status]);

  async function closeAfterWrite(
    write: Promise<unknown>,
    confirmation: string,
    nextStatus: EditorStatus = 'written',
  ): Promise<void> {
    setIsDeleteDialogVisible(false);
    setStatus('writing');
    try {
      await write;
      showToast(confirmation);
      setStatus(nextStatus);
    } catch {
      setStatus('failed');
    }
  }

  function saveProfile(): void {
    const write = profileId
      ? stores.profiles.updateProfile(profileId, changes)
      : stores.profiles.addProfile(settings);
    void closeAfterWrite(write, t('saved'), settings.readAloud ? 'offeringDownloads' : 'written');
  }

  const footer = (
    <>
      {status === 'failed' && <Notice variant="error" message={t('common:states.saveFailed')} />}
      <Button
        label={t('common:actions.save')}
        isDisabled={isPseudonymTaken}
        isLoading={!isEditable}
        onPress={saveProfile}
      />
    </>
  );

  return (
    <Screen isWide title={t(profileId ? 'edit' : 'new')} onBack={navigation.goBack} footer={footer}>
      {isNewDevice && (
        <Button
          variant="ghost"
          size="compact"
          icon="log-in-outline"
          label={t('signIn')}
          onPress={() => navigation.replace('FamilySignIn')}
        />
      )}
      <HeaderScene avatarId={settings.avatarId} />
      <ProfileForm
        settings={settings}
        isPseudonymTaken={isPseudonymTaken}
        onChange={(change) => setChanges({ ...changes, ...change })}
      />
      {profileId && (
        <>
          <Button
            variant="destructiveGhost"
            icon="trash-outline"
            label={t('delete.action')}
            onPress={() => setIsDeleteDialogVisible(true)}
          />
          <Dialog
            isVisible={isDeleteDialogVisible}
            icon="trash-outline"
            title={t('delete.title', { name: formatPseudonym(initialSettings.pseudonym) })}
            message={t('delete.message')}
            onClose={() => setIsDeleteDialogVisible(false)}
            action={{
              variant: 'destructive',
              label: t('common:actions.delete'),
              onPress: () =>
                void closeAfterWrite(stores.profiles.deleteProfile(profileId), t('delete.done')),
            }}
          />
        </>
      )}
      {status === 'offeringDownloads' && (
        <DownloadOfferDialog grade={settings.grade} onClose={() => setStatus('written')} />
      )}
      <DiscardChangesDialog hasChanges={isEditable && Object.keys(changes).length > 0} />
    </Screen>
  );
}
