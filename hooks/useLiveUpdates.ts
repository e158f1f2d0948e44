import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { ChangeListener } from '@/api/liveUpdates';
import type { SessionStore } from '@/stores/account/sessionStore';

import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Calls `onChange` for each server event while signed in, online and in the foreground. */
export function useLiveUpdates(
  sessionStore: SessionStore,
  onChange: ChangeListener,
  onConnectionChange?: (isConnected: boolean) => void,
): void {
  const { subscribeToChanges } = useServices();
  const session = useStore(sessionStore);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const handleChange = useEffectEvent(onChange);
  const handleConnectionChange = useEffectEvent((isConnected: boolean) =>
    onConnectionChange?.(isConnected),
  );

  useEffect(() => {
    if (session.status !== 'active' || !isOnline || !isForeground) return undefined;
    const subscription = sessionStore
      .getToken()
      .then((token) =>
        token === null ? null : subscribeToChanges(token, handleChange, handleConnectionChange),
      );
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isForeground, isOnline, session, sessionStore, subscribeToChanges]);
}
