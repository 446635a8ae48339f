import { createStore, type StoreApi } from 'zustand/vanilla';
import { isNamedAside } from '../db/records';
import type { Credential, Host } from '../model/host';
import type { Services } from '../services/types';
import { SshError } from '../ssh/errors';
import type { RecordsStore } from './records';

export interface Credentials {
  /** Secrets stay on one device, so a host restored from a backup has none. */
  state: StoreApi<{ missingRefs: string[] }>;
  read(host: Host): Promise<Credential>;
  write(ref: string, credential: Credential): Promise<void>;
  /** Never rejects: what it cannot remove, the next `reconcile` does. */
  discard(ref: string): Promise<void>;
  /** Marks hosts without a secret, and removes secrets without a host. */
  reconcile(): Promise<void>;
}

export function createCredentials(
  { secureStore, keyValue }: Services,
  records: RecordsStore,
): Credentials {
  const state = createStore<{ missingRefs: string[] }>(() => ({
    missingRefs: [],
  }));
  // A secret is written just before its host, and is no orphan in between.
  const written = new Set<string>();

  async function read(host: Host): Promise<Credential> {
    try {
      const text = await secureStore.read(host.credentialRef);
      if (text !== null) return JSON.parse(text) as Credential;
    } catch {
      throw new SshError('unreachable', 'Unlock your device to connect');
    }
    state.setState(({ missingRefs }) => ({
      missingRefs: [...missingRefs, host.credentialRef],
    }));
    throw new SshError(
      'auth',
      `The ${host.authType} for ${host.name} is not on this device. Edit the host and enter it again.`,
    );
  }

  function discard(ref: string): Promise<void> {
    return secureStore.remove(ref).catch(() => {});
  }

  async function reconcile(): Promise<void> {
    const held = await secureStore.list().catch(() => null);
    if (!held) return;
    const wanted = records.state
      .getState()
      .hosts.map(host => host.credentialRef);
    const onlyIn = (refs: string[], others: string[]): string[] =>
      refs.filter(ref => !others.includes(ref) && !written.has(ref));
    state.setState({ missingRefs: onlyIn(wanted, held) });
    await Promise.all(
      onlyIn(held, wanted)
        .filter(ref => !isNamedAside(keyValue, ref))
        .map(discard),
    );
  }

  return {
    state,
    read,
    write(ref, credential) {
      written.add(ref);
      return secureStore.write(ref, JSON.stringify(credential));
    },
    discard,
    reconcile,
  };
}
