import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface ChoiceTileProps extends Pick<ViewProps, 'children' | 'onLayout' | 'style'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a radio group, with `children` above its label. */
export function ChoiceTile({
  label,
  children,
  style,
  ...cardProps
}: ChoiceTileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card
      {...cardProps}
      role="radio"
      aria-label={label}
      aria-checked={cardProps.isSelected}
      style={[styles.tile, style]}
    >
      {children}
      <AppText variant="captionBold" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
  });
