import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
      <View style={styles.cell}>
        <Tile button={item} onHold={setHeldId} />
      </View>
    ),
    [],
  );

  if (buttons.length === 0) return <NoButtons groupId={groupId} />;
  return (
    <View
      style={[styles.grid, isJustUncovered && styles.deaf]}
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      <FlashList
        key={groupId}
        data={buttons}
        numColumns={columns}
        drawDistance={100}
        keyExtractor={button => button.id}
        renderItem={renderTile}
        maintainVisibleContentPosition={{ disabled: true }}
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
  cell: { flexGrow: 1, padding: space.xs },
  tip: { padding: space.md, paddingBottom: space.xl, textAlign: 'center' },
});
