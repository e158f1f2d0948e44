import { useEffect } from 'react';

import { useFamilySessionStatus } from './useFamilySessionStatus';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useStores } from './useStores';

/** Refreshes the entitlement on mount, foreground, reconnect, sign-in and sign-out. */
export function useEntitlementRefresh(): void {
  const { entitlement } = useStores();
  const sessionStatus = useFamilySessionStatus();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    // After a failure the current entitlement stays.
    if (isOnline && isForeground) entitlement.refreshPlan().catch(() => undefined);
  }, [entitlement, isForeground, isOnline, sessionStatus]);
}
