import { type ReactNode, useCallback, useState } from 'react';
import {
  FlatList,
  type ListRenderItem,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useIsJustUncovered } from '../../hooks/useIsJustUncovered';
import { useRecords } from '../../hooks/useStores';
import type { CommandButton } from '../../model/button';
import { buttonsIn } from '../../model/records';
import { space } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { ButtonSheet } from './ButtonSheet';
import { NoButtons } from './NoButtons';
import { Tile } from './Tile';

/** Of the window's height, for each row of tiles that is in view. */
const ROW_SHARE = 140;

export function ButtonGrid({ groupId }: { groupId: string }): ReactNode {
  const buttons = useRecords(
    useShallow(records => buttonsIn(records, groupId)),
  );
  const isJustUncovered = useIsJustUncovered();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [heldId, setHeldId] = useState<string>();
  const held = buttons.find(button => button.id === heldId);
  // Two across on any phone, unless large text needs the whole width.
  const columns = Math.max(
    window.fontScale > 1.4 ? 1 : 2,
    Math.floor(width / (176 * window.fontScale)),
  );

  const renderTile = useCallback<ListRenderItem<CommandButton>>(
    ({ item }) => (
      <View style={[styles.cell, { width: `${100 / columns}%` }]}>
        <Tile button={item} onHold={setHeldId} />
      </View>
    ),
    [columns],
  );

  if (buttons.length === 0) return <NoButtons groupId={groupId} />;
  return (
    <View
      style={[styles.grid, isJustUncovered && styles.deaf]}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {/* FlashList would take several passes to draw the app's first frame. */}
      <FlatList
        key={`${groupId} ${columns}`}
        data={buttons}
        numColumns={columns}
        initialNumToRender={Math.round(window.height / ROW_SHARE)}
        windowSize={5}
        keyExtractor={button => button.id}
        renderItem={renderTile}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Text variant="small" tone="faint" style={styles.tip}>
            Hold a button to edit, move or delete it.
          </Text>
        }
      />
      {held && (
        <ButtonSheet
          button={held}
          siblings={buttons}
          onClosed={() => setHeldId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  deaf: { pointerEvents: 'none' },
  content: { paddingHorizontal: space.md },
  cell: { padding: space.xs },
  tip: { padding: space.md, paddingBottom: space.xl, textAlign: 'center' },
});
