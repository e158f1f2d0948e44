import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { WorldScene } from '@/components/worlds/WorldScene';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

interface WorldCardProps {
  subject: Subject;
  sceneAspectRatio: number;
  onPress: () => void;
}

export function WorldCard({ subject, sceneAspectRatio, onPress }: WorldCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { color } = useTheme().subjectColors[subject];
  const subjectName = t(`subjectsShort.${subject}`);
  const worldName = t(`worlds.${subject}`);
  return (
    <Card aria-label={`${subjectName}, ${worldName}`} onPress={onPress} style={styles.card}>
      <WorldScene subject={subject} style={[styles.scene, { aspectRatio: sceneAspectRatio }]} />
      <View style={styles.caption}>
        <AppText variant="bodyBold" style={{ color }}>
          {subjectName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {worldName}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: 0 },
    scene: {
      overflow: 'hidden',
      borderTopLeftRadius: radii.lg - 1,
      borderTopRightRadius: radii.lg - 1,
    },
    caption: { paddingLeft: 10, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  });
