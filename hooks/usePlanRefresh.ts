import { useEffect } from 'react';

import { useFamilySessionStatus } from './useFamilySessionStatus';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useStores } from './useStores';

/** Refreshes the plan on mount, foreground, reconnect, sign-in and sign-out. */
export function usePlanRefresh(): void {
  const { entitlement } = useStores();
  const sessionStatus = useFamilySessionStatus();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    // After a failure the current plan stays.
    if (isOnline && isForeground) entitlement.refreshPlan().catch(() => undefined);
  }, [entitlement, isForeground, isOnline, sessionStatus]);
}
