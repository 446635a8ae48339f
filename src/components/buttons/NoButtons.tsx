import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useStores';
import type { ButtonForm } from '../../model/buttonForm';
import { Button } from '../ui/Button';
import { Chip, Chips } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

const STARTERS: Pick<ButtonForm, 'label' | 'command' | 'color'>[] = [
  { label: 'Uptime', command: 'uptime', color: 'blue' },
  { label: 'Disk space', command: 'df -h', color: 'green' },
  { label: 'Memory', command: 'free -h', color: 'yellow' },
];

export function NoButtons({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  const hasAny = useRecords(records => records.buttons.length > 0);

  function add(start?: Partial<ButtonForm>): void {
    navigation.navigate('ButtonEditor', { start: { ...start, groupId } });
  }

  const addButton = (
    <Button label="Add button" look="primary" icon={Plus} onPress={add} />
  );
  return hasAny ? (
    <EmptyState
      title="Nothing here yet"
      message="Add a button to this group, or hold one in another group to move it here."
    >
      {addButton}
    </EmptyState>
  ) : (
    <EmptyState
      title="Add your first button"
      message="Give a command a button, then run it with one tap."
    >
      {addButton}
      <Text variant="label" tone="faint">
        Or start from
      </Text>
      <Chips style={styles.starters}>
        {STARTERS.map(starter => (
          <Chip
            key={starter.label}
            label={starter.label}
            onPress={() => add(starter)}
          />
        ))}
      </Chips>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ starters: { justifyContent: 'center' } });
