import { noop } from 'es-toolkit/function/noop';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { TappableFigure } from '@/components/figures/TappableFigure';
import { type Exercise, type Item, listItems } from '@/domain/content/exercise';
import { groupDigits } from '@/domain/groupDigits';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { fillGaps } from './gaps/fillGaps';
import { ItemThumbnail } from './items/ItemThumbnail';
import { isSoundCard } from './items/useItemLabel';
import { RichText } from './RichText';
import { SpeakerButton } from './SpeakerButton';

/** Amounts of money have two decimal places. */
function formatNumber(value: number, equation: string): string {
  const isAmount = equation.includes('€') && !Number.isInteger(value);
  return groupDigits((isAmount ? value.toFixed(2) : String(value)).replace('.', ','));
}

/** The correct answer of `exercise`, without its distractors. */
export function AnswerKey({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation('player');
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const arrow = <Icon name="arrow-forward" size={16 * scale} color={colors.textSecondary} />;

  function renderText(markup: string): ReactElement {
    return (
      <View style={styles.list}>
        <View style={styles.chip}>
          <RichText markup={markup} style={styles.text} />
        </View>
      </View>
    );
  }

  function renderItem(items: Item[], value: string): ReactElement {
    const item = items.find((candidate) => candidate.value === value) as Item;
    return (
      <View style={styles.chip}>
        <View accessible role="img" aria-label={value} style={styles.shrinking}>
          <ItemThumbnail
            item={isSoundCard(item) ? { ...item, text: value } : item}
            itemIndex={listItems(exercise).indexOf(item)}
          />
        </View>
        {isSoundCard(item) && (
          <SpeakerButton cues={[item.listenAudioFile]} label={`${t('audio.listen')}: ${value}`} />
        )}
      </View>
    );
  }

  function renderList(items: Item[], values: string[], separator?: ReactElement): ReactElement {
    return (
      <View style={styles.list}>
        {values.map((value, index) => (
          <Fragment key={index}>
            {index > 0 && separator}
            {renderItem(items, value)}
          </Fragment>
        ))}
      </View>
    );
  }

  switch (exercise.format) {
    case 'singleChoice':
    case 'listenAndChoose':
      return renderList(exercise.options, [exercise.answer]);
    case 'multipleChoice':
      return renderList(exercise.options, exercise.answer);
    case 'dragOrder':
      return renderList(exercise.items, exercise.answer, arrow);
    case 'sequenceRhythm':
      return renderList(exercise.pads, exercise.answer, arrow);
    case 'trueFalse':
      return renderText(`**${t(`trueFalse.${exercise.answer}`)}**`);
    case 'numberInput':
      return renderText(
        fillGaps(exercise.equation, [formatNumber(exercise.answer, exercise.equation)]),
      );
    case 'clozeSelect':
      return renderText(fillGaps(exercise.text, exercise.answer));
    case 'tapImage':
      return (
        <TappableFigure
          isDisabled
          figure={exercise.figure}
          selectedRegionIds={exercise.answer}
          onToggleRegion={noop}
        />
      );
    case 'matchPairs':
      return (
        <View style={styles.rows}>
          {exercise.answer.map(([left, right], index) => (
            <View key={index} style={[styles.group, styles.list]}>
              {renderItem(exercise.leftItems, left)}
              {arrow}
              {renderItem(exercise.rightItems, right)}
            </View>
          ))}
        </View>
      );
    case 'sorting':
      return (
        <View style={styles.rows}>
          {exercise.categories.map((category, index) => (
            <View key={index} style={[styles.group, styles.list]}>
              <ItemThumbnail item={{ text: category.value, ...category }} itemIndex={index} />
              {renderList(
                exercise.items,
                exercise.answer
                  .filter(([, value]) => value === category.value)
                  .map(([value]) => value),
              )}
            </View>
          ))}
        </View>
      );
  }
}

const createStyles = ({ colors, radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    list: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 6 * scale,
      maxWidth: '100%',
    },
    rows: { width: '100%', gap: spacing.sm },
    chip: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 40 * scale,
      maxWidth: '100%',
      minHeight: 40 * scale,
      paddingHorizontal: 10 * scale,
      paddingVertical: 4 * scale,
      borderRadius: radii.md,
      backgroundColor: colors.primaryTint,
    },
    shrinking: { flexShrink: 1 },
    text: { flexShrink: 1, fontSize: 20 * scale, lineHeight: 30 * scale },
    group: { gap: spacing.xs, paddingLeft: 10, borderLeftWidth: 3, borderColor: colors.primary },
  });
