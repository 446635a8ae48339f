import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { brand } from '../../theme/colors';
import { space } from '../../theme/tokens';

const LINE = 3;

/** Four corners round the one thing on a screen that deserves a close look. */
export function Brackets({ children, style, ...rest }: ViewProps): ReactNode {
  return (
    <View style={[styles.frame, style]} {...rest}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.lg },
  corner: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderColor: brand.yellow,
  },
  top: { top: 0, borderTopWidth: LINE },
  bottom: { bottom: 0, borderBottomWidth: LINE },
  left: { left: 0, borderLeftWidth: LINE },
  right: { right: 0, borderRightWidth: LINE },
});
