import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  clearEntries,
  countEntries,
  deleteEntries,
  saveDraft,
  saveEntry,
} from '../db/log/entries';
import { openLog } from '../db/log/open';
import { logFileName, setLogAside } from '../db/logFile';
import { changeSettings } from '../model/edits';
import type { LogEntry } from '../model/logEntry';
import { counted } from '../model/wording';
import type { Services, SqlDatabase, Unsubscribe } from '../services/types';
import type { Notices } from './notices';
import type { Prompts } from './prompts';
import type { RecordsStore } from './records';

const DAY_MS = 24 * 60 * 60_000;

export interface Log {
  /** The revision grows whenever the entries change. */
  state: StoreApi<{ revision: number }>;
  /** Waits for the launch's purge, so no expired entry is ever shown. */
  read<Result>(query: (db: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** What the log will say if the app is killed before `save`. */
  draft(entry: LogEntry): Promise<void>;
  save(entry: LogEntry): Promise<void>;
  clear(): Promise<void>;
  setRetention(days: number): Promise<void>;
  /** Leaves an unreadable log as it is, and begins another. */
  startFresh(): void;
  start(): Unsubscribe;
}

function daysAgo(days: number): string {
  return new Date(Date.now() - days * DAY_MS).toISOString();
}

export function createLog(
  { sql, keyValue, appPhase }: Services,
  records: RecordsStore,
  prompts: Prompts,
  notices: Notices,
): Log {
  const state = createStore(() => ({ revision: 0 }));
  let opening: Promise<SqlDatabase> | undefined;
  let launchPurge: Promise<void> | undefined;
  let purgedAt = 0;

  function open(): Promise<SqlDatabase> {
    opening ??= openLog(sql, logFileName(keyValue)).catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    return opening;
  }

  function announceChange(): void {
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  async function read<Result>(
    query: (db: SqlDatabase) => Promise<Result>,
  ): Promise<Result> {
    await purgeAtLaunch();
    return query(await open());
  }

  async function purge(onUnlisted?: () => void): Promise<void> {
    purgedAt = Date.now();
    const before = daysAgo(records.state.getState().settings.retentionDays);
    // The Log tab reports a log that cannot be used, and the next purge retries.
    await open()
      .then(db => deleteEntries(db, before, onUnlisted).finally(announceChange))
      .catch(() => {});
  }

  function purgeAtLaunch(): Promise<void> {
    launchPurge ??= new Promise(resolve => void purge(resolve).then(resolve));
    return launchPurge;
  }

  async function clear(): Promise<void> {
    const count = await read(countEntries);
    const isAgreed = await prompts.warn({
      title: 'Clear the log?',
      message: `This deletes ${counted(count, 'run')} for good, output included.`,
      action: 'Clear log',
    });
    if (isAgreed) await clearEntries(await open()).finally(announceChange);
  }

  async function setRetention(retentionDays: number): Promise<void> {
    const count = await read(db => countEntries(db, daysAgo(retentionDays)));
    const isAgreed =
      count === 0 ||
      (await prompts.warn({
        title: `Keep only ${counted(retentionDays, 'day')}?`,
        message: `This deletes ${counted(count, 'older run')} for good.`,
        action: 'Delete',
      }));
    if (isAgreed && records.apply(changeSettings({ retentionDays })))
      await purge();
  }

  function reportFailure(): void {
    notices.show('The log could not be changed. Try again.');
  }

  return {
    state,
    read,
    draft: async entry => saveDraft(await open(), entry),
    save: async entry => saveEntry(await open(), entry).then(announceChange),
    clear: () => clear().catch(reportFailure),
    setRetention: days => setRetention(days).catch(reportFailure),
    startFresh() {
      setLogAside(keyValue);
      opening = undefined;
      announceChange();
    },
    start() {
      void purgeAtLaunch();
      const daily = setInterval(() => void purge(), DAY_MS);
      // Timers stand still while the phone sleeps.
      const stopPhase = appPhase.subscribe(phase => {
        if (phase === 'active' && Date.now() - purgedAt >= DAY_MS) void purge();
      });
      return () => {
        clearInterval(daily);
        stopPhase();
      };
    },
  };
}
