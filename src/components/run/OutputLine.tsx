import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { Line, Span } from '../../output/types';
import { ansiColors, darkColors } from '../../theme/colors';
import { fonts } from '../../theme/tokens';
import { Text } from '../ui/Text';

function renderSpan(
  { text, color, bold, isStderr }: Span,
  index: number,
): ReactNode {
  if (!color && !bold && !isStderr) return text;
  return (
    <NativeText
      key={index}
      style={[
        isStderr && styles.stderr,
        color && { color: ansiColors[color] },
        bold && styles.bold,
      ]}
    >
      {text}
    </NativeText>
  );
}

export const OutputLine = memo(function OutputLine({
  line,
}: {
  line: Line;
}): ReactNode {
  // An empty Text has no height.
  return (
    <Text variant="mono">
      {line.spans.length > 0 ? line.spans.map(renderSpan) : ' '}
    </Text>
  );
});

const styles = StyleSheet.create({
  stderr: { color: darkColors.bad },
  bold: { fontFamily: fonts.monoBold },
});
