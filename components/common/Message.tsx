import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme, Tone } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

export interface MessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** An alternative to `icon`, such as the owl. */
  illustration?: ReactNode;
}

/** A centred picture, heading and explanation. */
export function Message({ title, message, icon, tone, illustration }: MessageProps): ReactElement {
  const styles = useStyles(createStyles);
  const picture = icon ? <IconCircle icon={icon} tone={tone} size={72} /> : illustration;

  return (
    <View style={styles.message}>
      {Boolean(picture) && <View style={styles.picture}>{picture}</View>}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    message: { gap: spacing.xs },
    picture: { alignItems: 'center', marginBottom: spacing.sm },
  });
