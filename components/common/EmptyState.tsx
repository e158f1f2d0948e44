import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Message, type MessageProps } from './Message';

interface EmptyStateProps extends MessageProps {
  action?: Omit<ButtonProps, 'style'>;
}

/** Fills the space of content that is empty or failed to load, and offers the next step. */
export function EmptyState({ action, ...messageProps }: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Message {...messageProps} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.lg,
    },
    action: { alignSelf: 'center' },
  });
