import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { brand } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { Brackets } from './Brackets';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: Props): ReactNode {
  // In a short window the next step matters more than the picture.
  const isTall = useWindowDimensions().height >= 600;
  return (
    <ScrollView
      contentContainerStyle={styles.centre}
      keyboardShouldPersistTaps="handled"
    >
      <Brackets style={[styles.frame, isTall && styles.roomy]}>
        {isTall && (
          <Svg style={styles.shapes} width={164} height={52} aria-hidden>
            <Circle cx={26} cy={26} r={26} fill={brand.blue} />
            <Rect x={58} width={52} height={52} fill={brand.red} />
            <Path d="M118 0l46 26-46 26z" fill={brand.yellow} />
          </Svg>
        )}
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text tone="soft" style={styles.message}>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </Brackets>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  frame: {
    width: '100%',
    maxWidth: 420,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
  },
  roomy: { paddingVertical: space.xxl },
  shapes: { marginBottom: space.md },
  title: {
    fontSize: 25,
    lineHeight: 32,
    textAlign: 'center',
  },
  message: { textAlign: 'center' },
  actions: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.md,
  },
});
