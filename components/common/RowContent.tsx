import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** An alternative to `icon`, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that ListRow and SwitchRow share. */
export function RowContent({
  title,
  description,
  icon,
  tone,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="subtitle" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      minHeight: SIZES.touchTarget,
    },
    texts: { flex: 1 },
  });
