import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { type } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'text',
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      // Titles are large already, and share their row with a button.
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
      style={[type[variant], { color: colors[tone], minWidth: 0 }, style]}
      {...rest}
    />
  );
}
