import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Pressable,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '../../theme/theme';
import { OUTLINE, radius, space, TOUCH } from '../../theme/tokens';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  role: 'tab' | 'radio';
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** This much of each neighbour stays in view, to show that there is more. */
const PEEK = 22;

/** Scrolls when the names do not fit side by side. */
export function Segments<Value extends string>({
  label,
  role,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [maxWidth, setMaxWidth] = useState<number>();
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);

  useEffect(() => {
    if (!row.current) return;
    chosen.current?.measureLayout(row.current, x =>
      scroller.current?.scrollTo({ x: Math.max(0, x - PEEK) }),
    );
  }, [value, maxWidth]);

  return (
    <View
      style={[styles.track, style]}
      onLayout={({ nativeEvent }) =>
        setMaxWidth(Math.max(TOUCH, nativeEvent.layout.width - 2 * PEEK))
      }
    >
      <ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View
          ref={row}
          collapsable={false}
          role={role === 'tab' ? 'tablist' : 'radiogroup'}
          aria-label={label}
          style={styles.row}
        >
          {options.map(option => {
            const isChosen = option.value === value;
            return (
              <Pressable
                key={option.value}
                role={role}
                {...(role === 'tab'
                  ? { 'aria-selected': isChosen }
                  : { 'aria-checked': isChosen })}
                ref={isChosen ? chosen : undefined}
                onPress={() => onChange(option.value)}
                style={({ pressed }) => [
                  styles.segment,
                  role === 'radio' && styles.even,
                  options.length > 1 && { maxWidth },
                  pressed && styles.pressed,
                ]}
              >
                <View style={[styles.face, isChosen && styles.chosen]}>
                  <Text
                    variant="strong"
                    tone="soft"
                    numberOfLines={1}
                    style={[styles.label, isChosen && styles.chosenLabel]}
                  >
                    {option.label}
                  </Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    borderRadius: radius.sm,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  // Drawn on top, so that each segment can be touched over the full height.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: OUTLINE,
    borderRadius: radius.sm,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  grow: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingVertical: space.xs,
  },
  even: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.xs,
  },
  label: { fontSize: 14 },
  chosen: { backgroundColor: colors.text },
  chosenLabel: { color: colors.page },
  pressed: { opacity: 0.7 },
}));
