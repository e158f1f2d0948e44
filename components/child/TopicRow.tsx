import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { WholeWordText } from '@/components/common/WholeWordText';
import { SvgPicture } from '@/components/pictures/SvgPicture';
import type { Topic } from '@/domain/content/pack';
import type { TopicAccess } from '@/domain/content/topicAccess';
import type { Difficulty } from '@/domain/subjects';
import { useCatalog } from '@/hooks/useCatalog';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { InlineStars } from './InlineStars';
import { SetProgressBar } from './SetProgressBar';
import { TopicCardContent } from './TopicCardContent';
import { TopicSpeaker } from './TopicSpeaker';
import { TrailMarker, type TrailStatus } from './TrailMarker';
import { useSetProgress } from './useSetProgress';

export interface TopicRowData {
  topic: Topic;
  access: TopicAccess;
  status: TrailStatus;
  stars: number;
  isLast: boolean;
}

interface TopicRowProps extends TopicRowData {
  /** Set once the child has chosen one. Only a set of this difficulty resumes then. */
  difficulty: Difficulty | undefined;
  onPress: () => void;
}

const ACCESS_ICONS: Record<TopicAccess, IconName> = {
  playable: 'chevron-forward',
  locked: 'lock-closed',
  downloadNeeded: 'cloud-download-outline',
};

export function TopicRow({
  topic,
  access,
  status,
  stars,
  isLast,
  difficulty,
  onPress,
}: TopicRowProps): ReactElement {
  const { t } = useTranslation(['child', 'rewards']);
  const { colors, subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { readAloud } = useChildProfile();
  const isNarrow = useIsNarrow();
  const isIconBelowTitle = (isNarrow || readAloud) && !isTextLarge;
  const pictureSize = useSizeByWidth({ narrow: 32, regular: 42, wide: 60 });
  const picture = useCatalog().pictures[topic.picture];
  const { color } = subjectColors[topic.subject];
  const detail =
    access === 'playable' ? t('rewards:starCount', { count: stars }) : t(`world.${access}`);
  const finishedCount = useSetProgress({ topicId: topic.id, difficulty });
  const isStarted = finishedCount > 0 && access === 'playable';
  const labelParts = [
    topic.title,
    detail,
    status === 'finished' && t('finished'),
    isStarted && t('started'),
  ];
  const accessIcon = <Icon name={ACCESS_ICONS[access]} size={20} color={colors.textSecondary} />;

  return (
    <View style={styles.row}>
      {!isTextLarge && (
        <TrailMarker number={topic.order} status={status} color={color} isLast={isLast} />
      )}
      <Card
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[
          styles.card,
          readAloud && !isNarrow && styles.cardWithSpeaker,
          status === 'next' && { borderColor: color, boxShadow: `0 0 0 1px ${color}` },
        ]}
      >
        <TopicCardContent
          picture={picture && <SvgPicture xml={picture} size={pictureSize} isDecorative />}
          icon={!isIconBelowTitle && accessIcon}
        >
          <WholeWordText variant="exerciseBold">{topic.title}</WholeWordText>
          {isStarted && <SetProgressBar subject={topic.subject} finishedCount={finishedCount} />}
          <View style={[styles.details, readAloud && isNarrow && styles.detailsBesideSpeaker]}>
            {isIconBelowTitle && access !== 'playable' && accessIcon}
            {access === 'playable' ? (
              <InlineStars count={stars} />
            ) : (
              <AppText variant="childDetail" color="textSecondary" style={styles.detail}>
                {detail}
              </AppText>
            )}
            {isTextLarge && status === 'finished' && (
              <Icon name="checkmark-circle" size={32} color={color} />
            )}
          </View>
        </TopicCardContent>
      </Card>
      <TopicSpeaker
        topic={topic}
        variant="ghost"
        style={[styles.speaker, isNarrow && styles.narrowSpeaker]}
      />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.gutter },
    card: {
      flex: 1,
      marginVertical: spacing.gap / 2,
      paddingHorizontal: 12,
      paddingVertical: spacing.gap,
    },
    cardWithSpeaker: { paddingRight: SIZES.touchTarget },
    details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    detailsBesideSpeaker: { paddingRight: 28 },
    speaker: { position: 'absolute', right: spacing.gutter, alignSelf: 'center' },
    narrowSpeaker: { bottom: spacing.gap / 2 },
    detail: { flexShrink: 1 },
  });
