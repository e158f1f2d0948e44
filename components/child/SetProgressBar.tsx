import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SET_SIZE } from '@/domain/progress/attempt';
import type { Subject } from '@/domain/subjects';
import { useTheme } from '@/hooks/useTheme';

interface SetProgressBarProps {
  subject: Subject;
  finishedCount: number;
}

/** Marks a set that was left half way. The surrounding card's label names it for screen readers. */
export function SetProgressBar({ subject, finishedCount }: SetProgressBarProps): ReactElement {
  const { t } = useTranslation('child');
  const { color } = useTheme().subjectColors[subject];
  const label = t('setProgress', { current: finishedCount, total: SET_SIZE });
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={label} progress={finishedCount / SET_SIZE} color={color} />
      </View>
      <AppText variant="childDetail" style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { flex: 1, maxWidth: 120 },
});
