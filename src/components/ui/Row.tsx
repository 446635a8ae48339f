import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { themedStyles, useTheme } from '../../theme/theme';
import { OUTLINE, radius, space } from '../../theme/tokens';
import { Text } from './Text';

interface LinkRowProps {
  label: string;
  value?: string;
  onPress: () => void;
}

export function LinkRow({ label, value, onPress }: LinkRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Text tone="soft" style={styles.value}>
        {value}
      </Text>
      <ChevronRight color={colors.text} size={18} />
    </Pressable>
  );
}

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

const NO_TRACK = { true: 'transparent', false: 'transparent' };

export function SwitchRow({
  label,
  detail,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {/* The whole row takes a touch; screen readers get the switch itself. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={({ pressed }) => [styles.backing, pressed && styles.pressed]}
      />
      <View style={styles.words}>
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="faint">
            {detail}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          isDisabled && styles.disabled,
        ]}
      >
        <Switch
          aria-label={label}
          // The native Switch does not read `aria-label`.
          accessibilityLabel={label}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          color={colors.onAction}
          thumbColor={isOn ? colors.onAction : colors.faint}
          trackColor={NO_TRACK}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
  backing: { position: 'absolute', inset: 0 },
  pressed: { backgroundColor: colors.well },
  label: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  words: { flex: 1, pointerEvents: 'none' },
  track: {
    minWidth: 48,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE,
    borderRadius: radius.round,
    borderColor: colors.outline,
    backgroundColor: colors.well,
    pointerEvents: 'box-none',
  },
  trackOn: { backgroundColor: colors.action },
  disabled: { opacity: 0.4 },
}));
