import { TrueSheet } from '@lodev09/react-native-true-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import type { Tone } from '../../theme/colors';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

const CloseThen = createContext((action: () => void) => action());

interface Props {
  title: string;
  onClosed: () => void;
  children: ReactNode;
}

/** A menu that is open for as long as it is mounted. */
export function Sheet({ title, onClosed, children }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { lock } = useStores();
  const { height } = useWindowDimensions();
  const sheet = useRef<TrueSheet>(null);
  const scroller = useRef<ScrollView>(null);
  const chosen = useRef<() => void>(undefined);
  const isClosed = useRef(false);
  const isCovered = useStore(lock.state, state => state.isCovered);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    const native = sheet.current;
    // On iOS a sheet that is merely unmounted stays on screen.
    return () => {
      if (!isClosed.current) native?.dismiss(false).catch(() => {});
    };
  }, []);

  useEffect(() => {
    // A sheet is a native layer above the app, where no lock can cover it.
    if (isCovered) onClosed();
  }, [isCovered, onClosed]);

  // iOS cannot push a screen or prompt while a sheet is still closing.
  function closeThen(action: () => void): void {
    chosen.current ??= action;
    void sheet.current?.dismiss();
  }

  return (
    <TrueSheet
      ref={sheet}
      scrollableRef={scroller}
      detents={['auto']}
      maxContentHeight={height * 0.88}
      initialDetentIndex={0}
      cornerRadius={radius.lg}
      backgroundColor={colors.card}
      backgroundStyle={styles.ground}
      grabberOptions={{ color: colors.faint, adaptive: false }}
      accessibilityOptions={{ paneTitle: title }}
      onDidDismiss={() => {
        isClosed.current = true;
        onClosed();
        chosen.current?.();
      }}
    >
      <ScrollView ref={scroller} contentContainerStyle={styles.body}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <CloseThen value={closeThen}>{children}</CloseThen>
      </ScrollView>
    </TrueSheet>
  );
}

interface ItemProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Makes the item one of a set of choices. */
  isChosen?: boolean;
  /** Called once the sheet has closed. */
  onPress: () => void;
}

export function SheetItem({
  label,
  detail,
  icon: Icon,
  tone = 'text',
  isChosen,
  onPress,
}: ItemProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const closeThen = useContext(CloseThen);
  return (
    <Pressable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      onPress={() => closeThen(onPress)}
      style={({ pressed }) => [
        styles.item,
        (pressed || isChosen) && styles.marked,
      ]}
    >
      {Icon && <Icon color={colors[tone]} size={20} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="mono" tone="soft" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      {isChosen && <Check color={colors.action} size={20} />}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ground: { backgroundColor: colors.card },
  body: { padding: space.sm, paddingTop: space.xl, paddingBottom: space.lg },
  title: { paddingHorizontal: space.md, paddingVertical: space.sm },
  item: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  marked: { backgroundColor: colors.well },
  words: { flex: 1 },
}));
