import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/useStores';
import { buttonsIn } from '../../model/records';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Segments';

interface Props {
  groupId: string;
  onChange: (groupId: string) => void;
}

export function GroupBar({ groupId, onChange }: Props): ReactNode {
  const navigation = useNavigation();
  const groups = useRecords(records => records.groups);
  // Without a grid, the empty state below offers the next step.
  const hasGrid = useRecords(
    records =>
      records.hosts.length > 0 && buttonsIn(records, groupId).length > 0,
  );
  return (
    <View style={styles.bar}>
      <Segments
        label="Groups"
        role="tab"
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        value={groupId}
        onChange={onChange}
        style={styles.tabs}
      />
      <Button
        label="Edit groups"
        icon={Pencil}
        isIconOnly
        onPress={() => navigation.navigate('Groups')}
      />
      {hasGrid && (
        <Button
          label="Add button"
          look="primary"
          icon={Plus}
          isIconOnly
          onPress={() =>
            navigation.navigate('ButtonEditor', { start: { groupId } })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  tabs: { flex: 1 },
});
