import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/theme';

export function Loading(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={colors.faint}
      style={styles.centre}
    />
  );
}

const styles = StyleSheet.create({ centre: { flex: 1 } });
