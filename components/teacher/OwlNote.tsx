import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RowContent } from '@/components/common/RowContent';
import { Owl } from '@/components/owl/Owl';
import type { OwlPose } from '@/components/owl/types';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface OwlNoteProps {
  title: string;
  message: string;
  pose?: OwlPose;
  style?: StyleProp<ViewStyle>;
}

export function OwlNote({ title, message, pose = 'idle', style }: OwlNoteProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.note, style]}>
      <RowContent
        leading={<Owl pose={pose} size={72} isStatic />}
        title={title}
        description={message}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    note: {
      justifyContent: 'center',
      padding: spacing.gap,
      borderRadius: radii.lg,
      backgroundColor: colors.primaryTint,
    },
  });
