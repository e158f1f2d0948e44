import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Uses most of a tablet's width, for content in `Columns` or a `CardGrid`. */
  isWide?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  title,
  onBack,
  headerRight,
  header,
  footer,
  isScrollable = true,
  isWide = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // Without a footer the content scrolls behind the home bar and ends above it.
  const scrolledInset = isScrollable && !footer ? insets.bottom : 0;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom - scrolledInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const hasHeader = [header, title, onBack, headerRight].some(Boolean);
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        {hasHeader && (
          <View style={[columnStyle, styles.header]}>
            {header ?? <ScreenHeader title={title} onBack={onBack} headerRight={headerRight} />}
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            // A hardware keyboard must be able to scroll a screen that has no controls.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, { paddingBottom: scrolledInset }]}
          >
            <View style={[columnStyle, styles.content, contentStyle]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {Boolean(footer) && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: SIZES.contentMaxWidth,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      gap: spacing.gap,
    },
    wideColumn: { maxWidth: SIZES.wideContentMaxWidth },
    header: { paddingTop: spacing.gap, paddingBottom: spacing.xs },
    scrollContent: { flexGrow: 1 },
    content: { flexGrow: 1, paddingBottom: spacing.md },
    fixedContent: { flex: 1 },
    footer: { gap: spacing.sm, paddingBottom: spacing.md },
  });
