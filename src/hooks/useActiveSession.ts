import { useStore } from 'zustand';
import { NO_SESSION, type Session } from '../stores/sessions';
import { useRecords, useStores } from './useStores';

export function useActiveSession(): Session {
  const hostId = useRecords(({ settings }) => settings.activeHostId);
  return useStore(
    useStores().sessions.state,
    all => all[hostId ?? ''] ?? NO_SESSION,
  );
}
