import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { nodeSsh } from '../../dev/server/nodeSsh';
import { forThisTest, logIn, run } from '../contract/harness';
import { makeScratchFolder } from '../support/sshServer';
import { startOpenSsh } from '../support/sshServerDaemons';

const folder = makeScratchFolder();
const PASSPHRASE = ` pä ${crypto.randomUUID()} `;
afterAll(() => rmSync(folder, { recursive: true }));

function keygen(flags: string, passphrase: string) {
  const file = join(folder, crypto.randomUUID());
  execFileSync('ssh-keygen', [
    '-q',
    '-f',
    file,
    '-N',
    passphrase,
    ...flags.split(' '),
  ]);
  return {
    private: readFileSync(file, 'utf8'),
    public: readFileSync(`${file}.pub`, 'utf8'),
  };
}

const FORMS = [
  '-t ed25519',
  '-t rsa',
  '-t rsa -b 2048 -m PEM',
  '-t rsa -b 2048 -m PKCS8',
];
const CIPHERS = [
  'aes128-ctr',
  'aes192-cbc',
  'aes256-cbc',
  'aes128-gcm@openssh.com',
  'aes256-gcm@openssh.com',
];

it.each([
  ...FORMS.flatMap(flags => [
    [flags, 'plain'],
    [flags, 'encrypted'],
  ]),
  ...CIPHERS.map(cipher => [`-t ed25519 -a 3 -Z ${cipher}`, 'encrypted']),
])('logs in with a key from ssh-keygen %s, %s', async (flags, state) => {
  const passphrase = state === 'plain' ? '' : PASSPHRASE;
  const key = keygen(flags, passphrase);
  const { credential } = await nodeSsh.checkKey(key.private, passphrase);
  const server = await forThisTest(
    startOpenSsh({ authorizedKeys: [key.public] }),
  );
  const { transport } = await logIn(server, { authType: 'key', credential });
  expect(await run(transport, 'true')).toMatchObject({ exitCode: 0 });
});

it.each([
  ['-t ecdsa', 'ECDSA'],
  ['-t ecdsa -m PEM', 'ECDSA'],
  ['-t ed25519 -Z chacha20-poly1305@openssh.com', 'ChaCha20'],
  ['-t ed25519 -Z 3des-cbc', 'encryption is not supported'],
])('names what is wrong with ssh-keygen %s', async (flags, problem) => {
  await expect(
    nodeSsh.checkKey(keygen(flags, PASSPHRASE).private, PASSPHRASE),
  ).rejects.toThrow(problem);
});
