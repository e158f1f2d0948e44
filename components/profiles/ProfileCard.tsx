import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import { OwlScene } from '@/components/parent/OwlScene';
import { useIsPortraitTablet } from '@/components/parent/useIsPortraitTablet';
import { Avatar } from '@/components/pictures/Avatar';
import { StarCount } from '@/components/rewards/StarCount';
import type { ChildProfile } from '@/domain/profile';
import { getTotalStars } from '@/domain/progress/progress';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

interface ProfileCardProps {
  profile: ChildProfile;
  /** Adds a picture of the child's owl, animal and stars. */
  hasScene: boolean;
  onPress: () => void;
}

/** A profile's settings for the parent. */
export function ProfileCard({ profile, hasScene, onPress }: ProfileCardProps): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isPortraitTablet = useIsPortraitTablet();
  const regularOwlSize = useIsNarrow() ? 124 : 150;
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
      {hasScene && (
        <View style={styles.scene}>
          <OwlScene
            height={isPortraitTablet ? 270 : 182}
            owlSize={isPortraitTablet ? 180 : regularOwlSize}
            outfitId={profile.outfitId}
            avatarId={profile.avatarId}
          />
          <View style={styles.stars}>
            <StarCount count={stars} />
          </View>
        </View>
      )}
      <RowContent
        leading={!hasScene && <Avatar avatarId={profile.avatarId} size={56} />}
        title={name}
        description={description}
        trailing={<Icon name="chevron-forward" size={22} color={colors.textSecondary} />}
      />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1 },
    scene: { marginBottom: spacing.gap },
    stars: { position: 'absolute', top: spacing.gap, right: spacing.gap },
  });
