import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords, useStores } from '../../hooks/useStores';
import { swapGroups } from '../../model/edits';
import type { Group } from '../../model/group';
import { buttonsIn } from '../../model/records';
import { counted } from '../../model/wording';
import { space } from '../../theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  group: Group;
  above?: Group;
  below?: Group;
}

export function GroupRow({ group, above, below }: Props): ReactNode {
  const { groups, records } = useStores();
  const count = useRecords(all => buttonsIn(all, group.id).length);
  const swapWith = (
    other?: Group,
  ): Pick<ButtonProps, 'isDisabled' | 'onPress'> => ({
    isDisabled: !other,
    onPress: () => other && records.apply(swapGroups(group, other)),
  });
  const actions: ButtonProps[] = [
    {
      label: `Rename ${group.name}`,
      icon: Pencil,
      onPress: () => groups.rename(group),
    },
    { label: `Move ${group.name} up`, icon: ArrowUp, ...swapWith(above) },
    { label: `Move ${group.name} down`, icon: ArrowDown, ...swapWith(below) },
    {
      label: `Delete ${group.name}`,
      icon: Trash,
      isDisabled: !above && !below,
      onPress: () => void groups.remove(group),
    },
  ];

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{group.name}</Text>
        <Text variant="small" tone="faint">
          {counted(count, 'button')}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} look="bare" isIconOnly {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.xs,
  },
  words: { flex: 1, minWidth: 150, paddingLeft: 10, paddingVertical: space.sm },
  actions: { flexDirection: 'row' },
});
