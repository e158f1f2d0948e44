import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { CardGrid } from '@/components/common/CardGrid';
import { formatLocalDate } from '@/domain/dates';
import { useClockValue } from '@/hooks/useClockValue';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useTheme } from '@/hooks/useTheme';

import { WeekChart } from './WeekChart';

function ProfileWeek({ profileId, name }: { profileId: string; name: string }): ReactElement {
  const progress = useProgress(profileId);
  const today = useClockValue(formatLocalDate);
  return <WeekChart title={name} progress={progress} today={today} />;
}

/** The practice week of every child. */
export function FamilyWeek(): ReactElement | null {
  const { t } = useTranslation('progress');
  const { spacing } = useTheme();
  const formatPseudonym = usePseudonymFormatter();
  const profiles = useProfiles();
  if (profiles.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="title" style={{ marginTop: spacing.sm }}>
        {t('week')}
      </AppText>
      <CardGrid>
        {profiles.map(({ id, pseudonym }) => (
          <ProfileWeek key={id} profileId={id} name={formatPseudonym(pseudonym)} />
        ))}
      </CardGrid>
    </>
  );
}
