import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DensityContext } from '@/components/exercises/DensityContext';
import { HeightReductionContext } from '@/components/figures/HeightReductionContext';
import { WorldHorizon } from '@/components/worlds/WorldHorizon';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { ScrollPane } from './ScrollPane';
import { usePaneFit } from './usePaneFit';
import { usePlayerLayout } from './usePlayerLayout';

interface PlayerPanesProps {
  subject: Subject;
  /** Above `secondary`, or to its left on a tablet in landscape. */
  primary: ReactNode;
  secondary: ReactNode;
  /** Keeps `secondary` in view below `primary`, which then scrolls alone. */
  isSecondaryPinned?: boolean;
  /** Whether content that overflows may become dense and shrink its figures. */
  canShrink?: boolean;
  /** Whether side-by-side panes centre their content vertically. */
  isCentered?: boolean;
  /** Buttons that stay below the scrolling content. */
  footer: ReactNode;
  testID: string;
}

export function PlayerPanes({
  subject,
  primary,
  secondary,
  isSecondaryPinned = false,
  canShrink = true,
  isCentered = true,
  footer,
  testID,
}: PlayerPanesProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isSideBySide, isTablet, totalWidth } = usePlayerLayout();
  const { bottom } = useSafeAreaInsets();
  const { isDense, figureHeightReduction, shrinkContent } = usePaneFit();
  const onOverflow = canShrink ? shrinkContent : undefined;

  function renderPanes(): ReactElement {
    if (isSideBySide) {
      return (
        <View style={styles.row}>
          <ScrollPane isCentered={isCentered} onOverflow={onOverflow}>
            {primary}
          </ScrollPane>
          <ScrollPane isCentered={isCentered}>{secondary}</ScrollPane>
        </View>
      );
    }
    return (
      <>
        <ScrollPane isContentSized={isSecondaryPinned} onOverflow={onOverflow}>
          {primary}
          {!isSecondaryPinned && secondary}
        </ScrollPane>
        {isSecondaryPinned && <View style={styles.pinned}>{secondary}</View>}
      </>
    );
  }

  return (
    <View testID={testID} style={styles.fill}>
      <View style={styles.fill}>
        <WorldHorizon
          subject={subject}
          style={[styles.horizon, isTablet && styles.tabletHorizon]}
        />
        <View style={[styles.panes, { width: totalWidth }]}>
          <DensityContext value={isDense}>
            <HeightReductionContext value={figureHeightReduction}>
              {renderPanes()}
            </HeightReductionContext>
          </DensityContext>
        </View>
      </View>
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        <View
          style={[
            styles.buttons,
            { width: totalWidth },
            isSideBySide && { paddingLeft: totalWidth / 2 + styles.buttons.paddingHorizontal },
          ]}
        >
          {footer}
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    horizon: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    tabletHorizon: { height: 130 },
    panes: { flex: 1, alignSelf: 'center' },
    row: { flex: 1, flexDirection: 'row' },
    pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
    footer: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    buttons: {
      flexDirection: 'row',
      gap: spacing.gap,
      paddingHorizontal: spacing.gutter,
      paddingVertical: 10,
    },
  });
