import type { KeyType } from '../../model/host';
import { KeyError, SshError } from '../errors';
import type { SshRuntime } from '../runtime';
import type { CheckedKey, KeyCheckOptions } from '../service';
import { unlockOpenssh } from './opensshFormat';
import { parsePrivateKey } from './parsePrivateKey';
import { findPem, writePem } from './pem';
import { unlockPkcs } from './pkcsFormat';
import { keyError } from './problems';
import { toBytes } from './wire';

const MAX_LENGTH = 64 * 1024;

/** A key with one wrong character still parses, so it has to sign as well. */
function proveKey(runtime: SshRuntime, text: string): KeyType {
  const key = parsePrivateKey(runtime, text);
  if (!key) throw keyError('damaged');
  const isRsa = key.type === 'ssh-rsa';
  const hash = isRsa ? 'sha256' : undefined;
  const sample = toBytes('sample');
  const signature = key.sign(sample, hash);
  if ('message' in signature || key.verify(sample, signature, hash) !== true) {
    throw keyError('damaged');
  }
  return isRsa ? 'rsa' : 'ed25519';
}

export async function checkKey(
  runtime: SshRuntime,
  pasted: string,
  passphrase: string,
  options: KeyCheckOptions,
): Promise<CheckedKey> {
  if (pasted.length > MAX_LENGTH) throw keyError('tooLong');
  try {
    const pem = findPem(pasted);
    const { text, wasEncrypted } =
      pem.kind === 'OPENSSH'
        ? await unlockOpenssh(runtime, pem, passphrase, options)
        : unlockPkcs(runtime.crypto, pem, passphrase);
    return {
      keyType: proveKey(runtime, text),
      credential: {
        secret: writePem(pem),
        ...(wasEncrypted && { passphrase }),
        unlockedKey: text,
      },
    };
  } catch (error) {
    // A parser's own error is of no use to the user, and may quote the key.
    const isOurs = error instanceof KeyError || error instanceof SshError;
    throw isOurs ? error : keyError('damaged');
  }
}
