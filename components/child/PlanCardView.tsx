import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { SubjectIcon } from '@/components/pictures/SubjectIcon';
import { WorldScene } from '@/components/worlds/WorldScene';
import type { Topic } from '@/domain/content/pack';
import type { PlanCard } from '@/domain/plan/planCard';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme, Tone } from '@/theme';

import { InlineStars } from './InlineStars';
import { TopicCardContent } from './TopicCardContent';

export type PlanCardStatus = 'next' | 'open' | 'finished';

interface PlanCardViewProps {
  topic: Topic;
  source: PlanCard['source'];
  stars: number;
  status: PlanCardStatus;
  isDisabled?: boolean;
  onPress: () => void;
}

const SOURCE_BADGES: Record<PlanCard['source'], { icon: IconName; tone: Tone }> = {
  assignment: { icon: 'school', tone: 'mathematics' },
  review: { icon: 'refresh', tone: 'german' },
  foundation: { icon: 'layers', tone: 'music' },
  new: { icon: 'sparkles', tone: 'generalStudies' },
};

export function PlanCardView({
  topic,
  source,
  stars,
  status,
  isDisabled,
  onPress,
}: PlanCardViewProps): ReactElement {
  const { t } = useTranslation(['child', 'common', 'rewards']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const sourceName = t(`sources.${source}`);
  const subjectName = t(`common:subjectsShort.${topic.subject}`);
  const labelParts = [
    sourceName,
    topic.title,
    subjectName,
    t('rewards:starCount', { count: stars }),
  ];

  const statusIcon = (
    <>
      {status === 'finished' && <IconCircle icon="checkmark" tone="success" size={40} />}
      {status === 'open' && <Icon name="chevron-forward" size={22} color={colors.textSecondary} />}
      {status === 'next' && (
        <Icon name="play-circle" size={isNarrow ? 40 : 58} color={colors.primary} />
      )}
    </>
  );

  return (
    <Card
      aria-label={labelParts.concat(status === 'finished' ? t('finished') : []).join(', ')}
      testID="plan-card"
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, status === 'next' && styles.nextCard]}
    >
      {isWide && <WorldScene subject={topic.subject} style={styles.scene} />}
      <View style={styles.body}>
        <TopicCardContent
          picture={<SubjectIcon subject={topic.subject} size={isNarrow ? 48 : 68} />}
          icon={statusIcon}
        >
          <Badge label={sourceName} {...SOURCE_BADGES[source]} />
          <AppText variant="exerciseBold">{topic.title}</AppText>
          <View style={styles.details}>
            <AppText variant="childDetail" color="textSecondary">
              {subjectName}
            </AppText>
            <InlineStars count={stars} />
          </View>
        </TopicCardContent>
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: 0 },
    nextCard: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    scene: {
      height: 110,
      overflow: 'hidden',
      borderTopLeftRadius: radii.lg - 1,
      borderTopRightRadius: radii.lg - 1,
    },
    body: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.gap },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
