import { useEffect, useState } from 'react';

interface Cooldown {
  isCoolingDown: boolean;
  startCooldown: () => void;
}

/** `isCoolingDown` is true for `durationMs` after `startCooldown`. */
export function useCooldown(durationMs: number): Cooldown {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timeout = setTimeout(() => setIsCoolingDown(false), durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs, isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
