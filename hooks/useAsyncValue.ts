import { useEffect, useEffectEvent, useState } from 'react';

type AsyncState<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; value: Value };

/** Calls `load` on mount and on each `retry`. For data on the device; server data uses queries. */
export function useAsyncValue<Value>(
  load: () => Promise<Value>,
): AsyncState<Value> & { retry: () => void } {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const startLoading = useEffectEvent(load);

  useEffect(() => {
    if (state.status !== 'loading') return;
    startLoading().then(
      (value) => setState({ status: 'ready', value }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [state.status]);

  return { ...state, retry: () => setState({ status: 'loading' }) };
}
