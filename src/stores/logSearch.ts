import { createStore, type StoreApi } from 'zustand/vanilla';
import { listLogHosts } from '../db/log/entries';
import { type LogCursor, searchLog } from '../db/log/search';
import type { LogFilter, LogRow } from '../model/logEntry';
import type { SqlDatabase } from '../services/types';
import type { Log } from './log';

export const NO_FILTER: LogFilter = { text: '', status: 'all', hostId: null };

export interface LogResults {
  /** What these rows answer. It trails the typed filter while a query runs. */
  filter: LogFilter;
  revision: number;
  rows: LogRow[];
  next: LogCursor | null;
  /** Every host that has rows, deleted ones included. */
  hosts: { id: string; name: string }[];
}

interface LogSearchState {
  filter: LogFilter;
  results: LogResults | null;
  error: unknown;
}

export interface LogSearch {
  state: StoreApi<LogSearchState>;
  setFilter(changes: Partial<LogFilter>): void;
  /** Brings the results up to date with the filter and the log. */
  refresh(): Promise<void>;
  loadMore(): Promise<void>;
}

export function createLogSearch(log: Log): LogSearch {
  const state = createStore<LogSearchState>(() => ({
    filter: NO_FILTER,
    results: null,
    error: null,
  }));
  let queue = Promise.resolve();

  // One query at a time, each reading the filter only when its turn comes, so
  // fast typing searches for the latest text and not for every letter.
  function enqueue(
    step: (db: SqlDatabase) => Promise<LogResults | null>,
  ): Promise<void> {
    queue = queue
      .then(() => log.read(step))
      .then(
        results => state.setState({ results, error: null }),
        (error: unknown) => state.setState({ results: null, error }),
      );
    return queue;
  }

  async function addPage(
    db: SqlDatabase,
    results: LogResults,
  ): Promise<LogResults> {
    const { rows, next } = await searchLog(db, results.filter, results.next);
    return { ...results, rows: [...results.rows, ...rows], next };
  }

  async function update(db: SqlDatabase): Promise<LogResults> {
    const { filter, results: old } = state.getState();
    const { revision } = log.state.getState();
    // A fresh copy all the same, since "Today" may have become "Yesterday".
    if (old?.filter === filter && old.revision === revision) return { ...old };

    const hosts =
      old?.revision === revision ? old.hosts : await listLogHosts(db);
    // An empty log shows no filters, so none may linger to hide the next run.
    if (hosts.length === 0 && filter !== NO_FILTER) {
      state.setState({ filter: NO_FILTER });
      return update(db);
    }
    let results = await addPage(db, {
      filter,
      revision,
      hosts,
      rows: [],
      next: null,
    });
    // A run that ends must not throw the reader back to the first page.
    const shown = old?.filter === filter ? old.rows.length : 0;
    while (results.next !== null && results.rows.length < shown) {
      results = await addPage(db, results);
    }
    return results;
  }

  return {
    state,
    setFilter(changes) {
      state.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
      void enqueue(update);
    },
    refresh: () => enqueue(update),
    loadMore: () =>
      enqueue(async db => {
        const { results } = state.getState();
        return results && results.next !== null
          ? addPage(db, results)
          : results;
      }),
  };
}
