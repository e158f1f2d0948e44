import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { WholeWordText } from './WholeWordText';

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
  const isTextLarge = useIsTextLarge();
  const picture = icon ? <IconCircle icon={icon} tone={tone} /> : leading;
  const isStacked = isTextLarge && Boolean(picture);
  const texts = (
    <View>
      <WholeWordText variant="subtitle" color={tone === 'danger' ? 'danger' : 'text'}>
        {title}
      </WholeWordText>
      {description !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        {picture}
        <View style={styles.texts}>{!isStacked && texts}</View>
        {Boolean(trailing) && <View>{trailing}</View>}
      </View>
      {isStacked && texts}
    </>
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
