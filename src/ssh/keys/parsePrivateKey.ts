import type { SshRuntime } from '../runtime';
import type { ParsedKey } from '../ssh2Types';

/** A key in a form that ssh2 reads without a passphrase. */
export interface UnlockedKey {
  text: string;
  wasEncrypted: boolean;
}

/** ssh2's parser returns its errors, and accepts a public key. */
export function parsePrivateKey(
  { keyParser }: SshRuntime,
  text: string,
  passphrase?: string,
): ParsedKey | null {
  const key = keyParser.parseKey(text, passphrase);
  return 'isPrivateKey' in key && key.isPrivateKey() ? key : null;
}
