import type { KeyValueStore } from '../../src/services/types';
import { startWorkerSql, type WorkerSql } from '../sql/workerSql';
import { claimTab } from './claimTab';

export interface Shelf extends KeyValueStore {
  remove(key: string): void;
  keys(): string[];
}

/** All that one copy of the app keeps in the browser. */
export interface Install {
  isDemo: boolean;
  keyValue: Shelf;
  /** These two last as long as the tab. */
  secrets: Shelf;
  deviceSettings: Shelf;
  sql: WorkerSql;
  /** Reloads, and erases everything before the app can write again. */
  reset(): void;
}

function shelf(storage: Storage, prefix: string): Shelf {
  return {
    get: key => storage.getItem(prefix + key) ?? undefined,
    set: (key, value) => storage.setItem(prefix + key, value),
    remove: key => storage.removeItem(prefix + key),
    keys: () =>
      Object.keys(storage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Opens the install that the URL names, once no other tab is using it. */
export async function openInstall(onInUse: () => void): Promise<Install> {
  const isDemo = !new URLSearchParams(location.search).has('empty');
  const name = isDemo ? 'thumbshell-demo' : 'thumbshell-empty';
  await claimTab(name, onInUse);

  const sql = startWorkerSql(name);
  const shelves = {
    keyValue: shelf(localStorage, `${name}/`),
    secrets: shelf(sessionStorage, `${name}/secrets/`),
    deviceSettings: shelf(sessionStorage, `${name}/device/`),
  };

  const resetKey = `${name}/reset`;
  if (sessionStorage.getItem(resetKey)) {
    for (const each of Object.values(shelves)) {
      each.keys().forEach(key => each.remove(key));
    }
    await sql.erase();
    sessionStorage.removeItem(resetKey);
  }

  return {
    ...shelves,
    isDemo,
    sql,
    reset() {
      sessionStorage.setItem(resetKey, 'asked');
      location.reload();
    },
  };
}
