import * as z from 'zod/mini';
import {
  firstLaunchRecords,
  type Records,
  recordsSchema,
} from '../model/records';
import type { KeyValueStore } from '../services/types';
import { StoredDataError } from './errors';

// One value holds every record, so a change that spans several (a host and the
// buttons pinned to it) is stored whole or not at all.
const KEY = 'records';
const VERSION = 1;

const versioned = z.object({ version: z.int().check(z.minimum(1)) });

/** Null on first launch. Throws a `StoredDataError` rather than guess. */
export function loadRecords(store: KeyValueStore): Records | null {
  const text = store.get(KEY);
  if (text === undefined) return null;
  try {
    const stored: unknown = JSON.parse(text);
    if (versioned.parse(stored).version === VERSION) {
      return recordsSchema.parse(stored);
    }
  } catch {
    throw new StoredDataError('damaged');
  }
  throw new StoredDataError('newer');
}

/** Throws rather than store what `loadRecords` would refuse. */
export function saveRecords(store: KeyValueStore, records: Records): void {
  store.set(
    KEY,
    JSON.stringify({ version: VERSION, ...recordsSchema.parse(records) }),
  );
}

/** Keeps a copy of unreadable records, then starts again as on first launch. */
export function setRecordsAside(store: KeyValueStore): void {
  const kept = JSON.parse(store.get(`${KEY}.aside`) ?? '[]') as string[];
  store.set(`${KEY}.aside`, JSON.stringify([...kept, store.get(KEY)]));
  saveRecords(store, firstLaunchRecords());
}

/** Whether records that were set aside may still need this secret. */
export function isNamedAside(store: KeyValueStore, ref: string): boolean {
  return store.get(`${KEY}.aside`)?.includes(ref) ?? false;
}
