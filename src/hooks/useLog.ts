import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { readEntry } from '../db/log/entries';
import type { LogEntry } from '../model/logEntry';
import type { LogResults } from '../stores/logSearch';
import { useStores } from './useStores';

/** Queries only while the screen is in view, so runs cost no search. */
export function useLogResults(): {
  results: LogResults | null;
  error: unknown;
} {
  const { log, logSearch, lock } = useStores();
  const revision = useStore(log.state, state => state.revision);
  const isCovered = useStore(lock.state, state => state.isCovered);
  const isInView = useIsFocused() && !isCovered;
  useEffect(() => {
    if (isInView) void logSearch.refresh();
  }, [logSearch, isInView, revision]);
  return {
    results: useStore(logSearch.state, state => state.results),
    error: useStore(logSearch.state, state => state.error),
  };
}

/** Undefined while it loads, and null if it cannot be read. */
export function useLogEntry(id: string): LogEntry | null | undefined {
  const { log } = useStores();
  const [loaded, setLoaded] = useState<{
    id: string;
    entry: LogEntry | null;
  }>();
  useEffect(() => {
    void log
      .read(db => readEntry(db, id))
      .catch(() => null)
      .then(entry => setLoaded({ id, entry }));
  }, [log, id]);
  return loaded?.id === id ? loaded.entry : undefined;
}
