import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { listCalendarWeeks, MAX_DAYS_UNTIL_DUE } from '@/domain/classes/dueDates';
import { addDays, formatLocalDate, type LocalDate } from '@/domain/dates';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { SIZES, type Theme } from '@/theme';

/** Two digits at this scale still fit one of seven columns on a small phone. */
const MAX_FONT_SCALE = 1.5;

export interface DueDateProps {
  today: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DueDateCalendar({ today, value, onChange }: DueDateProps): ReactElement {
  const { t } = useTranslation('teacher');
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const [visibleDate, setVisibleDate] = useState(value);
  const monthStart = dayjs(visibleDate).startOf('month');
  const maxDate = addDays(today, MAX_DAYS_UNTIL_DUE);
  const weeks = listCalendarWeeks(monthStart);

  function changeMonth(offset: number): void {
    setVisibleDate(formatLocalDate(monthStart.add(offset, 'month').toDate()));
  }

  function renderDay(date: LocalDate): ReactElement {
    if (!monthStart.isSame(date, 'month')) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    const isDisabled = date < today || date > maxDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={dayjs(date).format(t('dates.fullFormat'))}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={[
          styles.cell,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          variant={isSelected ? 'bodyBold' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayjs(date).date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.monthHeader}>
        <IconButton
          variant="ghost"
          icon="chevron-back"
          label={t('dates.previousMonth')}
          isDisabled={monthStart.isSame(today, 'month')}
          onPress={() => changeMonth(-1)}
        />
        <AppText variant="bodyBold" aria-live="polite">
          {monthStart.format(isTextLarge ? 'MMM YYYY' : 'MMMM YYYY')}
        </AppText>
        <IconButton
          variant="ghost"
          icon="chevron-forward"
          label={t('dates.nextMonth')}
          isDisabled={monthStart.isSame(maxDate, 'month')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View role="radiogroup" aria-label={monthStart.format('MMMM YYYY')}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.cell}
            >
              {dayjs(date).format('dd')}
            </AppText>
          ))}
        </View>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    week: { flexDirection: 'row' },
    weekdays: { marginVertical: spacing.sm },
    cell: { flex: 1 },
    day: {
      minHeight: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
    },
    today: { backgroundColor: colors.primaryTint },
    selected: { backgroundColor: colors.primary },
    disabled: { opacity: 0.35 },
  });
