import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadRecords, saveRecords } from '../db/records';
import type { Edit } from '../model/edits';
import { firstLaunchRecords, type Records } from '../model/records';
import type { KeyValueStore } from '../services/types';
import type { Notices } from './notices';

export interface RecordsStore {
  state: StoreApi<Records>;
  /** Stores the change before showing it. If that fails, tells the user. */
  apply(edit: Edit): boolean;
}

/** Throws a `StoredDataError` if what is stored cannot be opened. */
export function createRecords(
  keyValue: KeyValueStore,
  notices: Notices,
): RecordsStore {
  const stored = loadRecords(keyValue);
  const state = createStore(() => stored ?? firstLaunchRecords());

  function apply(edit: Edit): boolean {
    const edited = edit(state.getState());
    try {
      saveRecords(keyValue, edited);
    } catch {
      notices.show(
        'Could not save. Free some space on this device and try again.',
      );
      return false;
    }
    state.setState(edited);
    return true;
  }

  if (!stored) apply(records => records);
  return { state, apply };
}
