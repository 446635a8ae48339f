import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { READING_WIDTH, space, TOUCH } from '../../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

/** One of the four tabs. The tab bar or rail keeps its own edge clear. */
export function TabPage({
  children,
  beside,
}: {
  children: ReactNode;
  beside?: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const { tabs } = useWindowLayout();
  const edges = {
    paddingTop: insets.top,
    paddingLeft: tabs === 'bar' ? insets.left : 0,
    paddingRight: insets.right,
    paddingBottom: tabs === 'bar' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.columns, edges]}>
      <View style={styles.main}>{children}</View>
      {beside && <View style={styles.beside}>{beside}</View>}
    </View>
  );
}

export function TabHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

/** Centres its content at a readable width. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

/** A screen pushed over the tabs. */
export function StackPage({
  title,
  action,
  children,
}: HeaderProps & { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.main,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Column>
        <View style={styles.header}>
          <Button
            label="Back"
            icon={ChevronLeft}
            isIconOnly
            onPress={() => navigation.goBack()}
          />
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
        {children}
      </Column>
    </View>
  );
}

/** Keeps the focused field, and the error under it, above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={64}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <View style={[styles.body, { paddingBottom: space.xl + bottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 5 },
  beside: { flex: 4, minWidth: 280 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
  header: {
    minHeight: TOUCH + 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  body: { gap: space.lg, paddingHorizontal: space.lg },
});
