import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../types';

function openFile(id: string): MMKV {
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}

/** How often the key has been written, as far as this file knows. */
function revision(file: MMKV, key: string): number {
  return file.contains(key) ? (file.getNumber(`${key}.revision`) ?? 0) : -1;
}

/**
 * MMKV never reports a damaged file: it rolls it back or empties it, and even
 * when told to recover it drops what it cannot parse. So each value is also
 * kept in a spare file, which is read when the main one has fallen behind.
 */
export function createKeyValueStore(): KeyValueStore {
  const main = openFile('main');
  const spare = openFile('spare');
  const newest = (key: string): MMKV =>
    revision(spare, key) > revision(main, key) ? spare : main;

  return {
    get: key => newest(key).getString(key),

    set(key, value) {
      const next = Math.max(revision(newest(key), key), 0) + 1;
      main.set(key, value);
      try {
        main.set(`${key}.revision`, next);
        spare.set(key, value);
        spare.set(`${key}.revision`, next);
      } catch {
        // The value is stored. The next write brings the spare up to date.
      }
    },
  };
}
