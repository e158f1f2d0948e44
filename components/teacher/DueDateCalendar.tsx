import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { Icon } from '@/components/common/Icon';
import { MAX_DAYS_UNTIL_DUE } from '@/domain/classes/dueDates';
import { addDays, formatLocalDate, type LocalDate } from '@/domain/dates';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

const NAVIGATION_ICONS = {
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

export interface DueDateProps {
  today: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DueDateCalendar({ today, value, onChange }: DueDateProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, typography } = useTheme();
  const isTextLarge = useIsTextLarge();
  // Seven columns of scaled digits fit only with a smaller base size.
  const dayFont = isTextLarge ? typography.caption : typography.body;

  return (
    <DateTimePicker
      mode="single"
      // The picker sets dayjs's global locale to this value.
      locale={dayjs.locale()}
      firstDayOfWeek={1}
      date={value}
      minDate={today}
      maxDate={addDays(today, MAX_DAYS_UNTIL_DUE)}
      onChange={({ date }) => onChange(formatLocalDate(dayjs(date).toDate()))}
      disableMonthPicker
      disableYearPicker
      components={NAVIGATION_ICONS}
      monthCaptionFormat={isTextLarge ? 'short' : 'full'}
      styles={{ ...styles, day_label: { ...dayFont, color: colors.text } }}
    />
  );
}

const createStyles = ({ colors, radii, spacing, typography }: Theme) =>
  StyleSheet.create({
    button_prev: { padding: spacing.gap },
    button_next: { padding: spacing.gap },
    month_selector_label: { ...typography.bodyBold, color: colors.text },
    year_selector_label: { ...typography.bodyBold, color: colors.text },
    weekday_label: { ...typography.caption, color: colors.textSecondary },
    day: { borderRadius: radii.md },
    today: { backgroundColor: colors.primaryTint },
    selected: { backgroundColor: colors.primary },
    selected_label: { fontFamily: typography.bodyBold.fontFamily, color: colors.onPrimary },
    disabled: { opacity: 0.35 },
  });
