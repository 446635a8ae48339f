import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { BUTTON_COLORS, type ButtonColor } from '../../model/button';
import { tileColors } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { OUTLINE, radius, TOUCH } from '../../theme/tokens';

// Where eight touch targets do not fit across, they wrap four and four.
const HALVES = [BUTTON_COLORS.slice(0, 4), BUTTON_COLORS.slice(4)];

interface Props {
  value: ButtonColor;
  onChange: (color: ButtonColor) => void;
}

export function ColorPicker({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.picker}>
      {HALVES.map(half => (
        <View key={half[0]} style={styles.half}>
          {half.map(color => (
            <Pressable
              key={color}
              role="radio"
              aria-label={color}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={({ pressed }) => [
                styles.target,
                pressed && styles.pressed,
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: tileColors[color].fill },
                ]}
              >
                {color === value && (
                  <Check color={tileColors[color].text} size={20} />
                )}
              </View>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  picker: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexDirection: 'row' },
  target: {
    flexGrow: 1,
    minWidth: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
}));
