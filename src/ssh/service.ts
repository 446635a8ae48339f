import type { Credential, KeyType } from '../model/host';
import type { SshTransport } from './transport';

export interface CheckedKey {
  keyType: KeyType;
  /** Ready for the secure store; has a passphrase only if the key needs one. */
  credential: Credential;
}

export interface KeyCheckOptions {
  /** From 0 to 1, while a slow key is being unlocked. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects with a `cancelled` SshError. */
  signal?: AbortSignal;
}

export interface SshService {
  createTransport(): SshTransport;
  /** Reads a private key as it was pasted, or rejects with a `KeyError`. */
  checkKey(
    pasted: string,
    passphrase: string,
    options?: KeyCheckOptions,
  ): Promise<CheckedKey>;
}
