import * as z from 'zod/mini';
import { type Range, wholeIn } from './fields';

export const HOST_NAME_MAX = 40;
export const PORT_RANGE: Range = { min: 1, max: 65535 };

export const hostSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  port: wholeIn(PORT_RANGE),
  username: z.string(),
  authType: z.enum(['password', 'key']),
  keyType: z.nullable(z.enum(['rsa', 'ed25519'])),
  credentialRef: z.string(),
  hasPassphrase: z.boolean(),
  hostKeyType: z.nullable(z.string()),
  hostKeyFingerprint: z.nullable(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Host = z.infer<typeof hostSchema>;
export type KeyType = NonNullable<Host['keyType']>;

/** Lives in the secure store and nowhere else. */
export interface Credential {
  /** The password, or the private key's text. */
  secret: string;
  passphrase?: string;
  /** The key as the client reads it, so connecting never repeats bcrypt. */
  unlockedKey?: string;
}

export type Endpoint = Pick<Host, 'address' | 'port'>;

export function isSameAddress(a: Endpoint, b: Endpoint): boolean {
  return a.address.toLowerCase() === b.address.toLowerCase();
}

/** A host key is trusted for one address and port only. */
export function isSameEndpoint(a: Endpoint, b: Endpoint): boolean {
  return isSameAddress(a, b) && a.port === b.port;
}

/** Whether a connection made for one would also be right for the other. */
export function isSameLogin(a: Host, b: Host): boolean {
  return (
    isSameEndpoint(a, b) &&
    a.username === b.username &&
    a.credentialRef === b.credentialRef
  );
}

export function describeLogin({
  username,
  address,
  port,
}: Endpoint & Pick<Host, 'username'>): string {
  const shown = address.includes(':') ? `[${address}]` : address;
  return `${username}@${shown}:${port}`;
}

/** `ed25519`, `rsa` or `ecdsa`, as in the names of OpenSSH's key files. */
export function keyFamily(hostKeyType: string | null): string {
  return hostKeyType?.replace(/^ssh-/, '').split('-')[0] ?? '';
}

export interface HostKey {
  /** The key's own type, such as `ssh-ed25519` or `ssh-rsa`. */
  keyType: string;
  /** As `ssh-keygen -l` prints it: `SHA256:` and unpadded base64. */
  fingerprint: string;
}

export function withHostKey(host: Host, key: HostKey | null): Host {
  return {
    ...host,
    hostKeyType: key?.keyType ?? null,
    hostKeyFingerprint: key?.fingerprint ?? null,
  };
}
