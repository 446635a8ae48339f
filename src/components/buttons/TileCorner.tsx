import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Loader from 'lucide-react-native/icons/loader';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import type { ButtonActivity } from '../../stores/run/board';
import { brand, darkColors } from '../../theme/colors';
import { radius } from '../../theme/tokens';

export const CORNER = 42;

const MARKS: Record<ButtonActivity | 'ready', [LucideIcon, string]> = {
  ready: [Play, darkColors.text],
  aborted: [Play, darkColors.text],
  running: [Loader, darkColors.text],
  success: [Check, darkColors.good],
  failed: [X, darkColors.bad],
  timeout: [Clock, darkColors.warning],
};

const SPIN: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: 1600,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

export function TileCorner({
  activity,
}: {
  activity?: ButtonActivity;
}): ReactNode {
  const isStill = useReducedMotion() || activity !== 'running';
  const [Icon, color] = MARKS[activity ?? 'ready'];
  const mark = <Icon color={color} size={16} strokeWidth={2.5} />;
  return (
    <View style={styles.corner}>
      {isStill ? mark : <Animated.View style={SPIN}>{mark}</Animated.View>}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    width: CORNER,
    height: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    paddingLeft: 6,
    borderTopLeftRadius: CORNER,
    borderBottomRightRadius: radius.md - 1,
    backgroundColor: brand.ink,
  },
});
