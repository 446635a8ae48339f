import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { shownRun } from '../../stores/run/board';
import { darkTheme, ThemeContext, themedStyles } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { terminal } from '../ui/surfaces';
import { Text } from '../ui/Text';
import { OutputText } from './OutputText';
import { RunHeader } from './RunHeader';
import { RunSwitcher } from './RunSwitcher';

export function SideOutput(): ReactNode {
  const styles = useStyles();
  const run = useStore(useStores().runs.state, shownRun);
  return (
    <View role="region" aria-label="Output" style={styles.panel}>
      <ThemeContext value={darkTheme}>
        {run ? (
          <>
            <RunHeader run={run} />
            <RunSwitcher shownId={run.id} />
            <OutputText key={run.id} run={run} />
          </>
        ) : (
          <View style={styles.idle}>
            <Text variant="heading">Nothing running</Text>
            <Text tone="faint" style={styles.centred}>
              Tap a button, and its output appears here.
            </Text>
          </View>
        )}
      </ThemeContext>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  panel: {
    ...terminal(theme),
    flex: 1,
    overflow: 'hidden',
    marginVertical: space.md,
    marginRight: space.lg,
    borderRadius: radius.lg,
  },
  idle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xl,
  },
  centred: { textAlign: 'center' },
}));
