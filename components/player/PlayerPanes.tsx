import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WorldHorizon } from '@/components/worlds/WorldHorizon';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { ScrollPane } from './ScrollPane';
import { usePlayerLayout } from './usePlayerLayout';

interface PlayerPanesProps {
  subject: Subject;
  /** Above `secondary`, or to its left on a tablet in landscape. */
  primary: ReactNode;
  secondary: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer: ReactNode;
  testID: string;
}

export function PlayerPanes({
  subject,
  primary,
  secondary,
  footer,
  testID,
}: PlayerPanesProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isSideBySide, isTablet, totalWidth } = usePlayerLayout();
  const { bottom } = useSafeAreaInsets();

  return (
    <View testID={testID} style={styles.fill}>
      <View style={styles.fill}>
        <WorldHorizon
          subject={subject}
          style={[styles.horizon, isTablet && styles.tabletHorizon]}
        />
        <View style={[styles.panes, { width: totalWidth }]}>
          <ScrollPane>
            {primary}
            {!isSideBySide && secondary}
          </ScrollPane>
          {isSideBySide && <ScrollPane>{secondary}</ScrollPane>}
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
    panes: { flex: 1, flexDirection: 'row', alignSelf: 'center' },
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
