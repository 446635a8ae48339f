import type { KeyValueStore } from '../services/types';

// A log that cannot be opened is set aside by moving on to the next file.
const KEY = 'logFileNumber';

function fileNumber(store: KeyValueStore): number {
  return Number(store.get(KEY)) || 1;
}

export function logFileName(store: KeyValueStore): string {
  return `log-${fileNumber(store)}.sqlite`;
}

export function setLogAside(store: KeyValueStore): void {
  store.set(KEY, String(fileNumber(store) + 1));
}
