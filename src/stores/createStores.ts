import { activeHost } from '../model/records';
import type { Services, Unsubscribe } from '../services/types';
import { type Buttons, createButtons } from './buttons';
import { createCredentials, type Credentials } from './credentials';
import { createGroups, type Groups } from './groups';
import { createHandshake } from './handshake';
import { createHosts, type Hosts } from './hosts';
import { createLock, type Lock } from './lock';
import { createLog, type Log } from './log';
import { createLogSearch, type LogSearch } from './logSearch';
import { createNotices, type Notices } from './notices';
import { createPrompts, type Prompts } from './prompts';
import { createRecords, type RecordsStore } from './records';
import { createRuns, type Runs } from './run/runs';
import { createSessions, type Sessions } from './sessions';

export interface Stores {
  services: Services;
  notices: Notices;
  prompts: Prompts;
  records: RecordsStore;
  credentials: Credentials;
  lock: Lock;
  log: Log;
  logSearch: LogSearch;
  sessions: Sessions;
  runs: Runs;
  hosts: Hosts;
  buttons: Buttons;
  groups: Groups;
  /** Begins to follow the device. Nothing connects or prompts before this. */
  start(): Unsubscribe;
}

/** Throws a `StoredDataError` if the stored records cannot be opened. */
export function createStores(services: Services): Stores {
  const notices = createNotices();
  const prompts = createPrompts();
  const records = createRecords(services.keyValue, notices);
  const credentials = createCredentials(services, records);
  const lock = createLock(services, records, notices);
  const log = createLog(services, records, prompts, notices);
  const handshake = createHandshake(services, records, prompts);
  const sessions = createSessions(services, records, credentials, handshake);
  const core = {
    services,
    notices,
    prompts,
    records,
    credentials,
    lock,
    log,
    sessions,
  };
  const runs = createRuns(core);
  const hosts = createHosts({ ...core, handshake, runs });

  async function enter(): Promise<void> {
    void credentials.reconcile();
    await sessions.probeAll();
    const current = records.state.getState();
    const host = activeHost(current);
    if (!host || !current.settings.autoConnect) return;
    // Repeating a refused login is how a phone gets banned by its own server.
    const needsUser = sessions.state.getState()[host.id]?.needsUser;
    if (!needsUser && !lock.state.getState().isLocked) hosts.connect(host);
  }

  return {
    ...core,
    runs,
    hosts,
    logSearch: createLogSearch(log),
    buttons: createButtons(records, prompts, lock),
    groups: createGroups(records, prompts, notices),
    start() {
      const stops = [
        runs.start(),
        sessions.start(),
        log.start(),
        lock.start(() => void enter()),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
