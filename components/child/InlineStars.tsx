import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StarIcon } from '@/components/rewards/StarIcon';

export function InlineStars({ count }: { count: number }): ReactElement {
  return (
    <View style={styles.row}>
      <StarIcon size={16} />
      <AppText variant="childDetail" color="textSecondary">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
