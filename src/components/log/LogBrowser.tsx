import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStores } from '../../hooks/useStores';
import type { LogResults } from '../../stores/logSearch';
import { UnreadableData } from '../recovery/UnreadableData';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';
import { TabHeader } from '../ui/Page';
import { LogFilters } from './LogFilters';
import { LogList } from './LogList';

interface Props {
  results: LogResults | null;
  error: unknown;
  openId?: string;
  onOpen: (entryId: string) => void;
}

export function LogBrowser({
  results,
  error,
  openId,
  onOpen,
}: Props): ReactNode {
  const { log, logSearch } = useStores();

  if (results && (results.hosts.length > 0 || results.rows.length > 0)) {
    return (
      <>
        <TabHeader
          title="Log"
          action={
            <Button
              label="Clear log"
              icon={Trash}
              onPress={() => void log.clear()}
            />
          }
        />
        <LogFilters hosts={results.hosts} />
        <LogList results={results} openId={openId} onOpen={onOpen} />
      </>
    );
  }
  return (
    <>
      <TabHeader title="Log" />
      {results && (
        <EmptyState
          title="No runs yet"
          message="Tap a button on Home. Every run is kept here, with its output."
        />
      )}
      {!results && error === null && <Loading />}
      {error !== null && (
        <UnreadableData
          what="log"
          error={error}
          onRetry={() => void logSearch.refresh()}
          onStartFresh={() => log.startFresh()}
        />
      )}
    </>
  );
}
