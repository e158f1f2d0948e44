import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Avatar } from '@/components/pictures/Avatar';
import type { ChildProfile } from '@/domain/profile';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface ProfileTileProps {
  profile: ChildProfile;
  onPress: () => void;
}

export function ProfileTile({ profile, onPress }: ProfileTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatPseudonym = usePseudonymFormatter();
  const isNarrow = useIsNarrow();
  const avatarSize = useSizeByWidth({ narrow: 56, regular: 84, wide: 128 });
  const name = formatPseudonym(profile.pseudonym);
  const grade = t('grade', { grade: profile.grade });
  return (
    <Card
      aria-label={`${name}, ${grade}`}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <Avatar avatarId={profile.avatarId} size={avatarSize} />
      <AppText variant={isNarrow ? 'bodyBold' : 'subtitle'} align="center" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="childDetail" color="textSecondary">
        {grade}
      </AppText>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
    narrowTile: { paddingVertical: spacing.sm },
    name: { marginTop: spacing.xs },
  });
