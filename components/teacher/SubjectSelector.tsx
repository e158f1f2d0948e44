import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { InterfacePicture } from '@/components/pictures/InterfacePicture';
import { type Subject, SUBJECTS } from '@/domain/subjects';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { ChoiceTile } from './ChoiceTile';

/** Cuts off the fourth tile on phones, which shows that the row scrolls. */
const PHONE_TILE_WIDTH_RATIO = 0.24;

interface SubjectSelectorProps {
  value: Subject;
  onChange: (subject: Subject) => void;
}

/** One row that scrolls from screen edge to screen edge, and starts with `value` in view. */
export function SubjectSelector({ value, onChange }: SubjectSelectorProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const styles = useStyles(createStyles);
  const windowWidth = useWindowDimensions().width;
  const isWide = useIsWide();
  const scrollViewRef = useRef<ScrollView>(null);

  function centerTile({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x + (layout.width - windowWidth) / 2;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t('newAssignment.subject')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {SUBJECTS.map((subject) => (
        <ChoiceTile
          key={subject}
          label={t(`common:subjectsShort.${subject}`)}
          isSelected={subject === value}
          onPress={() => onChange(subject)}
          onLayout={(event) => {
            if (subject === value) centerTile(event);
          }}
          style={[styles.tile, !isWide && { minWidth: windowWidth * PHONE_TILE_WIDTH_RATIO }]}
        >
          <InterfacePicture name={subject} size={40} />
        </ChoiceTile>
      ))}
    </ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The vertical padding leaves room for the tiles' shadows.
    scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
    row: {
      flexGrow: 1,
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    tile: { paddingHorizontal: 6 },
  });
