import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { Avatar } from '@/components/pictures/Avatar';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useProfiles } from '@/hooks/useProfiles';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { SIZES } from '@/theme';

interface ProfileSelectorProps {
  value: string;
  /** The selector uses the largest of these that fits the window. */
  columnCounts: number[];
  onChange: (profileId: string) => void;
}

export function ProfileSelector({
  value,
  columnCounts,
  onChange,
}: ProfileSelectorProps): ReactElement {
  const { t } = useTranslation('profiles');
  const formatPseudonym = usePseudonymFormatter();
  const profiles = useProfiles();
  const isNarrow = useIsNarrow();
  const columnCount = Math.min(useColumnCount(160, columnCounts), profiles.length);

  return (
    <Grid role="radiogroup" aria-label={t('title')} columnCount={columnCount} style={styles.grid}>
      {profiles.map(({ id, pseudonym, avatarId }) => (
        <Card
          key={id}
          role="radio"
          aria-label={formatPseudonym(pseudonym)}
          aria-checked={id === value}
          isSelected={id === value}
          onPress={() => onChange(id)}
          style={styles.option}
        >
          <Avatar avatarId={avatarId} size={isNarrow ? 28 : 32} />
          <AppText variant={isNarrow ? 'captionBold' : 'bodyBold'} style={styles.name}>
            {formatPseudonym(pseudonym)}
          </AppText>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'flex-start' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.control,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  name: { flexShrink: 1 },
});
