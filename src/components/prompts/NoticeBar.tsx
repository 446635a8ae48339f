import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useStores';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { brand } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { card } from '../ui/surfaces';

/** Clears the tab bar and a collapsed output panel, which holds Stop. */
const ABOVE_BARS = 128;

export function NoticeBar(): ReactNode {
  const styles = useStyles();
  const { notices } = useStores();
  const { text, count, isShown } = useStore(notices.state);
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const { tabs } = useWindowLayout();
  useAnnouncement(text, count);

  return (
    <Snackbar
      key={count}
      visible={isShown}
      // Long enough to read.
      duration={1500 + text.length * 60}
      onDismiss={() => notices.dismiss()}
      elevation={0}
      wrapperStyle={[
        styles.wrapper,
        { bottom: Math.max(tabs === 'bar' ? ABOVE_BARS : 0, keyboardHeight) },
      ]}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  wrapper: { maxWidth: 480, alignSelf: 'center' },
  bar: {
    ...card(colors),
    marginHorizontal: space.lg,
    borderColor: brand.ink,
    backgroundColor: brand.yellow,
  },
}));
