import { KeyError } from '../errors';

const MAKE_KEY = 'Use an Ed25519 or RSA key: ssh-keygen -t ed25519 makes one.';
const COPY_ALL = 'Copy the whole file, from its BEGIN line to its END line.';
const RE_ENCRYPT = 'Encrypt it again with ssh-keygen -p -Z aes256-ctr -f FILE';

const MESSAGES = {
  passphraseRequired: 'Passphrase required',
  wrongPassphrase: 'Wrong passphrase for this key',
  tooLong:
    'This text is over 64 KB, too long for a key. Paste only the private key.',
  notAKey: `This is not a private key. ${COPY_ALL}`,
  cutOff: `This key is cut off. ${COPY_ALL}`,
  damaged: `This key is damaged, or a part is missing. ${COPY_ALL}`,
  several:
    'This text holds more than one private key. Paste only the one for this host.',
  publicKey:
    'This is a public key. Paste the private one, from the file without .pub in its name.',
  certificate: 'This is a certificate. Paste the private key.',
  putty:
    'This is a PuTTY key. In PuTTYgen, choose Conversions, then Export OpenSSH key, and paste that.',
  sshCom: 'This is an SSH.com key. Convert it with ssh-keygen -i -f FILE',
  pgp: `This is a PGP key. ${MAKE_KEY}`,
  ecdsa: `This is an ECDSA key. ${MAKE_KEY}`,
  dsa: `This is a DSA key. ${MAKE_KEY}`,
  fido: `This is a FIDO key, which works only with its security key. ${MAKE_KEY}`,
  otherType: `This type of key is not supported. ${MAKE_KEY}`,
  chacha: `This key is encrypted with ChaCha20. ${RE_ENCRYPT}`,
  otherCipher: `This key's encryption is not supported. ${RE_ENCRYPT}`,
  tooManyRounds:
    'This key has more than 1,000 bcrypt rounds, too slow for a phone. Lower them with ssh-keygen -p -a 100 -f FILE',
};

export type KeyProblem = keyof typeof MESSAGES;

export function keyError(problem: KeyProblem): KeyError {
  const isPassphrase =
    problem === 'passphraseRequired' || problem === 'wrongPassphrase';
  return new KeyError(
    isPassphrase ? 'passphrase' : 'privateKey',
    MESSAGES[problem],
  );
}

/** For a type as OpenSSH, OpenSSL or a PEM label names it. */
export function unsupportedType(name: string): KeyError {
  if (name.startsWith('sk-')) return keyError('fido');
  if (/^ec(dsa|$)/i.test(name)) return keyError('ecdsa');
  return keyError(/^(dsa|ssh-dss)/i.test(name) ? 'dsa' : 'otherType');
}
