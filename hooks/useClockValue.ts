import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers pause in the background.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Derives a value from the current time and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => selectValue(getCurrentTime()));
}
