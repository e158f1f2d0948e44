import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TopicRow, type TopicRowData } from '@/components/child/TopicRow';
import { WideColumn } from '@/components/child/WideColumn';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { DifficultySelector } from '@/components/profiles/DifficultySelector';
import { WorldScene } from '@/components/worlds/WorldScene';
import { getTopicAccess } from '@/domain/content/topicAccess';
import { getTopicProgress } from '@/domain/progress/progress';
import type { Difficulty, Subject } from '@/domain/subjects';
import { useActivePacks } from '@/hooks/useActivePacks';
import { useBackgroundSound } from '@/hooks/useBackgroundSound';
import { useCatalog } from '@/hooks/useCatalog';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useStyles } from '@/hooks/useStyles';
import { useTier } from '@/hooks/useTier';
import { useWideGutter } from '@/hooks/useWideGutter';
import type { Theme } from '@/theme';

import type { ChildScreenProps } from '../../navigation/routes';

const SCENE_HEIGHT_RATIO = 0.28;

function useTopicRows(subject: Subject): TopicRowData[] {
  const { id: profileId, grade } = useChildProfile();
  const progress = useProgress(profileId);
  const tier = useTier();
  const activePacks = useActivePacks();
  const rows = useCatalog()
    .topics.filter((topic) => topic.subject === subject && topic.grade === grade)
    .map((topic) => {
      const { stars, reviewStage } = getTopicProgress(progress, topic.id);
      return {
        topic,
        stars,
        access: getTopicAccess(topic, tier, activePacks),
        isFinished: reviewStage > 0,
      };
    });
  const nextIndex = rows.findIndex(
    ({ access, isFinished }) => access === 'playable' && !isFinished,
  );
  return rows.map(({ isFinished, ...row }, index) => {
    const unfinishedStatus = index === nextIndex ? 'next' : 'upcoming';
    return {
      ...row,
      status: isFinished ? 'finished' : unfinishedStatus,
      isLast: index === rows.length - 1,
    };
  });
}

export function WorldScreen({ navigation, route }: ChildScreenProps<'World'>): ReactElement {
  const { subject } = route.params;
  const { t } = useTranslation(['common', 'child']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const gutter = useWideGutter();
  const { height } = useWindowDimensions();
  const { grade, defaultDifficulty } = useChildProfile();
  const rows = useTopicRows(subject);
  const [difficulty, setDifficulty] = useState<Difficulty>();
  useOwlSpeech(t('child:world.spoken', { world: t(`worlds.${subject}`) }));
  useBackgroundSound();

  function openTopic({ topic, access }: TopicRowData): void {
    if (access === 'playable') {
      navigation.navigate('Player', { topicId: topic.id, difficulty });
    } else if (access === 'locked') {
      navigation.navigate('Parent', { screen: 'Subscription' });
    } else {
      navigation.navigate('Parent', { screen: 'Downloads', params: { grade: topic.grade } });
    }
  }

  const header = (
    <>
      <WorldScene subject={subject} style={{ height: height * SCENE_HEIGHT_RATIO }} />
      <WideColumn style={styles.sheet}>
        <AppText role="heading" variant="heading">
          {t(`worlds.${subject}`)}
        </AppText>
        <AppText variant="childDetail" color="textSecondary" style={styles.subtitle}>
          {t(`subjectsShort.${subject}`)} · {t('grade', { grade })}
        </AppText>
        <DifficultySelector value={difficulty ?? defaultDifficulty} onChange={setDifficulty} />
      </WideColumn>
    </>
  );

  return (
    <>
      <View style={[styles.backButton, { top: insets.top, left: gutter }]}>
        <IconButton icon="arrow-back" label={t('actions.back')} onPress={navigation.goBack} />
      </View>
      <FlashList
        data={rows}
        bounces={false}
        keyExtractor={({ topic }) => topic.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        ListHeaderComponent={header}
        renderItem={({ item: row }) => <TopicRow {...row} onPress={() => openTopic(row)} />}
      />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    backButton: { position: 'absolute', zIndex: 1, marginTop: spacing.gap },
    sheet: {
      marginTop: -radii.md,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: colors.background,
    },
    subtitle: { marginBottom: spacing.gap },
  });
