import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useIsWide } from '@/hooks/useIsWide';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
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
  const isWide = useIsWide();
  const isTextLarge = useIsTextLarge();
  const owlSize = useSizeByWidth({ narrow: 96, regular: 140, wide: 200 });
  const profile = useChildProfile();
  const progress = useProgress(profile.id);
  useOwlSpeech(`${title} ${message}`);

  return (
    <MeadowScene>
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
      <WideColumn
        style={[
          styles.greeting,
          isWide && styles.wideGreeting,
          isTextLarge && styles.stackedGreeting,
        ]}
      >
        <Owl pose={pose} size={owlSize} />
        <SpeechBubble
          style={[styles.bubble, isWide && styles.wideBubble, isTextLarge && styles.stackedBubble]}
        >
          <AppText variant={isWide ? 'heading' : 'subtitle'}>{title}</AppText>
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
    // The middle of a tablet's top bar is free, so the greeting reaches in between its controls.
    wideGreeting: {
      justifyContent: 'center',
      marginTop: -spacing.xxl,
      marginLeft: 56,
      marginRight: 144,
      pointerEvents: 'none',
    },
    stackedGreeting: { flexDirection: 'column-reverse', alignItems: 'flex-start', marginLeft: 0 },
    bubble: { marginTop: spacing.sm, marginBottom: 28 },
    wideBubble: { maxWidth: 360, marginBottom: 80 },
    stackedBubble: { alignSelf: 'stretch', marginBottom: 0 },
  });
