import { type ReactNode, useState } from 'react';
import { ButtonGrid } from '../components/buttons/ButtonGrid';
import { GroupBar } from '../components/groups/GroupBar';
import { AddHostButton } from '../components/hosts/AddHostButton';
import { ConnectionHeader } from '../components/hosts/ConnectionHeader';
import { ConnectionProblem } from '../components/hosts/ConnectionProblem';
import { DockedOutput } from '../components/run/DockedOutput';
import { SideOutput } from '../components/run/SideOutput';
import { EmptyState } from '../components/ui/EmptyState';
import { TabPage } from '../components/ui/Page';
import { useRunAnnouncements } from '../hooks/useRunAnnouncements';
import { useRecords } from '../hooks/useStores';
import { useWindowLayout } from '../hooks/useWindowLayout';

export function HomeScreen(): ReactNode {
  const { isSplit } = useWindowLayout();
  const groups = useRecords(records => records.groups);
  const hasHost = useRecords(records => records.hosts.length > 0);
  const [chosenId, setChosenId] = useState<string>();
  const groupId =
    (groups.find(group => group.id === chosenId) ?? groups[0])?.id ?? '';
  useRunAnnouncements();

  return (
    <TabPage beside={isSplit && hasHost && <SideOutput />}>
      <DockedOutput isShown={!isSplit}>
        <ConnectionHeader />
        <GroupBar groupId={groupId} onChange={setChosenId} />
        {hasHost ? (
          <ButtonGrid groupId={groupId} />
        ) : (
          <EmptyState
            title="Add a host first"
            message="Save a server you reach over SSH, then give its commands a button each."
          >
            <AddHostButton />
          </EmptyState>
        )}
        <ConnectionProblem />
      </DockedOutput>
    </TabPage>
  );
}
