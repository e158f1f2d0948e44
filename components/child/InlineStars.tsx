import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StarIcon } from '@/components/rewards/StarIcon';
import { useTheme } from '@/hooks/useTheme';
import { getMaxFontScale } from '@/theme';

export function InlineStars({ count }: { count: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textScale = useTheme().scale * Math.min(fontScale, getMaxFontScale('childDetail'));
  return (
    <View style={styles.row}>
      <StarIcon size={16 * textScale} />
      <AppText variant="childDetail" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
