import type { Buffer } from 'buffer';
import { toBase64, WireReader } from './keys/wire';
import type { SshRuntime } from './runtime';
import type { HostKey } from '../model/host';

const RSA = ['rsa-sha2-512', 'rsa-sha2-256', 'ssh-rsa'];
const ALGORITHMS = [
  'ssh-ed25519',
  'ecdsa-sha2-nistp256',
  'ecdsa-sha2-nistp384',
  'ecdsa-sha2-nistp521',
  ...RSA,
];

/** The stored type comes first, or a server that adds a key would mismatch. */
export function hostKeyAlgorithms(storedType: string | null): string[] {
  const isStored = (name: string): boolean =>
    storedType === (RSA.includes(name) ? 'ssh-rsa' : name);
  return [
    ...ALGORITHMS.filter(isStored),
    ...ALGORITHMS.filter(name => !isStored(name)),
  ];
}

export function describeHostKey({ sha2 }: SshRuntime, blob: Buffer): HostKey {
  const digest = toBase64(sha2.sha256(new Uint8Array(blob)));
  return {
    keyType: new WireReader(blob).text(),
    fingerprint: `SHA256:${digest.replace('=', '')}`,
  };
}
