import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SceneScreen } from '@/components/child/SceneScreen';
import { WideColumn } from '@/components/child/WideColumn';
import { WorldCard } from '@/components/child/WorldCard';
import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { StarCount } from '@/components/rewards/StarCount';
import { getTotalStars } from '@/domain/progress/progress';
import { SUBJECTS } from '@/domain/subjects';
import { useBackgroundSound } from '@/hooks/useBackgroundSound';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useIsWide } from '@/hooks/useIsWide';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import type { ChildTabScreenProps } from '../../navigation/routes';

/** The eight worlds fill the screen of a tall phone, and of a tablet in either orientation. */
function useGridLayout(): { columnCount: number; sceneAspectRatio: number } {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const columnCount = useColumnCount(160, [2]);
  if (!isWide) return { columnCount, sceneAspectRatio: 1.95 };
  return width > height
    ? { columnCount: 4, sceneAspectRatio: 1.2 }
    : { columnCount: 2, sceneAspectRatio: 2.45 };
}

export function SubjectsScreen({ navigation }: ChildTabScreenProps<'Subjects'>): ReactElement {
  const { t } = useTranslation('child');
  const styles = useStyles(createStyles);
  const { columnCount, sceneAspectRatio } = useGridLayout();
  const progress = useProgress(useChildProfile().id);
  useOwlSpeech(t('subjects.spoken'));
  useBackgroundSound();

  const header = (
    <WideColumn style={styles.header}>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.25} style={styles.title}>
        {t('subjects.title')}
      </AppText>
      <StarCount count={getTotalStars(progress)} />
    </WideColumn>
  );

  return (
    <SceneScreen scene={header}>
      <Grid columnCount={columnCount}>
        {SUBJECTS.map((subject) => (
          <WorldCard
            key={subject}
            subject={subject}
            sceneAspectRatio={sceneAspectRatio}
            onPress={() => navigation.navigate('World', { subject })}
          />
        ))}
      </Grid>
    </SceneScreen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    title: { flex: 1 },
  });
