import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsArmed } from '../../hooks/useIsArmed';
import type { Tone } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { radius, space, TOUCH } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { card } from './surfaces';
import { Text } from './Text';

const MAX_WIDTH = 440;

interface Props {
  overline?: { text: string; tone: Tone };
  title: string;
  children: ReactNode;
  action: ButtonProps;
  onCancel: () => void;
}

export function Dialog({
  overline,
  title,
  children,
  action,
  onCancel,
}: Props): ReactNode {
  const styles = useStyles();
  const isArmed = useIsArmed();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(MAX_WIDTH, window.width - 2 * space.lg);
  const maxHeight = window.height - top - bottom - keyboardHeight - TOUCH;

  return (
    <PaperDialog
      visible
      // The second half of a double tap would land on the backdrop.
      dismissable={false}
      dismissableBackButton
      onDismiss={onCancel}
      style={[styles.dialog, { width, marginBottom: keyboardHeight }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.frame, { maxHeight }]}
      >
        <ScrollView
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {overline && (
            <Text variant="label" tone={overline.tone}>
              {overline.text}
            </Text>
          )}
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label="Cancel"
            isArmed={isArmed}
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            look="primary"
            isArmed={isArmed}
            {...action}
            style={styles.action}
          />
        </View>
      </View>
    </PaperDialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dialog: {
    ...card(colors),
    alignSelf: 'center',
    marginHorizontal: 0,
    marginTop: 0,
    borderRadius: radius.lg,
    shadowColor: 'transparent',
  },
  frame: { marginTop: 0 },
  body: { gap: space.md, padding: space.xl, paddingBottom: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.xl,
    paddingTop: space.md,
  },
  action: { flexGrow: 1, minWidth: '40%' },
}));
