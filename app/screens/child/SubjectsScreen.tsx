import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import type { ChildTabScreenProps } from '../../navigation/routes';

export function SubjectsScreen({ navigation }: ChildTabScreenProps<'Subjects'>): ReactElement {
  const { t } = useTranslation('child');
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const columnCount = useColumnCount(160, [2, 4]);
  const progress = useProgress(useChildProfile().id);
  useOwlSpeech(t('subjects.spoken'));
  useBackgroundSound();

  const header = (
    <WideColumn style={[styles.header, { marginTop: top }]}>
      <AppText role="heading" variant="heading" style={styles.title}>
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
