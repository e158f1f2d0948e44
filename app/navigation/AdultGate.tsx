import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasAdultAccess } from '@/domain/adultCheck';
import { useClockValue } from '@/hooks/useClockValue';
import { useStores } from '@/hooks/useStores';

import { AdultCheckScreen, type AdultCheckScreenProps } from '../screens/parent/AdultCheckScreen';

interface AdultGateProps extends AdultCheckScreenProps {
  children: ReactElement;
}

/** Mounts `children` only while the adult check is passed, so no route leads around it. */
export function AdultGate({ children, ...checkProps }: AdultGateProps): ReactElement {
  const passedUntil = useStore(useStores().adultGate, (gate) => gate.passedUntil);
  const hasAccess = useClockValue((now) => hasAdultAccess(passedUntil, now));
  return hasAccess ? children : <AdultCheckScreen {...checkProps} />;
}
