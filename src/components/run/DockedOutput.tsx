import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, Touchable } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { usePanelHeight } from '../../hooks/usePanelHeight';
import { useStores } from '../../hooks/useStores';
import { type Run, shownRun } from '../../stores/run/board';
import { darkColors } from '../../theme/colors';
import { darkTheme, ThemeContext, themedStyles } from '../../theme/theme';
import { OUTLINE, radius, space } from '../../theme/tokens';
import { terminal } from '../ui/surfaces';
import { OutputText } from './OutputText';
import { RunHeader } from './RunHeader';
import { RunSwitcher } from './RunSwitcher';

function Panel({ run, room }: { run: Run; room: number }): ReactNode {
  const styles = useStyles();
  const [bar, setBar] = useState(0);
  const third = Math.min(room * 0.42, Math.max(260, room / 3));
  const { size, height, drag, cycle } = usePanelHeight(
    { bar, third, full: room - space.sm },
    run.id,
  );
  const sized = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View
      role="region"
      aria-label="Output"
      style={[styles.panel, sized]}
    >
      <ThemeContext value={darkTheme}>
        <View
          style={styles.top}
          onLayout={event => setBar(event.nativeEvent.layout.height + OUTLINE)}
        >
          <View style={styles.handle}>
            <GestureDetector gesture={drag}>
              <Touchable
                accessible
                accessibilityRole="button"
                accessibilityLabel={
                  size === 'full' ? 'Collapse panel' : 'Expand panel'
                }
                onPress={cycle}
                activeOpacity={0.5}
                style={styles.fill}
              >
                <View style={styles.grabber} />
              </Touchable>
            </GestureDetector>
          </View>
          <RunHeader run={run} />
        </View>
        <View style={styles.fill}>
          <RunSwitcher shownId={run.id} />
          <OutputText key={run.id} run={run} />
        </View>
      </ThemeContext>
    </Animated.View>
  );
}

/** Docks the output under its children, which shrink to make room for it. */
export function DockedOutput({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const run = useStore(useStores().runs.state, shownRun);
  const [room, setRoom] = useState(useWindowDimensions().height);
  return (
    <View
      style={styles.fill}
      onLayout={event => setRoom(event.nativeEvent.layout.height || room)}
    >
      <View style={styles.above}>{children}</View>
      {isShown && run && <Panel run={run} room={room} />}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  fill: { flex: 1 },
  above: { flex: 1, overflow: 'hidden' },
  panel: {
    ...terminal(theme),
    overflow: 'hidden',
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  top: { zIndex: 1 },
  handle: { position: 'absolute', inset: 0 },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: space.xs,
    borderRadius: radius.round,
    backgroundColor: darkColors.outline,
  },
}));
