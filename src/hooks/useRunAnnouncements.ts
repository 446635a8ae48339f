import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeEnding } from '../model/wording';
import { isLive } from '../stores/run/board';
import { useStores } from './useStores';

/** Tells a screen reader when a run ends, unless the app is locked. */
export function useRunAnnouncements(): void {
  const { runs, lock } = useStores();
  useEffect(
    () =>
      runs.state.subscribe((now, before) => {
        if (lock.state.getState().isLocked) return;
        for (const { id, button, progress } of now.runs) {
          const wasLive = before.runs.some(run => run.id === id && isLive(run));
          if (wasLive && progress.phase === 'ended') {
            AccessibilityInfo.announceForAccessibility(
              `${button.label}: ${describeEnding(progress.entry)}`,
            );
          }
        }
      }),
    [runs, lock],
  );
}
