import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Text } from './Text';

export function StatusSquare({ tone }: { tone: Tone }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.square, { backgroundColor: colors[tone] }]} />;
}

/** A state in colour and in words, never in colour alone. */
export function Status({
  tone,
  label,
}: {
  tone: Tone;
  label: string;
}): ReactNode {
  return (
    <View style={styles.status}>
      <StatusSquare tone={tone} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  square: { width: 10, height: 10 },
  label: { flexShrink: 1 },
});
