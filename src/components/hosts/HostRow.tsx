import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useStores } from '../../hooks/useStores';
import type { Host } from '../../model/host';
import { brand } from '../../theme/colors';
import { themedStyles } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { card } from '../ui/surfaces';
import { Text } from '../ui/Text';
import { HostCard } from './HostCard';

const ACTIONS = [
  { name: 'activate', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

/** Tap to edit; swipe left to be asked about deleting. */
export const HostRow = memo(function HostRow({
  host,
}: {
  host: Host;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { hosts } = useStores();
  const swipeable = useRef<SwipeableMethods>(null);

  function edit(): void {
    navigation.navigate('HostEditor', { hostId: host.id });
  }

  function remove(): void {
    void hosts.remove(host).then(() => swipeable.current?.close());
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={64}
      onSwipeableWillOpen={remove}
      containerStyle={styles.row}
      childrenContainerStyle={styles.inset}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Trash color={brand.white} size={20} />
          <Text variant="label" style={styles.word}>
            Delete
          </Text>
        </View>
      )}
    >
      <Touchable
        accessible
        accessibilityRole="button"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={event =>
          event.nativeEvent.actionName === 'delete' ? remove() : edit()
        }
        onPress={edit}
        activeScale={0.98}
      >
        <HostCard host={host} />
      </Touchable>
    </Swipeable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { marginBottom: space.md },
  inset: { paddingHorizontal: space.lg },
  behind: {
    ...card(colors),
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginRight: space.lg,
    backgroundColor: brand.red,
  },
  word: { color: brand.white },
}));
