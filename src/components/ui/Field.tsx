import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { characterCount } from '../../model/fields';
import { themedStyles, useTheme } from '../../theme/theme';
import { fonts, space } from '../../theme/tokens';
import { Button } from './Button';
import { fieldBox, fieldInput } from './surfaces';
import { Text } from './Text';

/** Keeps the keyboard from changing, or learning, what a machine will read. */
export const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

const KINDS = {
  words: {},
  // On iOS, only this keyboard leaves quotes and dashes as they were typed.
  code: { ...VERBATIM, keyboardType: 'ascii-capable' },
  number: { ...VERBATIM, inputMode: 'numeric' },
  secret: { ...VERBATIM, keyboardType: 'ascii-capable' },
} satisfies Record<string, TextInputProps>;

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  kind?: keyof typeof KINDS;
  hint?: string;
  error?: string;
  /** Shown as a count. Longer text gets an error on saving; it is never cut. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  kind = 'words',
  hint,
  error,
  limit,
  style,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const count = limit === undefined ? 0 : characterCount(input.value);
  const footnote = error ?? hint;

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="faint" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={footnote}
          placeholderTextColor={colors.faint}
          cursorColor={colors.action}
          maxFontSizeMultiplier={2}
          secureTextEntry={kind === 'secret' && !isRevealed}
          {...KINDS[kind]}
          {...input}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            kind === 'code' && styles.code,
            input.multiline && styles.multiline,
          ]}
        />
        {limit !== undefined && (
          <Text
            variant="small"
            tone={count > limit ? 'bad' : 'faint'}
            style={styles.count}
          >
            {count}/{limit}
          </Text>
        )}
        {kind === 'secret' && input.value !== '' && (
          <Button
            label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
            icon={isRevealed ? EyeOff : Eye}
            isIconOnly
            look="bare"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {footnote !== undefined && (
        <Text
          variant="small"
          tone={error ? 'bad' : 'faint'}
          role={error ? 'alert' : undefined}
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.xs },
  box: fieldBox(colors),
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.bad },
  input: fieldInput(colors),
  code: { fontFamily: fonts.mono, fontSize: 13.5 },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
  count: { paddingRight: space.md },
}));
