import { sshError } from '../failures';
import type { SshRuntime } from '../runtime';
import type { KeyCheckOptions } from '../service';
import { concat, toBytes, uint32 } from './wire';

const BLOCK_BYTES = 32;

interface KdfInput {
  passphrase: string;
  salt: Uint8Array;
  rounds: number;
  length: number;
}

/**
 * OpenSSH's bcrypt_pbkdf, as a loop over the library's hash. The library's own
 * loop would hold Hermes for seconds; this one yields before every round.
 */
export async function bcryptKdf(
  { bcrypt, sha2 }: SshRuntime,
  { passphrase, salt, rounds, length }: KdfInput,
  { onProgress, signal }: KeyCheckOptions,
): Promise<Uint8Array> {
  const digest = (bytes: Uint8Array): Uint8Array =>
    sha2.sha512(new Uint8Array(bytes));
  const password = digest(toBytes(passphrase));
  const blocks = Math.ceil(length / BLOCK_BYTES);
  const derived = new Uint8Array(blocks * BLOCK_BYTES);

  for (let block = 0; block < blocks; block++) {
    let previous = concat(salt, uint32(block + 1));
    for (let round = 1; round <= rounds; round++) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal?.aborted) throw sshError('cancelled');
      const hash = new Uint8Array(BLOCK_BYTES);
      bcrypt.hash(password, digest(previous), hash);
      // Unlike PBKDF2's, the blocks are interleaved.
      hash.forEach((byte, index) => {
        const at = index * blocks + block;
        derived[at] = (derived[at] ?? 0) ^ byte;
      });
      previous = hash;
      onProgress?.((block * rounds + round) / (blocks * rounds));
    }
  }
  return derived.slice(0, length);
}
