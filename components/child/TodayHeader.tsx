import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { Owl } from '@/components/owl/Owl';
import { SpeechBubble } from '@/components/owl/SpeechBubble';
import type { OwlPose } from '@/components/owl/types';
import { Avatar } from '@/components/pictures/Avatar';
import { StarCount } from '@/components/rewards/StarCount';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import { getTotalStars } from '@/domain/progress/progress';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { WideColumn } from './WideColumn';

interface TodayHeaderProps {
  pose: OwlPose;
  title: string;
  message: string;
  onSwitchProfile: () => void;
}

export function TodayHeader({
  pose,
  title,
  message,
  onSwitchProfile,
}: TodayHeaderProps): ReactElement {
  const { t } = useTranslation('child');
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const profile = useChildProfile();
  const progress = useProgress(profile.id);
  useOwlSpeech(`${title} ${message}`);

  return (
    <MeadowScene style={{ paddingTop: top }}>
      <WideColumn style={styles.topBar}>
        <Touchable
          aria-label={t('today.switchProfile')}
          onPress={onSwitchProfile}
          style={styles.avatar}
        >
          <Avatar avatarId={profile.avatarId} size={44} />
        </Touchable>
        <StarCount count={getTotalStars(progress)} />
      </WideColumn>
      <WideColumn style={styles.greeting}>
        <Owl pose={pose} size={isNarrow ? 96 : 140} />
        <SpeechBubble style={styles.bubble}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText>{message}</AppText>
        </SpeechBubble>
      </WideColumn>
    </MeadowScene>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    topBar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      marginTop: spacing.gap,
    },
    avatar: { padding: 3, borderRadius: radii.round, backgroundColor: colors.card },
    greeting: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -8, marginBottom: 14 },
    bubble: { marginTop: spacing.sm, marginBottom: 28 },
  });
