import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import type { SubjectPack } from '@/domain/packs/subjectPacks';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStores } from '@/hooks/useStores';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

const DOWNLOAD_BUTTONS = {
  notDownloaded: { icon: 'cloud-download-outline', labelKey: 'actions.download' },
  updateAvailable: { icon: 'sync', labelKey: 'actions.update' },
  failed: { icon: 'refresh', labelKey: 'actions.retry' },
} as const;

export interface PackActionsProps {
  pack: SubjectPack;
  canDownload: boolean;
  onRemove: () => void;
}

export function PackActions({ pack, canDownload, onRemove }: PackActionsProps): ReactElement {
  const { t } = useTranslation('downloads');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { downloads } = useStores();
  const name = usePackLabels().formatName(pack);
  const { packId, state } = pack;

  if (state === 'downloading' || state === 'verifying') {
    return (
      <IconButton
        icon="close"
        label={t('actions.cancel', { name })}
        onPress={() => downloads.cancelDownload(packId)}
      />
    );
  }
  return (
    <View style={styles.actions}>
      {pack.activePack && (
        <IconButton
          variant="ghost"
          icon="trash-outline"
          color={colors.textSecondary}
          label={t('actions.remove', { name })}
          onPress={onRemove}
        />
      )}
      {state !== 'active' && (
        <IconButton
          variant="ghost"
          icon={DOWNLOAD_BUTTONS[state].icon}
          label={t(DOWNLOAD_BUTTONS[state].labelKey, { name })}
          isDisabled={!canDownload}
          onPress={() => void downloads.downloadPack(packId)}
          style={styles.downloadButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row' },
    downloadButton: { backgroundColor: colors.primaryTint },
  });
