import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  dial,
  forThisTest,
  logIn,
  run,
  startAndHear,
  until,
} from '../contract/harness';
import { PLATFORMS } from '../phone/device';
import { fingerprintOf, makeKey } from '../support/keys';
import { freePort, makeScratchFolder } from '../support/sshServer';
import { startOpenSsh } from '../support/sshServerDaemons';
import { runOnPhone } from './phoneContext';
import { BUILD_TIMEOUT_MS, read, rock } from './tools';

let bundle;

beforeAll(async () => {
  const folder = makeScratchFolder();
  const output = join(folder, 'ssh.js');
  try {
    await rock(
      'bundle',
      '--entry-file=test/release/sshEntry.ts',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${output}`,
    );
    bundle = read(output);
  } finally {
    rmSync(folder, { recursive: true });
  }
}, BUILD_TIMEOUT_MS);

describe.each(PLATFORMS)('the bundled client, with %s sockets', os => {
  const passphrase = `é ${randomUUID()}`;
  let phone, ssh;

  beforeEach(() => {
    phone = runOnPhone(bundle, os);
    ({ ssh } = phone);
  });

  afterEach(() => expect([...phone.errors, ...phone.tcp.crashes]).toEqual([]));

  test('starts with none of Node’s or a browser’s extras', () => {
    const names = ['Buffer', 'TextDecoder', 'WebAssembly', 'crypto', 'require'];

    expect(names.filter(name => name in phone.global)).toEqual([]);
    expect(Object.keys(phone.global.process)).toEqual(['env']);
  });

  test('logs in with a password and decodes the output', async () => {
    const server = await forThisTest(startOpenSsh());
    const { transport } = await logIn(server, { ssh });
    const transcript = new phone.Transcript();

    const { exitCode } = await transport.exec(
      String.raw`seq 50000; printf '\033[1mcaf\303'; sleep 0.1; printf '\251\033[0m\n'; exit 3`,
      bytes => transcript.write('stdout', bytes),
      bytes => transcript.write('stderr', bytes),
    );
    transcript.end();

    expect(exitCode).toBe(3);
    expect(transcript.text()).toMatch(/\n49999\n50000\ncafé\n?$/);
    expect(transcript.tail()).toMatch(/\n49999\n50000\ncafé\n?$/);
    transport.disconnect();
    await until(() => phone.tcp.sockets.size === 0);
  });

  test.each([
    ['ed25519', 'ed25519', 'aes128-gcm@openssh.com', 'hmac-sha2-256'],
    ['rsa', 'rsa', 'aes256-ctr', 'hmac-sha2-256-etm@openssh.com'],
    ['ed25519', 'ecdsa', 'aes128-ctr', 'hmac-sha2-512'],
  ])(
    'logs in with an encrypted %s key: %s host key, %s, %s',
    async (type, hostType, cipher, mac) => {
      const [key, hostKey] = [makeKey(type, { passphrase }), makeKey(hostType)];
      const server = await forThisTest(
        startOpenSsh({
          authorizedKeys: [key.public],
          hostKeys: [hostKey],
          settings: [`Ciphers ${cipher}`, `MACs ${mac}`],
        }),
      );
      const { credential } = await ssh.checkKey(key.private, passphrase);
      const dialled = dial(server, { ssh, authType: 'key', credential });
      await dialled.hostKey;
      await dialled.transport.authenticate(fingerprintOf(hostKey.public));

      expect(await run(dialled.transport, 'echo a; echo b >&2')).toMatchObject({
        stdout: 'a\n',
        stderr: 'b\n',
      });
    },
  );

  test.each([
    ['rsa', 'pkcs1'],
    ['rsa', 'pkcs8'],
    ['ed25519', 'pkcs8'],
  ])('checks an encrypted %s key in %s form', async (keyType, type) => {
    const { privateKey } = generateKeyPairSync(keyType, {
      modulusLength: 2048,
    });
    const cipher = 'aes-256-cbc';
    const pem = privateKey.export({ type, format: 'pem', cipher, passphrase });

    expect(await ssh.checkKey(pem, passphrase)).toMatchObject({ keyType });
    await expect(ssh.checkKey(pem, 'wrong')).rejects.toMatchObject({
      field: 'passphrase',
    });
  });

  test('stops a command', async () => {
    const server = await forThisTest(startOpenSsh());
    const { transport } = await logIn(server, { ssh });
    await startAndHear(transport, 'echo started; exec sleep 60');

    expect(await transport.cancel()).toBe('ended');
  });

  test('explains a closed port', async () => {
    const nobody = {
      port: await freePort(),
      username: 'ops',
      password: passphrase,
    };

    await expect(dial(nobody, { ssh }).hostKey).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  // Android fires timers only on a frame, and not at all in the background.
  test('waits on no timer between the dial and the exit status', async () => {
    const server = await forThisTest(startOpenSsh());
    phone.pauseTimers();
    const { transport } = await logIn(server, { ssh });

    expect(await run(transport, 'echo ok')).toMatchObject({ stdout: 'ok\n' });
  });
});
