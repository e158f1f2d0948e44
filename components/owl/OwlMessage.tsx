import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { Owl } from './Owl';
import type { OwlPose } from './types';

interface OwlMessageProps {
  pose: OwlPose;
  title: string;
  description?: string;
  action?: ComponentProps<typeof EmptyState>['action'];
}

/** An empty, error or offline state, presented by the owl. */
export function OwlMessage({ pose, title, description, action }: OwlMessageProps): ReactElement {
  const styles = useStyles(createStyles);
  const illustration = (
    <View style={styles.circle}>
      <Owl pose={pose} size={152} />
    </View>
  );
  return (
    <EmptyState illustration={illustration} title={title} message={description} action={action} />
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      width: 180,
      height: 180,
      borderRadius: radii.round,
      backgroundColor: colors.primaryTint,
    },
  });
