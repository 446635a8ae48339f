import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { AddHostButton } from '../components/hosts/AddHostButton';
import { HostRow } from '../components/hosts/HostRow';
import { EmptyState } from '../components/ui/EmptyState';
import { Column, TabHeader, TabPage } from '../components/ui/Page';
import { useRecords } from '../hooks/useStores';

export function HostsScreen(): ReactNode {
  const hosts = useRecords(records => records.hosts);
  return (
    <TabPage>
      <Column>
        <TabHeader
          title="Hosts"
          action={hosts.length > 0 && <AddHostButton />}
        />
        {hosts.length > 0 ? (
          <FlashList
            data={hosts}
            keyExtractor={host => host.id}
            // Keyed, so that a swiped-open row is never reused for another host.
            renderItem={({ item }) => <HostRow key={item.id} host={item} />}
          />
        ) : (
          <EmptyState
            title="No hosts yet"
            message="A host is a server that you reach over SSH. Its password or key stays on this device."
          >
            <AddHostButton />
          </EmptyState>
        )}
      </Column>
    </TabPage>
  );
}
