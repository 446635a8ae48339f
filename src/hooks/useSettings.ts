import { changeSettings } from '../model/edits';
import type { Settings } from '../model/settings';
import { useRecords, useStores } from './useStores';

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const { records } = useStores();
  return [
    useRecords(({ settings }) => settings),
    changes => records.apply(changeSettings(changes)),
  ];
}
