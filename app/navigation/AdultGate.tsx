import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/context/ThemeContext';
import { hasAdultAccess } from '@/domain/adultCheck';
import { useClockValue } from '@/hooks/useClockValue';
import { useStores } from '@/hooks/useStores';

import { AdultCheckScreen, type AdultCheckScreenProps } from '../screens/parent/AdultCheckScreen';

interface AdultGateProps extends AdultCheckScreenProps {
  /** True when the check is opened from the screen of a child in calm mode. */
  isCalm?: boolean;
  children: ReactElement;
}

/** Mounts `children` only while the adult check is passed, so no route leads around it. */
export function AdultGate({ isCalm, children, ...checkProps }: AdultGateProps): ReactElement {
  const passedUntil = useStore(useStores().adultGate, (gate) => gate.passedUntil);
  const hasAccess = useClockValue((now) => hasAdultAccess(passedUntil, now));
  if (hasAccess) return children;
  return (
    <ThemeProvider isCalm={isCalm}>
      <AdultCheckScreen {...checkProps} />
    </ThemeProvider>
  );
}
