import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { themedStyles, useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { type ChoiceProps, ChoiceSheet } from './ChoiceSheet';
import { Section } from './Section';
import { fieldBox } from './surfaces';
import { Text } from './Text';

export function Select<Value extends string | null>(
  props: ChoiceProps<Value>,
): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen =
    props.options.find(option => option.value === props.value)?.label ?? '';
  return (
    <Section title={props.label} style={styles.select}>
      <Pressable
        role="button"
        aria-label={`${props.label}, ${chosen}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Text numberOfLines={1} style={styles.value}>
          {chosen}
        </Text>
        <ChevronDown color={colors.text} size={18} />
      </Pressable>
      {isOpen && <ChoiceSheet {...props} onClosed={() => setIsOpen(false)} />}
    </Section>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  select: { flex: 1 },
  box: { ...fieldBox(colors), gap: space.xs, paddingHorizontal: space.md },
  pressed: { backgroundColor: colors.well },
  value: { flex: 1 },
}));
