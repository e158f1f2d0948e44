import { range } from 'es-toolkit/math/range';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { SubjectIcon } from '@/components/pictures/SubjectIcon';
import { SET_SIZE } from '@/domain/progress/attempt';
import type { ExerciseSet } from '@/domain/sets/exerciseSet';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

interface PlayerHeaderProps {
  set: ExerciseSet;
  subject: Subject;
  banner?: ReactNode;
  onClose: () => void;
}

export function PlayerHeader({ set, subject, banner, onClose }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation('player');
  const { colors, subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const { isShort, scale, totalWidth } = usePlayerLayout();

  function getSegmentOpacity(index: number): number {
    if (index < set.attempts.length) return 1;
    return index === set.exerciseIndex ? 0.45 : 0.15;
  }

  return (
    <View style={[styles.header, isShort && styles.shortHeader, { width: totalWidth }]}>
      <View style={styles.row}>
        <IconButton
          icon="close"
          label={t('close')}
          size={SIZES.touchTarget * scale}
          color={colors.textSecondary}
          onPress={onClose}
        />
        <View
          accessible
          role="progressbar"
          aria-label={t('progress', { number: set.exerciseIndex + 1, total: SET_SIZE })}
          aria-valuemin={0}
          aria-valuemax={SET_SIZE}
          aria-valuenow={set.attempts.length}
          style={styles.segments}
        >
          {range(SET_SIZE).map((index) => (
            <View
              key={index}
              style={[
                styles.segment,
                {
                  backgroundColor: subjectColors[subject].color,
                  opacity: getSegmentOpacity(index),
                },
              ]}
            />
          ))}
        </View>
        <SubjectIcon subject={subject} size={40 * scale} />
      </View>
      {banner}
    </View>
  );
}

const createStyles = ({ radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      alignSelf: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    shortHeader: { paddingTop: spacing.xs, paddingBottom: 0 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    segments: { flex: 1, flexDirection: 'row', gap: 6 * scale },
    segment: { flex: 1, height: 12 * scale, borderRadius: radii.round },
  });
