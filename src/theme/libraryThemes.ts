import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { brand } from './colors';
import type { Theme } from './theme';
import { type } from './tokens';

export function toPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  // The font files carry their own weight; asking for one fakes a bolder face.
  const plain = { fontWeight: 'normal', letterSpacing: 0 } as const;
  return {
    ...base,
    fonts: {
      ...base.fonts,
      labelLarge: { ...plain, ...type.smallStrong },
      bodyMedium: { ...plain, ...type.strong },
    },
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      secondaryContainer: colors.text,
      onSecondaryContainer: colors.page,
      background: colors.page,
      surface: colors.page,
      onSurface: colors.text,
      onSurfaceVariant: colors.text,
      outline: colors.outline,
      inverseOnSurface: brand.ink,
      backdrop: colors.scrim,
      shadow: 'transparent',
    },
  };
}

export function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.outline,
      notification: colors.bad,
    },
  };
}
