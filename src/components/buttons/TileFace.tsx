import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CommandButton, commandGlimpse } from '../../model/button';
import type { ButtonActivity } from '../../stores/run/board';
import { brand, tileColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { OUTLINE, radius, space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { CORNER, TileCorner } from './TileCorner';

interface Props {
  button: Pick<
    CommandButton,
    'label' | 'command' | 'color' | 'requireBiometric'
  >;
  pinnedHostName?: string;
  activity?: ButtonActivity;
}

export function TileFace({
  button,
  pinnedHostName,
  activity,
}: Props): ReactNode {
  const { isDark } = useTheme();
  const { fill, text: color } = tileColors[button.color];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <Text variant="tile" style={{ color }}>
        {button.label}
      </Text>
      <Text
        variant="mono"
        numberOfLines={1}
        style={[styles.command, { color }]}
      >
        {commandGlimpse(button.command)}
      </Text>
      <View style={styles.badges}>
        {button.requireBiometric && (
          <Lock color={color} size={14} style={styles.icon} />
        )}
        {pinnedHostName !== undefined && (
          <>
            <Pin color={color} size={14} style={styles.icon} />
            <Text
              variant="smallStrong"
              numberOfLines={1}
              style={[styles.pin, { color }]}
            >
              {pinnedHostName}
            </Text>
          </>
        )}
      </View>
      <TileCorner activity={activity} />
      <View
        style={[styles.outline, { borderColor: isDark ? fill : brand.ink }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 92,
    cursor: 'pointer',
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: OUTLINE,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  command: { fontSize: 11.5 },
  badges: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: 'auto',
    marginRight: CORNER - space.sm,
    paddingTop: 10,
  },
  icon: { flexShrink: 0 },
  pin: { flexShrink: 1, fontSize: 12 },
});
