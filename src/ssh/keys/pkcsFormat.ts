// PKCS#1 and PKCS#8 keys. OpenSSL reads them, since ssh2 refuses all PKCS#8.
import type { SshCrypto } from '../platform';
import { writeEd25519 } from './opensshFormat';
import type { UnlockedKey } from './parsePrivateKey';
import { type Pem, writePem } from './pem';
import { keyError, unsupportedType } from './problems';

/** An Ed25519 key's DER ends with its raw bytes (RFC 8410). */
const ED25519_BYTES = 32;

/** Keeps a lost line from being blamed on the passphrase, where it can. */
function isWhole({ bytes, dekInfo }: Pem): boolean {
  if (dekInfo) return bytes.length % 8 === 0;
  const first = bytes[1] ?? 0;
  if (first < 0x80) return bytes.length === 2 + first;
  const digits = bytes.subarray(2, 2 + first - 0x80);
  const declared = digits.reduce((sum, digit) => sum * 256 + digit, 0);
  return bytes.length === 2 + digits.length + declared;
}

export function unlockPkcs(
  crypto: SshCrypto,
  pem: Pem,
  passphrase: string,
): UnlockedKey {
  if (!['', 'RSA', 'ENCRYPTED'].includes(pem.kind)) {
    throw unsupportedType(pem.kind);
  }
  if (!isWhole(pem)) throw keyError('damaged');
  const wasEncrypted = pem.kind === 'ENCRYPTED' || pem.dekInfo !== undefined;
  if (wasEncrypted && passphrase === '') throw keyError('passphraseRequired');

  let key;
  try {
    key = crypto.createPrivateKey({
      key: writePem(pem),
      format: 'pem',
      passphrase: wasEncrypted ? passphrase : undefined,
    });
  } catch {
    throw keyError(wasEncrypted ? 'wrongPassphrase' : 'damaged');
  }

  const type = key.asymmetricKeyType ?? '';
  if (type === 'rsa') {
    const bytes = key.export({ type: 'pkcs1', format: 'der' });
    return { text: writePem({ kind: 'RSA', bytes }), wasEncrypted };
  }
  if (type !== 'ed25519') throw unsupportedType(type);
  const bytes = key.export({ type: 'pkcs8', format: 'der' });
  const publicBytes = crypto
    .createPublicKey(writePem({ kind: '', bytes }))
    .export({ type: 'spki', format: 'der' });
  const text = writeEd25519(
    bytes.subarray(-ED25519_BYTES),
    publicBytes.subarray(-ED25519_BYTES),
  );
  return { text, wasEncrypted };
}
