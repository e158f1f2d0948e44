import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WorldHorizon } from '@/components/worlds/WorldHorizon';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { PaneFitProvider } from './PaneFitProvider';
import { PlayerFooter } from './PlayerFooter';
import { ScrollPane } from './ScrollPane';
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
  /** Whether a tablet centres the content vertically. */
  isCentered?: boolean;
  /** Shows the owl in the pane of `primary`, if its content leaves room. */
  hasWaitingOwl?: boolean;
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
  hasWaitingOwl = false,
  footer,
  testID,
}: PlayerPanesProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { isSideBySide, isTablet, totalWidth, secondaryWidth } = usePlayerLayout();

  function renderPane(
    content: ReactNode,
    { hasOwl = hasWaitingOwl, pinnedContent }: { hasOwl?: boolean; pinnedContent?: ReactNode } = {},
  ): ReactElement {
    const hasPinnedContent = pinnedContent !== undefined;
    return (
      <PaneFitProvider>
        {(shrinkContent) => (
          <>
            <ScrollPane
              isContentSized={hasPinnedContent}
              isCentered={isTablet && isCentered && !hasPinnedContent}
              hasWaitingOwl={hasOwl}
              onOverflow={canShrink ? shrinkContent : undefined}
            >
              {content}
            </ScrollPane>
            {hasPinnedContent && <View style={styles.pinned}>{pinnedContent}</View>}
          </>
        )}
      </PaneFitProvider>
    );
  }

  function renderPanes(): ReactElement {
    if (isSideBySide) {
      return (
        <View style={styles.row}>
          {renderPane(primary)}
          <View style={{ width: secondaryWidth + 2 * spacing.gutter }}>
            {renderPane(secondary, { hasOwl: false })}
          </View>
        </View>
      );
    }
    if (isSecondaryPinned) return renderPane(primary, { pinnedContent: secondary });
    return renderPane(
      <>
        {primary}
        {secondary}
      </>,
    );
  }

  return (
    <View testID={testID} style={styles.fill}>
      <View style={styles.fill}>
        <WorldHorizon
          subject={subject}
          style={[styles.horizon, isTablet && styles.tabletHorizon]}
        />
        <View style={[styles.panes, isTablet && styles.tabletPanes, { width: totalWidth }]}>
          {renderPanes()}
        </View>
      </View>
      <PlayerFooter>{footer}</PlayerFooter>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    horizon: { position: 'absolute', left: 0, right: 0, bottom: 0 },
    tabletHorizon: { height: 130 },
    panes: { flex: 1, alignSelf: 'center' },
    tabletPanes: { justifyContent: 'center' },
    row: { flex: 1, flexDirection: 'row' },
    pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  });
