import dayjs from 'dayjs';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { addDays, type LocalDate } from '@/domain/dates';
import type { Progress } from '@/domain/progress/progress';
import { listWeekCounts } from '@/domain/progress/summary';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { SectionCard } from './SectionCard';

const MAX_BAR_HEIGHT = 68;
/** A single set does not fill the chart. */
const MIN_SCALE_COUNT = 10;

interface WeekChartProps {
  title: string;
  progress: Progress;
  today: LocalDate;
}

function countWeekAttempts(progress: Progress, date: LocalDate): number {
  return sumBy(listWeekCounts(progress, date), ({ attemptCount }) => attemptCount);
}

export function WeekChart({ title, progress, today }: WeekChartProps): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles(createStyles);
  const days = listWeekCounts(progress, today);
  const maxCount = Math.max(...days.map(({ attemptCount }) => attemptCount), MIN_SCALE_COUNT);
  const previousWeekCount = countWeekAttempts(progress, addDays(today, -7));

  return (
    <SectionCard
      title={title}
      detail={t('exerciseCount', { count: countWeekAttempts(progress, today) })}
      style={styles.card}
    >
      <View style={styles.chart}>
        {days.map(({ date, attemptCount: count }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${dayjs(date).format('dddd')}: ${t('exerciseCount', { count })}`}
            style={styles.day}
          >
            {count > 0 && (
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                count > 0 && styles.filledBar,
                { height: (MAX_BAR_HEIGHT * count) / maxCount },
              ]}
            />
            <AppText
              variant={date === today ? 'captionBold' : 'caption'}
              color={date === today ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {dayjs(date).format('dd')}
            </AppText>
          </View>
        ))}
      </View>
      {previousWeekCount > 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('previousWeek', { count: previousWeekCount })}
        </AppText>
      )}
    </SectionCard>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1 },
    chart: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      minHeight: 48,
    },
    day: { flex: 1, alignItems: 'center', gap: 2 },
    bar: {
      width: '100%',
      maxWidth: 44,
      minHeight: 4,
      borderRadius: radii.sm,
      backgroundColor: colors.surfaceMuted,
    },
    filledBar: { backgroundColor: colors.primary },
  });
