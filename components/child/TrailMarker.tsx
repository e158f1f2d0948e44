import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

export type TrailStatus = 'finished' | 'next' | 'upcoming';

interface TrailMarkerProps {
  number: number;
  status: TrailStatus;
  color: string;
  isLast: boolean;
}

/** A numbered circle on the line that connects the topics of a world. */
export function TrailMarker({ number, status, color, isLast }: TrailMarkerProps): ReactElement {
  const { colors } = useTheme();
  const size = useIsNarrow() ? 34 : 46;
  const { backgroundColor, borderColor, textColor } = {
    finished: { backgroundColor: color, borderColor: color, textColor: colors.onPrimary },
    next: { backgroundColor: colors.card, borderColor: color, textColor: color },
    upcoming: {
      backgroundColor: colors.surfaceMuted,
      borderColor: colors.surfaceMuted,
      textColor: colors.textSecondary,
    },
  }[status];

  return (
    <View aria-hidden style={styles.column}>
      <View style={[styles.line, number > 1 && { backgroundColor: color }]} />
      <View
        style={[
          styles.circle,
          { width: size, height: size, borderRadius: size / 2, backgroundColor, borderColor },
        ]}
      >
        {status === 'finished' ? (
          <Icon name="checkmark" size={size / 2} color={textColor} />
        ) : (
          <AppText variant="exerciseBold" allowFontScaling={false} style={{ color: textColor }}>
            {number}
          </AppText>
        )}
      </View>
      <View style={[styles.line, !isLast && { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  line: { flex: 1, width: 4, opacity: 0.22 },
  circle: { alignItems: 'center', justifyContent: 'center', borderWidth: 3 },
});
