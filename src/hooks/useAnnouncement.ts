import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStores } from './useStores';

/**
 * Has a screen reader say the text whenever it, or `occasion`, changes, since
 * iOS has no live regions. Nothing is read out from behind the lock.
 */
export function useAnnouncement(
  text: string | null | undefined,
  occasion?: number,
): void {
  const { lock } = useStores();
  useEffect(() => {
    if (text && !lock.state.getState().isLocked) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [lock, text, occasion]);
}
