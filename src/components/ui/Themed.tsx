import { type ReactNode, useMemo } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider as PaperTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { Appearance } from '../../model/settings';
import { toPaperTheme } from '../../theme/libraryThemes';
import { darkTheme, lightTheme, ThemeContext } from '../../theme/theme';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

/** Dresses everything inside it, and the status bar, in light or dark. */
export function Themed({ appearance, children }: Props): ReactNode {
  const system = useColorScheme();
  const isStill = useReducedMotion();
  const theme =
    (appearance === 'system' ? system : appearance) === 'dark'
      ? darkTheme
      : lightTheme;
  const paperTheme = useMemo(
    () => ({ ...toPaperTheme(theme), animation: { scale: isStill ? 0 : 1 } }),
    [theme, isStill],
  );
  return (
    <ThemeContext value={theme}>
      <PaperTheme theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <View style={[styles.window, { backgroundColor: theme.colors.page }]}>
          {children}
        </View>
      </PaperTheme>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
