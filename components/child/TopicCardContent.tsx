import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface TopicCardContentProps {
  picture: ReactNode;
  icon: ReactNode;
  children: ReactNode;
}

/** Text between a picture and an icon. Large text moves below them, so that long words fit. */
export function TopicCardContent({ picture, icon, children }: TopicCardContentProps): ReactElement {
  const isStacked = useIsTextLarge();
  const text = <View style={styles.text}>{children}</View>;
  return (
    <>
      <View style={styles.row}>
        {picture}
        <View style={styles.fill}>{!isStacked && text}</View>
        {icon}
      </View>
      {isStacked && text}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  text: { gap: 2 },
});
