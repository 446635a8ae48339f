import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../stores/run/runs';

/**
 * False for a moment after mounting. A control that appears under the thumb
 * must not take a tap that was meant for what stood there before.
 */
export function useIsArmed(): boolean {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isArmed;
}
