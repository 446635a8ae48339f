import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRecords, useStores } from '../../hooks/useStores';
import { type CommandButton, describeCommand } from '../../model/button';
import { duplicateButton, putButton, swapButtons } from '../../model/edits';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Sheet, SheetItem } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  button: CommandButton;
  /** Its group's buttons, in order. */
  siblings: CommandButton[];
  onClosed: () => void;
}

export function ButtonSheet({ button, siblings, onClosed }: Props): ReactNode {
  const navigation = useNavigation();
  const { records, buttons } = useStores();
  const groups = useRecords(({ groups }) => groups);
  const index = siblings.indexOf(button);
  const position = `Position ${index + 1} of ${siblings.length}`;
  useAnnouncement(position);
  const moves = [
    { label: 'Move earlier', icon: ArrowLeft, other: siblings[index - 1] },
    { label: 'Move later', icon: ArrowRight, other: siblings[index + 1] },
  ];

  return (
    <Sheet title={button.label} onClosed={onClosed}>
      <Text variant="mono" tone="soft" numberOfLines={2} style={styles.command}>
        {describeCommand(button)}
      </Text>
      <View style={styles.position}>
        <Text
          variant="label"
          tone="faint"

          style={styles.place}
        >
          {position}
        </Text>
        {moves.map(({ other, ...move }) => (
          <Button
            key={move.label}
            {...move}
            isIconOnly
            isDisabled={!other}
            onPress={() => other && records.apply(swapButtons(button, other))}
          />
        ))}
      </View>
      <SheetItem
        label="Edit"
        icon={Pencil}
        onPress={() =>
          navigation.navigate('ButtonEditor', { buttonId: button.id })
        }
      />
      <SheetItem
        label="Duplicate"
        icon={CopyPlus}
        onPress={() => records.apply(duplicateButton(button))}
      />
      {groups
        .filter(group => group.id !== button.groupId)
        .map(group => (
          <SheetItem
            key={group.id}
            label={`Move to ${group.name}`}
            icon={FolderInput}
            onPress={() =>
              records.apply(putButton({ ...button, groupId: group.id }))
            }
          />
        ))}
      <SheetItem
        label="Delete"
        icon={Trash}
        tone="bad"
        onPress={() => void buttons.remove(button)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  command: { paddingHorizontal: space.md },
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  place: { flex: 1 },
});
