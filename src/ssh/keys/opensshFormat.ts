// OpenSSH's own key file, as PROTOCOL.key in its source describes it.
import type { SshRuntime } from '../runtime';
import type { KeyCheckOptions } from '../service';
import { bcryptKdf } from './bcryptKdf';
import type { UnlockedKey } from './parsePrivateKey';
import { type Pem, writePem } from './pem';
import { keyError, unsupportedType } from './problems';
import { concat, strings, toBytes, uint32, WireReader } from './wire';

const MAGIC = 'openssh-key-v1\0';
const MAX_ROUNDS = 1000;

interface Cipher {
  name: string;
  keyBytes: number;
  ivBytes: number;
  tagBytes: number;
}

function findCipher(sshName: string): Cipher {
  const [, bits, mode] = /^aes(128|192|256)-(ctr|cbc|gcm)/.exec(sshName) ?? [];
  if (!bits) {
    throw keyError(sshName.startsWith('chacha20') ? 'chacha' : 'otherCipher');
  }
  return {
    name: `aes-${bits}-${mode}`,
    keyBytes: Number(bits) / 8,
    ivBytes: mode === 'gcm' ? 12 : 16,
    tagBytes: mode === 'gcm' ? 16 : 0,
  };
}

function writePlain(publicPart: Uint8Array, privatePart: Uint8Array): string {
  const bytes = concat(
    toBytes(MAGIC),
    strings('none', 'none', ''),
    uint32(1),
    strings(publicPart, privatePart),
  );
  return writePem({ kind: 'OPENSSH', bytes });
}

/** This is the only form in which ssh2 reads an Ed25519 key. */
export function writeEd25519(seed: Uint8Array, publicKey: Uint8Array): string {
  const publicPart = strings('ssh-ed25519', publicKey);
  const checkNumbers = new Uint8Array(8);
  const keyAndComment = strings(concat(seed, publicKey), '');
  const padding = Uint8Array.of(1, 2, 3, 4, 5);
  return writePlain(
    publicPart,
    concat(checkNumbers, publicPart, keyAndComment, padding),
  );
}

/** Whatever can be refused without the passphrase is refused first. */
export async function unlockOpenssh(
  runtime: SshRuntime,
  pem: Pem,
  passphrase: string,
  options: KeyCheckOptions,
): Promise<UnlockedKey> {
  const file = new WireReader(pem.bytes);
  if (file.take(MAGIC.length).toString() !== MAGIC) throw keyError('damaged');
  const cipherName = file.text();
  const kdfName = file.text();
  const kdfOptions = new WireReader(file.string());
  if (file.uint32() !== 1) throw keyError('damaged');
  const publicPart = file.string();
  const privatePart = file.string();

  const type = new WireReader(publicPart).text();
  if (type !== 'ssh-ed25519' && type !== 'ssh-rsa') throw unsupportedType(type);
  if (cipherName === 'none')
    return { text: writePem(pem), wasEncrypted: false };

  const { name, keyBytes, ivBytes, tagBytes } = findCipher(cipherName);
  if (kdfName !== 'bcrypt') throw keyError('otherCipher');
  const tag = file.take(tagBytes);
  const salt = kdfOptions.string();
  const rounds = kdfOptions.uint32();
  if (rounds > MAX_ROUNDS) throw keyError('tooManyRounds');
  if (passphrase === '') throw keyError('passphraseRequired');

  const input = { passphrase, salt, rounds, length: keyBytes + ivBytes };
  const derived = await bcryptKdf(runtime, input, options);
  const decipher = runtime.crypto.createDecipheriv(
    name,
    derived.slice(0, keyBytes),
    derived.slice(keyBytes),
  );
  decipher.setAutoPadding(false);
  if (tagBytes > 0) decipher.setAuthTag?.(tag);
  const plain = decipher.update(privatePart);
  const checkNumbers = new WireReader(plain);
  if (checkNumbers.uint32() !== checkNumbers.uint32()) {
    throw keyError('wrongPassphrase');
  }
  const text = writePlain(publicPart, concat(plain, decipher.final()));
  return { text, wasEncrypted: true };
}
