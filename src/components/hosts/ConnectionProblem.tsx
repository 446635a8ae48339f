import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useActiveSession } from '../../hooks/useActiveSession';
import { useStores } from '../../hooks/useStores';
import { shownRun } from '../../stores/run/board';
import { space } from '../../theme/tokens';
import { Note } from '../ui/Note';

/** Stands below the grid, so that no tile ever moves under a thumb. */
export function ConnectionProblem(): ReactNode {
  const { lastError } = useActiveSession();
  const isInPanel = useStore(useStores().runs.state, state => {
    const progress = shownRun(state)?.progress;
    return (
      progress?.phase === 'ended' && progress.entry.errorMessage === lastError
    );
  });
  if (lastError === null || isInPanel) return null;
  return (
    <View style={styles.problem}>
      <Note kind="problem" text={lastError} />
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
