import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { brand, type Colors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { OUTLINE, radius, space, TOUCH } from '../../theme/tokens';
import { Text } from './Text';

type Look = 'outline' | 'primary' | 'danger' | 'caution' | 'bare';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Look;
  icon?: LucideIcon;
  /** Shows the icon alone; screen readers still get the label. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** While false it looks ready but takes no tap; see `useIsArmed`. */
  isArmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

function paint(look: Look, colors: Colors): { fill: string; ink: string } {
  if (look === 'primary') return { fill: colors.action, ink: colors.onAction };
  if (look === 'danger') return { fill: brand.red, ink: brand.white };
  return {
    fill: 'transparent',
    ink: look === 'caution' ? colors.bad : colors.text,
  };
}

export function Button({
  label,
  onPress,
  look = 'outline',
  icon: Icon,
  isIconOnly = false,
  isDisabled = false,
  isArmed = true,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = paint(look, colors);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled || !isArmed}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        {
          backgroundColor: fill,
          borderColor: look === 'bare' ? fill : colors.outline,
        },
        !isIconOnly && styles.labelled,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {Icon && <Icon color={ink} size={isIconOnly ? 20 : 18} />}
      {!isIconOnly && (
        <Text
          variant="strong"
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { color: ink }]}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: OUTLINE,
    borderRadius: radius.sm,
  },
  labelled: { paddingHorizontal: 14, paddingVertical: space.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: 0.7, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.35 },
});
