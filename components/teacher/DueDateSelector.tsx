import dayjs from 'dayjs';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { Grid } from '@/components/common/Grid';
import { ListRow } from '@/components/common/ListRow';
import { countDaysUntil, DAYS_PER_WEEK, listSuggestedDueDates } from '@/domain/classes/dueDates';
import type { LocalDate } from '@/domain/dates';
import { useDayFormatter } from '@/hooks/useAssignmentLabels';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';

import { ChoiceTile } from './ChoiceTile';
import { DueDateCalendar, type DueDateProps } from './DueDateCalendar';

/** Suggested dates and a calendar, which is inline on tablets and in a dialog on phones. */
export function DueDateSelector({ today, value, onChange }: DueDateProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { spacing } = useTheme();
  const formatDay = useDayFormatter();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const suggestedDates = listSuggestedDueDates(today);

  function formatSuggestion(date: LocalDate): string {
    const weekCount = Math.floor(countDaysUntil(date, today) / DAYS_PER_WEEK);
    return weekCount < 1 ? upperFirst(formatDay(date)) : t('dates.weekCount', { count: weekCount });
  }

  function selectCalendarDate(date: LocalDate): void {
    onChange(date);
    setIsCalendarVisible(false);
  }

  return (
    <>
      <Grid
        role="radiogroup"
        aria-label={t('newAssignment.dueDate')}
        columnCount={isNarrow ? 2 : suggestedDates.length}
      >
        {suggestedDates.map((date) => (
          <ChoiceTile
            key={date}
            label={formatSuggestion(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          >
            <AppText color="textSecondary">{dayjs(date).format(t('dates.shortFormat'))}</AppText>
          </ChoiceTile>
        ))}
      </Grid>
      {isWide ? (
        <Card style={{ padding: spacing.sm }}>
          <DueDateCalendar
            // A suggested date in another month opens that month.
            key={dayjs(value).format('YYYY-MM')}
            today={today}
            value={value}
            onChange={onChange}
          />
        </Card>
      ) : (
        <ListRow
          icon="calendar-outline"
          title={dayjs(value).format(t('dates.fullFormat'))}
          description={t('newAssignment.otherDate')}
          onPress={() => setIsCalendarVisible(true)}
        />
      )}
      <Dialog
        isVisible={isCalendarVisible}
        title={t('newAssignment.dueDate')}
        onClose={() => setIsCalendarVisible(false)}
      >
        <View style={{ marginHorizontal: -spacing.md }}>
          <DueDateCalendar today={today} value={value} onChange={selectCalendarDate} />
        </View>
      </Dialog>
    </>
  );
}
