import { useStore } from 'zustand';
import type { Host } from '../model/host';
import { useStores } from './useStores';

export function useHasSecret(host: Host | undefined): boolean {
  return useStore(
    useStores().credentials.state,
    ({ missingRefs }) =>
      host !== undefined && !missingRefs.includes(host.credentialRef),
  );
}
