import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { GroupRow } from '../components/groups/GroupRow';
import { Button } from '../components/ui/Button';
import { ScrollBody, StackPage } from '../components/ui/Page';
import { RowCard, Section } from '../components/ui/Section';
import { Text } from '../components/ui/Text';
import { useRecords, useStores } from '../hooks/useStores';
import { MAX_GROUPS } from '../model/group';

export function GroupsScreen(): ReactNode {
  const { groups } = useStores();
  const all = useRecords(records => records.groups);
  return (
    <StackPage
      title="Groups"
      action={
        <Button
          label="Add group"
          look="primary"
          icon={Plus}
          onPress={() => groups.add()}
        />
      }
    >
      <ScrollBody>
        <Section title={`${all.length} of ${MAX_GROUPS}`}>
          <RowCard>
            {all.map((group, index) => (
              <GroupRow
                key={group.id}
                group={group}
                above={all[index - 1]}
                below={all[index + 1]}
              />
            ))}
          </RowCard>
        </Section>
        <Text variant="small" tone="faint">
          Groups are the tabs on Home, in this order. Deleting one moves its
          buttons to the first group.
        </Text>
      </ScrollBody>
    </StackPage>
  );
}
