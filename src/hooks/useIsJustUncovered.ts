import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../stores/run/runs';
import { useStores } from './useStores';

/**
 * True for a moment after a dialog, the output panel or another screen goes
 * away: a double tap on Cancel must not run the tile that was under it.
 */
export function useIsJustUncovered(): boolean {
  const { prompts, runs } = useStores();
  const navigation = useNavigation();
  const [isFresh, setIsFresh] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wasLeft = !navigation.isFocused();
    function uncover(isUncovered: boolean): void {
      if (!isUncovered) return;
      setIsFresh(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsFresh(false), DOUBLE_TAP_MS);
    }
    const stops = [
      prompts.state.subscribe(({ queue }, before) =>
        uncover(queue.length < before.queue.length),
      ),
      runs.state.subscribe((now, before) =>
        uncover(now.runs.length < before.runs.length),
      ),
      navigation.addListener('blur', () => (wasLeft = true)),
      navigation.addListener('focus', () => uncover(wasLeft)),
    ];
    return () => {
      clearTimeout(timer);
      setIsFresh(false);
      stops.forEach(stop => stop());
    };
  }, [prompts, runs, navigation]);

  return isFresh;
}
