import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EntryDetail } from '../components/log/EntryDetail';
import { StackPage } from '../components/ui/Page';

export function LogEntryScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactNode {
  return (
    <StackPage title="Run details">
      <EntryDetail entryId={route.params.entryId} />
    </StackPage>
  );
}
