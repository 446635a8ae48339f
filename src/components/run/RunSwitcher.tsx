import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { darkColors } from '../../theme/colors';
import { OUTLINE, space, TOUCH } from '../../theme/tokens';
import { StatusSquare } from '../ui/Status';
import { Text } from '../ui/Text';
import { runTone } from './RunStatus';

/** A tab for each host that has a run, when there is more than one. */
export function RunSwitcher({ shownId }: { shownId: string }): ReactNode {
  const { runs } = useStores();
  const all = useStore(runs.state, state => state.runs);
  if (all.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View role="tablist" aria-label="Runs" style={styles.tabs}>
        {[...all].reverse().map(run => {
          const { id, host, progress } = run;
          const state =
            progress.phase === 'ended' ? progress.entry.status : progress.phase;
          return (
            <Pressable
              key={id}
              role="tab"
              aria-selected={id === shownId}
              onPress={() => runs.show(id)}
              style={({ pressed }) => [
                styles.tab,
                (pressed || id === shownId) && styles.shown,
              ]}
            >
              <StatusSquare tone={runTone(run)} />
              <Text
                variant="smallStrong"
                tone={id === shownId ? 'text' : 'faint'}
                numberOfLines={1}
                style={styles.name}
              >
                {host.name}
              </Text>
              <Text variant="small" tone="faint">
                {state}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginTop: -space.sm,
    marginBottom: space.sm,
  },
  tabs: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.md },
  tab: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: space.sm,
    borderBottomWidth: OUTLINE,
    borderColor: 'transparent',
  },
  shown: { borderColor: darkColors.text },
  name: { maxWidth: 140 },
});
