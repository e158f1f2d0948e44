import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { WholeWordText } from '@/components/common/WholeWordText';
import { SubjectIcon } from '@/components/pictures/SubjectIcon';
import { WorldScene } from '@/components/worlds/WorldScene';
import type { Topic } from '@/domain/content/pack';
import type { PlanCard } from '@/domain/plan/planCard';
import type { Suggestion } from '@/domain/plan/suggestion';
import type { Difficulty } from '@/domain/subjects';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useIsWide } from '@/hooks/useIsWide';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme, Tone } from '@/theme';

import { InlineStars } from './InlineStars';
import { SetProgressBar } from './SetProgressBar';
import { TopicCardContent } from './TopicCardContent';
import { TopicSpeaker } from './TopicSpeaker';
import { useSetProgress } from './useSetProgress';

export type PlanCardStatus = 'next' | 'open' | 'finished';
type CardSource = PlanCard['source'] | Suggestion['source'];

interface PlanCardViewProps {
  topic: Topic;
  source: CardSource;
  assignmentId?: string;
  /** Set when the card opens only this difficulty. */
  difficulty?: Difficulty;
  stars: number;
  status: PlanCardStatus;
  /** Shows a taller scene, on a phone too, for a card that has its row to itself. */
  isFeatured?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

const SCENE_HEIGHT_RATIOS = { regular: 0.135, featured: 0.22 };
const SOURCE_BADGES: Record<CardSource, { icon: IconName; tone: Tone }> = {
  assignment: { icon: 'school', tone: 'mathematics' },
  review: { icon: 'refresh', tone: 'german' },
  foundation: { icon: 'layers', tone: 'music' },
  new: { icon: 'sparkles', tone: 'generalStudies' },
  practice: { icon: 'refresh', tone: 'german' },
  challenge: { icon: 'trending-up', tone: 'music' },
};

export function PlanCardView({
  topic,
  source,
  assignmentId,
  difficulty,
  stars,
  status,
  isFeatured = false,
  isDisabled,
  onPress,
}: PlanCardViewProps): ReactElement {
  const { t } = useTranslation(['child', 'common', 'rewards']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { readAloud } = useChildProfile();
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const pictureSize = useSizeByWidth({ narrow: 40, regular: 68, wide: 56 });
  const hasScene = useIsWide() || (isFeatured && !isNarrow);
  const { height } = useWindowDimensions();
  const sceneHeight = height * SCENE_HEIGHT_RATIOS[isFeatured ? 'featured' : 'regular'];
  const finishedCount = useSetProgress({ topicId: topic.id, assignmentId, difficulty });
  const isStarted = finishedCount > 0 && status !== 'finished';
  const sourceName = t(`sources.${source}`);
  const subjectName = t(`common:subjectsShort.${topic.subject}`);
  const labelParts = [
    sourceName,
    topic.title,
    subjectName,
    t('rewards:starCount', { count: stars }),
    isStarted && t('started'),
    status === 'finished' && t('finished'),
  ];

  const statusIcon = (
    <View style={readAloud && !hasScene && !isTextLarge && styles.belowSpeaker}>
      {status === 'finished' && (
        <IconCircle icon="checkmark" tone="success" size={isNarrow ? 32 : 40} />
      )}
      {status === 'open' && <Icon name="chevron-forward" size={22} color={colors.textSecondary} />}
      {status === 'next' && (
        <Icon name="play-circle" size={isNarrow ? 36 : 58} color={colors.primary} />
      )}
    </View>
  );

  return (
    <View style={styles.container}>
      <Card
        aria-label={labelParts.filter(Boolean).join(', ')}
        testID="plan-card"
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.card, status === 'next' && styles.nextCard]}
      >
        {hasScene && (
          <WorldScene subject={topic.subject} style={[styles.scene, { height: sceneHeight }]} />
        )}
        <View style={styles.body}>
          <TopicCardContent
            picture={<SubjectIcon subject={topic.subject} size={pictureSize} />}
            icon={statusIcon}
          >
            <Badge label={sourceName} {...SOURCE_BADGES[source]} />
            <WholeWordText variant="exerciseBold">{topic.title}</WholeWordText>
            {isStarted && <SetProgressBar subject={topic.subject} finishedCount={finishedCount} />}
            <View style={styles.details}>
              <AppText variant="childDetail" color="textSecondary">
                {subjectName}
              </AppText>
              <InlineStars count={stars} />
            </View>
          </TopicCardContent>
        </View>
      </Card>
      <TopicSpeaker
        topic={topic}
        variant={hasScene ? 'surface' : 'ghost'}
        style={[
          styles.speaker,
          hasScene && styles.sceneSpeaker,
          isTextLarge && styles.stackedSpeaker,
        ]}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 1 },
    speaker: { position: 'absolute', top: 0, right: 2 },
    sceneSpeaker: { top: spacing.sm, right: spacing.sm },
    stackedSpeaker: { top: 9, right: 60 },
    belowSpeaker: { paddingTop: 22 },
    card: { flexGrow: 1, padding: 0 },
    nextCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    scene: {
      overflow: 'hidden',
      borderTopLeftRadius: radii.lg - 1,
      borderTopRightRadius: radii.lg - 1,
    },
    body: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.gap },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
