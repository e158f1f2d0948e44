import { type ReactElement, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HeightReductionContext } from '@/components/figures/HeightReductionContext';
import { Owl } from '@/components/owl/Owl';
import { WorldScene } from '@/components/worlds/WorldScene';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

const MIN_HEIGHT = 96;
const OWL_SHARE_OF_HEIGHT = 0.7;

/** The owl in the subject's world. It gives up the height that the results need to stay in view. */
export function SummaryScene({ subject }: { subject: Subject }): ReactElement {
  const styles = useStyles(createStyles);
  const { isSideBySide } = usePlayerLayout();
  const fullHeight = useWindowDimensions().height * (isSideBySide ? 0.48 : 0.3);
  const height = Math.max(MIN_HEIGHT, fullHeight - useContext(HeightReductionContext));
  return (
    <WorldScene subject={subject} style={[styles.scene, { height }]}>
      <Owl pose="happy" size={height * OWL_SHARE_OF_HEIGHT} />
    </WorldScene>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    scene: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.sm,
      borderRadius: radii.xl,
      overflow: 'hidden',
    },
  });
