import { createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { nodeSsh } from '../../../dev/server/nodeSsh';
import { makeKey } from '../../../test/support/keys';
import { KeyError } from '../errors';
import { findPem, writePem } from './pem';

const { parseKey } = require('ssh2-server').utils;
const { checkKey } = nodeSsh;
const passphrase = ` pä ${randomUUID()} `;

const rsa = generateKeyPairSync('rsa', { modulusLength: 2048 });
const ed25519 = generateKeyPairSync('ed25519');
const ecdsa = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const publicPem = key =>
  createPublicKey(key).export({ type: 'spki', format: 'pem' });

function pkcs({ privateKey }, type, cipher?) {
  return {
    text: privateKey.export({
      format: 'pem',
      type,
      ...(cipher && { cipher, passphrase }),
    }),
    publicKey: publicPem(privateKey),
    keyType: privateKey.asymmetricKeyType,
  };
}

function openssh(keyType, cipher?) {
  const key = makeKey(keyType, cipher && { cipher, passphrase });
  return {
    text: key.private,
    publicKey: publicPem(parseKey(key.public).getPublicPEM()),
    keyType,
  };
}

/** Swaps bytes inside a key, for kinds that cannot be made here. */
function altered(text: string, change: (latin1: string) => string) {
  const pem = findPem(text);
  const latin1 = change(Buffer.from(pem.bytes).toString('latin1'));
  return writePem({ ...pem, bytes: Buffer.from(latin1, 'latin1') });
}

const PLAIN = {
  'OpenSSH Ed25519': openssh('ed25519'),
  'OpenSSH RSA': openssh('rsa'),
  'PKCS#1 RSA': pkcs(rsa, 'pkcs1'),
  'PKCS#8 RSA': pkcs(rsa, 'pkcs8'),
  'PKCS#8 Ed25519': pkcs(ed25519, 'pkcs8'),
};
const ENCRYPTED = {
  'OpenSSH Ed25519, CTR': openssh('ed25519', 'aes256-ctr'),
  'OpenSSH Ed25519, GCM': openssh('ed25519', 'aes128-gcm@openssh.com'),
  'OpenSSH RSA, CTR': openssh('rsa', 'aes192-ctr'),
  'PKCS#1 RSA, AES': pkcs(rsa, 'pkcs1', 'aes-128-cbc'),
  'PKCS#1 RSA, 3DES': pkcs(rsa, 'pkcs1', 'des-ede3-cbc'),
  'PKCS#8 RSA': pkcs(rsa, 'pkcs8', 'aes-256-cbc'),
  'PKCS#8 Ed25519': pkcs(ed25519, 'pkcs8', 'aes-256-cbc'),
};
const plain = PLAIN['OpenSSH Ed25519'].text;
const locked = ENCRYPTED['OpenSSH Ed25519, CTR'].text;
const anyKey = fc.constantFrom(
  ...Object.values(PLAIN),
  ...Object.values(ENCRYPTED),
);

function expectSameKey({ keyType, credential }, sample) {
  expect(keyType).toBe(sample.keyType);
  expect(publicPem(parseKey(credential.unlockedKey).getPrivatePEM())).toBe(
    sample.publicKey,
  );
}

it.each(Object.entries(PLAIN))(
  'reads %s, and keeps no needless passphrase',
  async (_name, sample) => {
    const checked = await checkKey(sample.text, passphrase);
    expectSameKey(checked, sample);
    expect(checked.credential).not.toHaveProperty('passphrase');
  },
);

describe.each(Object.entries(ENCRYPTED))('encrypted %s', (_name, sample) => {
  it('unlocks', async () => {
    const checked = await checkKey(sample.text, passphrase);
    expectSameKey(checked, sample);
    expect(checked.credential.passphrase).toBe(passphrase);
  });

  it.each([
    ['Passphrase required', ''],
    ['Wrong passphrase for this key', passphrase.trim()],
  ])('says "%s"', async (message, typed) => {
    await expect(checkKey(sample.text, typed)).rejects.toMatchObject({
      field: 'passphrase',
      message,
    });
  });
});

describe('as people paste it', () => {
  const MISHAPS = [
    text => text.replace(/^/gm, '    '),
    text => text.replace(/^/gm, '> '),
    text => text.replace(/$/gm, ' \t'),
    text => text.replaceAll('\n', '\n\n'),
    text => text.replaceAll('\n', '\r\n'),
    text => text.replaceAll('---', '\u2014').replaceAll('--', '\u2013'),
    text => text.replaceAll('--', '\u2014'),
    text => text.replaceAll('-', '\u2011'),
    text => text.replaceAll(' ', '\u00a0'),
    text => `\ufeff${text.replaceAll('A', 'A\u200b')}`,
    text => `ops@nas:~$ cat key*\n${text}${makeKey().public}\nops@nas:~$ `,
    text => `Here it is - keep it safe:\n\`\`\`\n${text}\`\`\``,
  ];
  const LINE_BREAKS = ['\n', ' ', '', '\r', '\\n', '\u2028'];

  it('is the same key', () =>
    fc.assert(
      fc.asyncProperty(
        anyKey,
        fc.subarray(MISHAPS),
        fc.constantFrom(...LINE_BREAKS),
        async (sample, mishaps, lineBreak) => {
          const pasted = mishaps
            .reduce((text, change) => change(text), sample.text)
            .replaceAll('\n', lineBreak);
          expect(findPem(pasted)).toEqual(findPem(sample.text));
        },
      ),
      { seed: 1, numRuns: 400 },
    ));

  it('is called cut off, whichever end is missing', () =>
    fc.assert(
      fc.asyncProperty(anyKey, fc.nat(), async ({ text }, offset) => {
        const at = 40 + (offset % (text.length - 80));
        await expect(checkKey(text.slice(0, at), '')).rejects.toThrow(
          'cut off',
        );
        await expect(checkKey(text.slice(at), '')).rejects.toThrow('cut off');
      }),
      { seed: 2 },
    ));

  it('is called damaged when a line is missing', async () => {
    for (const { text } of [
      ...Object.values(PLAIN),
      { text: locked },
      ENCRYPTED['PKCS#8 RSA'],
    ]) {
      const lines = text.trim().split('\n');
      lines.splice(Math.floor(lines.length / 2), 1);
      await expect(checkKey(lines.join('\n'), passphrase)).rejects.toThrow(
        'damaged',
      );
    }
  });

  it('is refused or still the same key after any one byte is changed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('OpenSSH Ed25519', 'OpenSSH RSA', 'PKCS#1 RSA'),
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (name, offset, flip) => {
          const pem = findPem(PLAIN[name].text);
          pem.bytes[offset % pem.bytes.length] ^= flip;
          await checkKey(writePem(pem), '').then(
            checked => expectSameKey(checked, PLAIN[name]),
            error => expect(error).toBeInstanceOf(KeyError),
          );
        },
      ),
      { seed: 3, numRuns: 300 },
    ));
});

it.each([
  ['a public key', makeKey().public],
  ['a public key', makeKey('ecdsa').public],
  ['a public key', publicPem(rsa.privateKey)],
  ['a public key', '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA'],
  ['a PuTTY key', 'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none'],
  ['an SSH.com key', '---- BEGIN SSH2 ENCRYPTED PRIVATE KEY ----'],
  ['a PGP key', '-----BEGIN PGP PRIVATE KEY BLOCK-----'],
  ['a certificate', '-----BEGIN CERTIFICATE-----'],
  ['an ECDSA key', openssh('ecdsa', 'aes256-ctr').text],
  ['an ECDSA key', pkcs(ecdsa, 'sec1').text],
  ['an ECDSA key', pkcs(ecdsa, 'pkcs8').text],
  [
    'a DSA key',
    pkcs(generateKeyPairSync('dsa', { modulusLength: 1024 }), 'pkcs8').text,
  ],
  ['a DSA key', PLAIN['PKCS#1 RSA'].text.replaceAll(' RSA ', ' DSA ')],
  [
    'a DSA key',
    altered(plain, key => key.replace('\x0bssh-ed25519', '\x07ssh-dss....')),
  ],
  [
    'a FIDO key',
    altered(plain, key => key.replace('ssh-ed25519', 'sk-ssh-ed25')),
  ],
  [
    'type of key is not supported',
    pkcs(generateKeyPairSync('ed448'), 'pkcs8').text,
  ],
  [
    'ChaCha20',
    altered(locked, key =>
      key.replace('\naes256-ctr', '\x1dchacha20-poly1305@openssh.com'),
    ),
  ],
  [
    'more than 1,000 bcrypt rounds',
    altered(locked, key =>
      key.replace('\0\0\0\x02\0\0\0\x01', '\0\0\x03\xe9\0\0\0\x01'),
    ),
  ],
  ['more than one private key', plain + locked],
  ['over 64 KB', plain.padEnd(65_537)],
  ['not a private key', ''],
  ['not a private key', '~/.ssh/id_ed25519'],
])('names what was pasted: %s (%#)', async (problem, pasted) => {
  await expect(checkKey(pasted, '')).rejects.toMatchObject({
    field: 'privateKey',
    message: expect.stringContaining(problem),
  });
});

describe('a slow unlock', () => {
  it('reports each round, and lets timers run between them', async () => {
    const events = [];
    await checkKey(locked, passphrase, {
      onProgress(fraction) {
        events.push(fraction);
        if (fraction < 1) setTimeout(() => events.push('timer'));
      },
    });
    expect(events).toEqual([0.25, 'timer', 0.5, 'timer', 0.75, 'timer', 1]);
  });

  it('stops at the next round when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    await expect(
      checkKey(locked, passphrase, { onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ kind: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
