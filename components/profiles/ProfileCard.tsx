import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import { Owl } from '@/components/owl/Owl';
import { Avatar } from '@/components/pictures/Avatar';
import { StarCount } from '@/components/rewards/StarCount';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import type { ChildProfile } from '@/domain/profile';
import { getTotalStars } from '@/domain/progress/progress';
import { useIsWide } from '@/hooks/useIsWide';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

interface ProfileCardProps {
  profile: ChildProfile;
  onPress: () => void;
}

/** A profile's settings for the parent. A tablet adds the child's owl and stars. */
export function ProfileCard({ profile, onPress }: ProfileCardProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const formatPseudonym = usePseudonymFormatter();
  const stars = getTotalStars(useProgress(profile.id));
  const name = formatPseudonym(profile.pseudonym);
  const description = [
    t('common:grade', { grade: profile.grade }),
    t(`common:difficulties.${profile.defaultDifficulty}`),
    profile.readAloud && t('readAloud.title'),
    profile.calmMode && t('calmMode.title'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card aria-label={`${name}, ${description}`} onPress={onPress} style={styles.card}>
      {isWide && (
        <MeadowScene hasCurvedEdge={false} style={styles.scene}>
          <Owl pose="waving" outfitId={profile.outfitId} size={150} isStatic />
          <Avatar avatarId={profile.avatarId} size={112} />
          <View style={styles.stars}>
            <StarCount count={stars} />
          </View>
        </MeadowScene>
      )}
      <RowContent
        leading={!isWide && <Avatar avatarId={profile.avatarId} size={56} />}
        title={name}
        description={description}
        trailing={<Icon name="chevron-forward" size={22} color={colors.textSecondary} />}
      />
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1 },
    scene: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      marginBottom: spacing.gap,
      paddingVertical: spacing.md,
      overflow: 'hidden',
      borderRadius: radii.md,
    },
    stars: { position: 'absolute', top: spacing.gap, right: spacing.gap },
  });
