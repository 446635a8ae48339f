import { createHash } from 'node:crypto';
import type * as Ssh2 from 'ssh2';

const { utils }: typeof Ssh2 = require('ssh2-server');

export interface KeyPair {
  /** In OpenSSH's form. */
  private: string;
  /** A line of `authorized_keys`. */
  public: string;
}

interface Lock {
  passphrase: string;
  cipher?: string;
  rounds?: number;
}

const BITS = { ed25519: undefined, rsa: 2048, ecdsa: 256 };

export function makeKey(
  type: keyof typeof BITS = 'ed25519',
  lock?: Lock,
): KeyPair {
  const options = {
    bits: BITS[type],
    ...(lock && { cipher: 'aes256-ctr', rounds: 2, ...lock }),
  };
  const pair = utils.generateKeyPairSync(type as never, options as never);
  // ssh2 drops an Ed25519 key's leading zero byte, which spoils one in 256.
  return 'type' in utils.parseKey(pair.public) ? pair : makeKey(type, lock);
}

/** Of a public key, or of a plain private one in a form that ssh2 reads. */
export function fingerprintOf(key: string): string {
  const blob = (utils.parseKey(key) as Ssh2.ParsedKey).getPublicSSH();
  const digest = createHash('sha256').update(blob).digest('base64');
  return `SHA256:${digest.replace(/=+$/, '')}`;
}
