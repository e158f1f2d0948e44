import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { toPercent } from '@/components/common/progress';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { DownloadFailure, SubjectPack } from '@/domain/packs/subjectPacks';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

interface PackStatusProps {
  pack: SubjectPack;
}

function FailureStatus({
  pack,
  failure,
}: PackStatusProps & { failure: DownloadFailure }): ReactElement {
  const { t } = useTranslation('downloads');
  return (
    <View accessible role="alert" aria-live="polite">
      <AppText variant="detail" color="danger">
        {t(`failures.${failure}`)}
      </AppText>
      {pack.activePack && (
        <AppText variant="detail" color="textSecondary">
          {t('activeVersionKept')}
        </AppText>
      )}
    </View>
  );
}

function StatusLine({ pack, label }: PackStatusProps & { label: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { appendSize } = usePackLabels();
  const isActive = pack.state === 'active';
  const sizedPack = isActive ? pack.activePack : pack.publishedPack;
  return (
    <View style={styles.line}>
      {isActive && <Icon name="checkmark-circle" size={16} color={colors.success} />}
      <AppText variant="detail" color={isActive ? 'success' : 'textSecondary'} style={styles.label}>
        {appendSize(label, sizedPack ? [sizedPack] : [])}
      </AppText>
    </View>
  );
}

function ProgressStatus({
  pack,
  label,
  progress,
}: PackStatusProps & { label: string; progress: number }): ReactElement {
  const { subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatName } = usePackLabels();
  return (
    <View style={styles.progress}>
      <StatusLine pack={pack} label={label} />
      <ProgressBar
        label={formatName(pack)}
        progress={progress}
        color={subjectColors[pack.subject].color}
      />
    </View>
  );
}

export function PackStatus({ pack }: PackStatusProps): ReactElement {
  const { t } = useTranslation('downloads');
  switch (pack.state) {
    case 'failed':
      return <FailureStatus pack={pack} failure={pack.failure} />;
    case 'verifying':
      return <ProgressStatus pack={pack} label={t('states.verifying')} progress={1} />;
    case 'downloading': {
      const { progress } = pack;
      const label =
        progress === null ? t('queued') : t('states.downloading', { percent: toPercent(progress) });
      return <ProgressStatus pack={pack} label={label} progress={progress ?? 0} />;
    }
    default:
      return <StatusLine pack={pack} label={t(`states.${pack.state}`)} />;
  }
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    label: { flexShrink: 1 },
    progress: { gap: spacing.xs },
  });
