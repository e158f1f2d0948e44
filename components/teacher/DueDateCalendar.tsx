import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { MAX_DAYS_UNTIL_DUE } from '@/domain/classes/dueDates';
import { addDays, formatLocalDate, type LocalDate } from '@/domain/dates';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

export interface DueDateProps {
  today: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Has its own header, because the picker's month arrows have fixed English labels. */
export function DueDateCalendar({ today, value, onChange }: DueDateProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { monthHeader, selected, selected_label, ...pickerStyles } = useStyles(createStyles);
  const { colors, typography } = useTheme();
  const isTextLarge = useIsTextLarge();
  const [monthStart, setMonthStart] = useState(() => dayjs(value).startOf('month'));
  const maxDate = addDays(today, MAX_DAYS_UNTIL_DUE);
  const isValueInMonth = monthStart.isSame(value, 'month');
  // Seven columns of scaled digits fit only with a smaller base size.
  const dayFont = isTextLarge ? typography.caption : typography.body;

  return (
    <>
      <View style={monthHeader}>
        <IconButton
          variant="ghost"
          icon="chevron-back"
          label={t('dates.previousMonth')}
          isDisabled={monthStart.isSame(today, 'month')}
          onPress={() => setMonthStart(monthStart.subtract(1, 'month'))}
        />
        <AppText variant="bodyBold" aria-live="polite">
          {monthStart.format(isTextLarge ? 'MMM YYYY' : 'MMMM YYYY')}
        </AppText>
        <IconButton
          variant="ghost"
          icon="chevron-forward"
          label={t('dates.nextMonth')}
          isDisabled={monthStart.isSame(maxDate, 'month')}
          onPress={() => setMonthStart(monthStart.add(1, 'month'))}
        />
      </View>
      <DateTimePicker
        hideHeader
        mode="single"
        // The picker sets dayjs's global locale to this value.
        locale={dayjs.locale()}
        firstDayOfWeek={1}
        // The picker shows the month of `date`, so other months get an unmarked date.
        date={isValueInMonth ? value : monthStart}
        minDate={today}
        maxDate={maxDate}
        onChange={({ date }) => onChange(formatLocalDate(dayjs(date).toDate()))}
        styles={{
          ...pickerStyles,
          ...(isValueInMonth && { selected, selected_label }),
          day_label: { ...dayFont, color: colors.text },
        }}
      />
    </>
  );
}

const createStyles = ({ colors, radii, typography }: Theme) =>
  StyleSheet.create({
    monthHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    weekday_label: { ...typography.caption, color: colors.textSecondary },
    day: { borderRadius: radii.md },
    today: { backgroundColor: colors.primaryTint },
    selected: { backgroundColor: colors.primary },
    selected_label: { fontFamily: typography.bodyBold.fontFamily, color: colors.onPrimary },
    disabled: { opacity: 0.35 },
  });
